const { availableParallelism } = require('node:os');

const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);
// The browser's HEVC and HEIC decoders ship as files of their own, fetched on demand.
config.resolver.assetExts.push('wasm');
// By default a two-core machine gets one worker.
config.maxWorkers = Math.min(8, availableParallelism());

module.exports = config;
