const { ES_MODULES, nodeProject } = require("./dev/jest/node-project");

const REACT_NATIVE = "@?react-native|@?expo|@react-navigation|standard-navigation|@?firebase";

const phoneProject = (platform) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  testMatch: ["**/__tests__/**/*.test.tsx"],
  resolver: "react-native-worklets/jest/resolver.js",
  setupFiles: ["react-native-gesture-handler/jestSetup"],
  setupFilesAfterEnv: ["<rootDir>/dev/jest/phone-setup.js"],
  // Only Expo's own packages have the platform compiled into them.
  transform: {
    "/node_modules/(?!@?expo|jest-expo).*\\.m?[jt]sx?$":
      "<rootDir>/dev/jest/library-transformer.js",
  },
  transformIgnorePatterns: [
    `/node_modules/(?!${REACT_NATIVE}|${ES_MODULES})`,
    "/node_modules/(react-native-(reanimated|worklets)/plugin|@react-native/babel-preset)/",
  ],
});

module.exports = {
  // The first test of a cold run also pays for transforming React Native.
  testTimeout: 240_000,
  projects: [
    {
      ...nodeProject,
      displayName: "node",
      testMatch: ["**/__tests__/**/*.test.ts", "!**/*.server.test.ts"],
    },
    phoneProject("android"),
    phoneProject("ios"),
  ],
};
