const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);
// The browser's HEVC and HEIC decoders ship as files of their own, fetched on demand.
config.resolver.assetExts.push('wasm');

module.exports = config;
