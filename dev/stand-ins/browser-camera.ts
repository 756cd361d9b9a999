import type { Camera } from "@/lib/device/camera.types";
import { expoCamera } from "@/lib/device/expo-camera";

import { browserPermission } from "./browser-permission";

/** In a browser expo-image-picker always reports the permission as granted, and has no cache. */
export const browserCamera: Camera = {
  ...expoCamera,
  permission: browserPermission("camera"),
  emptyCache: async () => undefined,
};
