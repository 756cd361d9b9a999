const { CodeGenerator, withAppDelegate } = require("expo/config-plugins");

// These are the root of lib/device/expo-file-store.ts, and where expo-audio writes an open recording.
const EXCLUDE_FILES_FROM_BACKUP = `
    for name in ["fieldlark", "ExpoAudio"] {
      var folder = FileManager.default.urls(for: .documentDirectory, in: .userDomainMask)[0]
        .appendingPathComponent(name, isDirectory: true)
      try? FileManager.default.createDirectory(at: folder, withIntermediateDirectories: true)
      var noBackup = URLResourceValues()
      noBackup.isExcludedFromBackup = true
      try? folder.setResourceValues(noBackup)
    }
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
