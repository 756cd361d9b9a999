import AsyncStorage from "@react-native-async-storage/async-storage";
import NetInfo from "@react-native-community/netinfo";
import { reloadAppAsync } from "expo";
import { getAndroidId, getIosIdForVendorAsync } from "expo-application";
import Constants from "expo-constants";
import { randomUUID } from "expo-crypto";
import { openSettings } from "expo-linking";
import {
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
  deleteItemAsync,
  getItemAsync,
  setItemAsync,
} from "expo-secure-store";
import { AppState, Platform } from "react-native";

import type { Device } from "./device.types";
import { expoCamera } from "./expo-camera";
import { expoFileStore } from "./expo-file-store";
import { expoLocator } from "./expo-locator";
import { expoMicrophone } from "./expo-microphone";
import { systemClock } from "./system-clock";
import { SystemDatePicker } from "./system-date-picker";

// NetInfo would otherwise poll a third party; our own requests are the real test.
NetInfo.configure({ reachabilityShouldRun: () => false });
// iOS reports no change that happened while the app was away, as when Wi-Fi is joined in Settings.
AppState.addEventListener("change", (state) => state === "active" && void NetInfo.refresh());

export const expoDevice: Device = {
  store: AsyncStorage,
  secrets: {
    getItem: (key) => getItemAsync(key),
    setItem: (key, value) =>
      setItemAsync(key, value, { keychainAccessible: AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY }),
    removeItem: (key) => deleteItemAsync(key),
  },
  files: expoFileStore,
  connectivity: {
    watch: (listener) => NetInfo.addEventListener((state) => listener(state.isConnected !== false)),
  },
  clock: systemClock,
  appVersion: Constants.expoConfig?.version ?? "unknown",
  systemId: async () => (Platform.OS === "android" ? getAndroidId() : getIosIdForVendorAsync()),
  randomId: randomUUID,
  camera: expoCamera,
  microphone: expoMicrophone(expoFileStore),
  locator: expoLocator,
  DatePicker: SystemDatePicker,
  openSettings,
  restart: () => reloadAppAsync(),
};
