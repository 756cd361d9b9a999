import type { Camera } from "@/lib/device/camera.types";
import { expoCamera } from "@/lib/device/expo-camera";

/** The browser's picker needs no camera, so only a site setting that blocks it counts as denial. */
async function isNotBlocked(): Promise<boolean> {
  const { state } = await navigator.permissions.query({ name: "camera" });
  return state !== "denied";
}

/** In a browser expo-image-picker always reports the permission as granted. */
export const browserCamera: Camera = {
  ...expoCamera,
  permission: { isGranted: isNotBlocked, request: isNotBlocked },
  emptyCache: async () => undefined,
};
