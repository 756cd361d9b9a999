const { CodeGenerator, withAppDelegate } = require("expo/config-plugins");

// The folder is the root of lib/device/expo-file-store.ts.
const EXCLUDE_FILES_FROM_BACKUP = `
    var fieldlarkFiles = FileManager.default.urls(for: .documentDirectory, in: .userDomainMask)[0]
      .appendingPathComponent("fieldlark", isDirectory: true)
    try? FileManager.default.createDirectory(at: fieldlarkFiles, withIntermediateDirectories: true)
    var noBackup = URLResourceValues()
    noBackup.isExcludedFromBackup = true
    try? fieldlarkFiles.setResourceValues(noBackup)
`;

/** Keeps respondents' files out of iCloud. expo-file-system has no call for this. */
module.exports = (config) =>
  withAppDelegate(config, (appDelegate) => {
    appDelegate.modResults.contents = CodeGenerator.mergeContents({
      tag: "fieldlark-no-icloud-backup",
      src: appDelegate.modResults.contents,
      newSrc: EXCLUDE_FILES_FROM_BACKUP,
      anchor: /let delegate = ReactNativeDelegate\(\)/,
      offset: 0,
      comment: "//",
    }).contents;
    return appDelegate;
  });
