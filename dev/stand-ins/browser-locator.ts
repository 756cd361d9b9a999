import type { Locator } from "@/lib/device/locator.types";

import { browserPermission } from "./browser-permission";

export const browserLocator: Locator = {
  permission: browserPermission("geolocation"),
  isSwitchedOn: async () => true,
  async watch(listener) {
    const watch = navigator.geolocation.watchPosition(
      // An emulated position carries the time at which it was set, which would make it look old.
      ({ coords: { latitude, longitude, accuracy } }) =>
        listener({ latitude, longitude, accuracyM: accuracy, mocked: false, at: Date.now() }),
      null,
      // Otherwise a second watch would get nothing until the position changes.
      { enableHighAccuracy: true, maximumAge: Infinity },
    );
    return () => navigator.geolocation.clearWatch(watch);
  },
};
