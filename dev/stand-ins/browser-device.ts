import type { Device } from "@/lib/device/device.types";
import { expoDevice } from "@/lib/device/expo-device";

import { serveBarcodeDecoder } from "./browser-barcodes";
import { browserCamera } from "./browser-camera";
import { BrowserDatePicker } from "./browser-date-picker";
import { browserFileStore } from "./browser-file-store";
import { browserLocator } from "./browser-locator";
import { browserMicrophone } from "./browser-microphone";

/** The real device, with stand-ins for only what a browser lacks. */
export function browserDevice(): Device {
  const files = browserFileStore();
  serveBarcodeDecoder();
  return {
    ...expoDevice,
    files,
    secrets: expoDevice.store,
    camera: browserCamera,
    microphone: browserMicrophone(files),
    locator: browserLocator,
    DatePicker: BrowserDatePicker,
    systemId: async () => null,
    openSettings: async () =>
      window.alert("In a browser, allow this in the site settings beside the address bar."),
  };
}
