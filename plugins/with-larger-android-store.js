const { withGradleProperties } = require("expo/config-plugins");

const KEY = "AsyncStorage_db_size_in_MB";
const SIZE_MB = "1024";

/** Android caps AsyncStorage at 6 MB, which a few weeks of interviews would fill. */
module.exports = (config) =>
  withGradleProperties(config, (gradle) => {
    gradle.modResults = [
      ...gradle.modResults.filter((entry) => entry.key !== KEY),
      { type: "property", key: KEY, value: SIZE_MB },
    ];
    return gradle;
  });
