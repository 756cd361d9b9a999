import {
  getCameraPermissionsAsync,
  getPendingResultAsync,
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
  type ImagePickerOptions,
  type ImagePickerResult,
} from "expo-image-picker";

import { CameraRefused, type Camera } from "./camera.types";

/** Full quality here, because every photo is encoded once more before it is kept. */
const ONE_PHOTO: ImagePickerOptions = { mediaTypes: "images", quality: 1, exif: false };

const photoUri = (result: ImagePickerResult) => result.assets?.[0]?.uri ?? null;

export const expoCamera: Camera = {
  permission: {
    isGranted: async () => (await getCameraPermissionsAsync()).granted,
    request: async () => (await requestCameraPermissionsAsync()).granted,
  },
  async pick(source) {
    const launch = source === "camera" ? launchCameraAsync : launchImageLibraryAsync;
    return launch(ONE_PHOTO).then(photoUri, (error: Error & { code?: string }) => {
      throw error.code === "ERR_USER_REJECTED_PERMISSIONS" ? new CameraRefused() : error;
    });
  },
  async recoverPending() {
    const result = await getPendingResultAsync();
    return result && "assets" in result ? photoUri(result) : null;
  },
};
