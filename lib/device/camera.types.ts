import type { Permission } from "./permission";

export type PhotoSource = "camera" | "library";

/** A picture that lies in the cache. */
export interface CachedFile {
  readonly sourceUri: string;
  readonly contentType: string;
}

/** Before Android 10 the camera also needs storage, which is asked for only as it opens. */
export class CameraRefused extends Error {}

/** Android's picker still waits for a photo that will never come. Only a restart frees it. */
export class CameraStuck extends Error {}

export interface Camera {
  readonly permission: Permission;
  /** The address of the new photo in the cache, or null when the user backed out. */
  pick(source: PhotoSource): Promise<string | null>;
  /** A photo taken while Android had killed the app. Usually Android does not hand it back. */
  recoverPending(): Promise<string | null>;
  /** Removes the photos that the picker took and never handed over. */
  emptyCache(): Promise<void>;
}
