import {
  Accuracy,
  getForegroundPermissionsAsync,
  hasServicesEnabledAsync,
  requestForegroundPermissionsAsync,
  watchPositionAsync,
  type LocationOptions,
} from "expo-location";

import type { Locator } from "./locator.types";
import { expoPermission } from "./permission";

const WATCH_OPTIONS: LocationOptions = {
  accuracy: Accuracy.Highest,
  // By default a device that stands still gets no better fix than its first.
  distanceInterval: 0,
  timeInterval: 2000,
  // Android's dialog would cover the interview.
  mayShowUserSettingsDialog: false,
};

export const expoLocator: Locator = {
  permission: expoPermission(getForegroundPermissionsAsync, requestForegroundPermissionsAsync),
  isSwitchedOn: hasServicesEnabledAsync,
  async watch(listener) {
    const subscription = await watchPositionAsync(WATCH_OPTIONS, (position) => {
      const { coords, timestamp, mocked = false } = position;
      const { latitude, longitude, accuracy } = coords;
      // iOS marks a position as invalid with a negative accuracy.
      if (accuracy === null || accuracy < 0) return;
      listener({ latitude, longitude, accuracyM: accuracy, mocked, at: timestamp });
    });
    return () => subscription.remove();
  },
};
