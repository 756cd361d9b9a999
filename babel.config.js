module.exports = {
  presets: ["babel-preset-expo"],
  // Leaves the Paper components that we do not use out of a release.
  env: { production: { plugins: ["react-native-paper/babel"] } },
};
