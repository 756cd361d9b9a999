require("react-native-reanimated").setUpTests();

jest.mock("react-native-keyboard-controller", () =>
  require("react-native-keyboard-controller/jest"),
);
jest.mock(
  "react-native-safe-area-context",
  () => require("react-native-safe-area-context/jest/mock").default,
);
jest.mock("expo-localization", () => ({
  useLocales: () => [{ languageCode: "en", regionCode: "GB" }],
}));
jest.mock("expo-audio", () => require("./phone-media").expoAudio);
jest.mock("expo-video", () => require("./phone-media").expoVideo);

// The preset's views never answer. With no size, each one counts as scrolled into view.
Object.assign(require("react-native").View.prototype, {
  measureInWindow: (answer) => answer(0, 0, 0, 0),
  getBoundingClientRect: () => ({ x: 0, y: 0, width: 0, height: 0 }),
});

// react-native-modal reads InteractionManager, which React Native reports once with a long stack trace.
const warn = jest.spyOn(console, "warn").mockImplementation(() => {});
void require("react-native").InteractionManager;
warn.mockRestore();
