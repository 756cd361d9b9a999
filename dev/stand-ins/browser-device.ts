import type { Device } from "@/lib/device/device.types";
import { expoDevice } from "@/lib/device/expo-device";

import { browserCamera } from "./browser-camera";
import { BrowserDatePicker } from "./browser-date-picker";
import { browserFileStore } from "./browser-file-store";

/** The real device, with stand-ins for only what a browser lacks. */
export function browserDevice(): Device {
  return {
    ...expoDevice,
    files: browserFileStore(),
    camera: browserCamera,
    DatePicker: BrowserDatePicker,
    systemId: async () => null,
    openSettings: async () =>
      window.alert("In a browser, allow this in the site settings beside the address bar."),
  };
}
