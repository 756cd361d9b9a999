import { registerRootComponent } from "expo";
import Constants from "expo-constants";
import { browserLocalPersistence } from "firebase/auth";
import { createElement } from "react";
import { Platform } from "react-native";

import { FieldlarkApp } from "@/app/fieldlark-app";
import { MirrorsTextAlignContext } from "@/contexts/theme-context";
import { phoneAuthPersistence } from "@/lib/device/auth-persistence";
import { expoBackground } from "@/lib/device/expo-background";
import { expoDevice } from "@/lib/device/expo-device";
import { sendInBackground } from "@/lib/services/sync/background-sending";
import { createRuntime } from "@/store/create-runtime";

import { emulatorBackend, EMULATORS } from "./emulator-settings";
import { browserDevice } from "./stand-ins/browser-device";
import { DEMO_LOGIN } from "./test-logins";

/** A phone finds the emulators on the computer that served it this bundle. */
const computer = Constants.expoConfig?.hostUri?.split(":")[0] ?? EMULATORS.host;

const inBrowser = Platform.OS === "web";

const settings = inBrowser
  ? { device: browserDevice(), backend: emulatorBackend(browserLocalPersistence) }
  : {
      device: expoDevice,
      backend: emulatorBackend(phoneAuthPersistence(), { ...EMULATORS, host: computer }),
    };

const runtime = createRuntime({ ...settings, demoLogin: DEMO_LOGIN });
sendInBackground(expoBackground, runtime.start);

registerRootComponent(() =>
  createElement(
    MirrorsTextAlignContext,
    { value: !inBrowser },
    createElement(FieldlarkApp, { runtime, demoLogin: DEMO_LOGIN }),
  ),
);
