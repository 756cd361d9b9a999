import type { ExpoConfig } from "expo/config";

import manifest from "./package.json";
import permissionTexts from "./plugins/permission-texts.json";

const BUNDLE_ID = "app.fieldlark.interviewer";
const BRAND_PINK = "#FF1B8D";
const CAMERA_PURPOSE =
  "Fieldlark uses the camera when a survey question asks for a photo or a barcode.";
const MICROPHONE_PURPOSE =
  "Fieldlark records spoken answers when you tap Record. If a survey asks for it and the respondent agrees, it also records the interview for quality checks.";

const config: ExpoConfig = {
  name: "Fieldlark",
  slug: "fieldlark",
  scheme: "fieldlark",
  version: manifest.version,
  orientation: "default",
  userInterfaceStyle: "automatic",
  icon: "./assets/icon.png",
  ios: { bundleIdentifier: BUNDLE_ID, buildNumber: "2", supportsTablet: true },
  locales: permissionTexts,
  android: {
    package: BUNDLE_ID,
    versionCode: 2,
    // Respondents' answers must not reach the interviewer's own cloud account.
    allowBackup: false,
    blockedPermissions: [
      "android.permission.READ_EXTERNAL_STORAGE",
      "android.permission.SYSTEM_ALERT_WINDOW",
    ],
    predictiveBackGestureEnabled: false,
    adaptiveIcon: {
      backgroundColor: BRAND_PINK,
      foregroundImage: "./assets/adaptive-icon.png",
      monochromeImage: "./assets/adaptive-icon-monochrome.png",
    },
  },
  plugins: [
    "./plugins/with-android-network-timeouts",
    "./plugins/with-larger-android-store",
    "./plugins/with-no-icloud-backup",
    "@react-native-community/datetimepicker",
    "expo-asset",
    // Built with Xcode 27, an app without a scene manifest stops at launch.
    ["expo-build-properties", { ios: { enableSceneSupport: true } }],
    "expo-background-task",
    ["expo-camera", { cameraPermission: CAMERA_PURPOSE, microphonePermission: MICROPHONE_PURPOSE }],
    "expo-font",
    "expo-image",
    // The app mirrors each screen by its own language, which need not be the system's.
    [
      "expo-localization",
      { supportsRTL: false, supportedLocales: ["en", ...Object.keys(permissionTexts)] },
    ],
    "expo-status-bar",
    "expo-video",
    ["expo-audio", { microphonePermission: MICROPHONE_PURPOSE, enableBackgroundPlayback: false }],
    [
      "expo-image-picker",
      {
        cameraPermission: CAMERA_PURPOSE,
        photosPermission: "Fieldlark adds only the photo that you choose to a survey answer.",
        microphonePermission: MICROPHONE_PURPOSE,
      },
    ],
    [
      "expo-location",
      {
        locationWhenInUsePermission:
          "If a survey asks for it, Fieldlark stores where an interview took place. It reads the location only while the app is on the screen.",
        locationAlwaysPermission: false,
        locationAlwaysAndWhenInUsePermission: false,
        // The App Store rejects an app that contains expo-location and lacks this text.
        motionUsagePermission: "No survey in Fieldlark reads your motion or activity.",
      },
    ],
    [
      "expo-splash-screen",
      { image: "./assets/splash-icon.png", imageWidth: 200, backgroundColor: BRAND_PINK },
    ],
  ],
  experiments: { reactCompiler: true },
};

export default config;
