const { CodeGenerator, withAppDelegate } = require('expo/config-plugins');

const SWIFT = `    var documentsFolder = URL.documentsDirectory
    var noBackup = URLResourceValues()
    noBackup.isExcludedFromBackup = true
    try? documentsFolder.setResourceValues(noBackup)`;

/** Keeps the history, which lives in Documents, out of iCloud and computer backups. */
module.exports = (config) =>
  withAppDelegate(config, (mod) => {
    mod.modResults.contents = CodeGenerator.mergeContents({
      tag: 'no-backup',
      src: mod.modResults.contents,
      newSrc: SWIFT,
      anchor: /let delegate = ReactNativeDelegate\(\)/,
      offset: 0,
      comment: '//',
    }).contents;
    return mod;
  });
