import { Directory, Paths } from "expo-file-system";
import {
  getCameraPermissionsAsync,
  getPendingResultAsync,
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
  type ImagePickerOptions,
  type ImagePickerResult,
} from "expo-image-picker";

import { CameraRefused, CameraStuck, type Camera } from "./camera.types";
import { expoPermission } from "./permission";

/** Full quality here, because every photo is encoded once more before it is kept. */
const ONE_PHOTO: ImagePickerOptions = { mediaTypes: "images", quality: 1, exif: false };

const photoUri = (result: ImagePickerResult) => result.assets?.[0]?.uri ?? null;

/** Counts the calls that the picker has not answered. It never answers one from a destroyed activity. */
let openPicks = 0;

export const expoCamera: Camera = {
  permission: expoPermission(getCameraPermissionsAsync, requestCameraPermissionsAsync),
  async pick(source) {
    const launch = source === "camera" ? launchCameraAsync : launchImageLibraryAsync;
    openPicks += 1;
    const result = await launch(ONE_PHOTO)
      .catch((error: Error & { code?: string }) => {
        throw error.code === "ERR_USER_REJECTED_PERMISSIONS" ? new CameraRefused() : error;
      })
      .finally(() => (openPicks -= 1));
    // While one call is open, ImagePickerModule.kt reports every other one as cancelled.
    if (result.canceled && openPicks > 0) throw new CameraStuck();
    return photoUri(result);
  },
  async recoverPending() {
    const result = await getPendingResultAsync();
    return result && "assets" in result ? photoUri(result) : null;
  },
  async emptyCache() {
    const folder = new Directory(Paths.cache, "ImagePicker");
    if (folder.exists) folder.delete();
  },
};
