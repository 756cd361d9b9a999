import { compileModsAsync, withPlugins } from "expo/config-plugins";
import { execFileSync } from "node:child_process";
import { mkdtempSync, readdirSync, readFileSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";

import config from "@/app.config";
import { OFFLINE_ENVIRONMENT, ROOT } from "@/dev/tools/environment";

test("our plugins find their places in Expo's native template", async () => {
  const projectRoot = mkdtempSync(path.join(tmpdir(), "fieldlark-native-"));
  const template = path.join(ROOT, "node_modules", "expo", "template.tgz");
  execFileSync("tar", ["-xzf", template, "--strip-components=1", "-C", projectRoot]);
  const ours = config.plugins
    .filter((plugin) => String(plugin).startsWith("./plugins/"))
    .map((plugin) => jest.requireActual(path.join(ROOT, plugin)));
  const buildProperties = config.plugins.find(([name]) => name === "expo-build-properties");

  const modified = withPlugins({ ...config, _internal: { projectRoot: ROOT } }, [
    ...ours,
    buildProperties,
  ]);
  await compileModsAsync(modified, { projectRoot });

  const files = readdirSync(projectRoot, { recursive: true });
  const [gradle, application, delegate, infoPlist] = [
    "gradle.properties",
    "MainApplication.kt",
    "AppDelegate.swift",
    "Info.plist",
  ]
    .map((name) => files.find((file) => path.basename(file) === name))
    .map((file) => readFileSync(path.join(projectRoot, file), "utf8"));
  rmSync(projectRoot, { recursive: true });
  expect(gradle).toContain("AsyncStorage_db_size_in_MB=1024");
  expect(application).toMatch(/super\.onCreate\(\).*setOkHttpClientFactory.*loadReactNative/s);
  expect(delegate).toMatch(/didFinishLaunching.*isExcludedFromBackup = true.*return super/s);
  expect(delegate).toContain("ExpoReactNativeFactoryProvider");
  expect(infoPlist).toMatch(/UIApplicationSceneManifest.*EXExpoAppSceneDelegate/s);
});

test("the app asks only for what it uses, and stays out of backups", () => {
  const printed = execFileSync("npx", ["expo", "config", "--type=introspect", "--json"], {
    cwd: ROOT,
    env: { ...process.env, ...OFFLINE_ENVIRONMENT },
  });
  const { android, ios } = JSON.parse(String(printed))._internal.modResults;
  const { application, "uses-permission": permissions } = android.manifest.manifest;

  const asked = permissions
    .filter(({ $ }) => $["tools:node"] !== "remove")
    .map(({ $ }) => $["android:name"].replace("android.permission.", ""));
  // Before Android 10 the camera needs the one for storage.
  expect(asked.sort()).toEqual([
    "ACCESS_COARSE_LOCATION",
    "ACCESS_FINE_LOCATION",
    "CAMERA",
    "INTERNET",
    "MODIFY_AUDIO_SETTINGS",
    "RECORD_AUDIO",
    "VIBRATE",
    "WRITE_EXTERNAL_STORAGE",
  ]);
  expect(application[0].$["android:allowBackup"]).toBe("false");
  expect(application[0].service).toBeUndefined();

  const purposes = Object.entries(ios.infoPlist).filter(([key]) => /Usage|Background/.test(key));
  expect(Object.fromEntries(purposes)).toEqual({
    UIBackgroundModes: ["fetch", "processing"],
    NSCameraUsageDescription: expect.stringContaining("survey"),
    NSLocationWhenInUseUsageDescription: expect.stringContaining("survey"),
    NSMicrophoneUsageDescription: expect.stringMatching(/tap Record.*respondent agrees/),
    NSMotionUsageDescription: expect.stringContaining("survey"),
    NSPhotoLibraryUsageDescription: expect.stringContaining("survey"),
  });
  const asks = purposes.map(([key]) => key).filter((key) => key.includes("Usage"));
  for (const translated of Object.values(config.locales)) {
    expect(Object.keys(translated.ios).sort()).toEqual(asks.sort());
  }
});
