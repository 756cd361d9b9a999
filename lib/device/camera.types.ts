export type PhotoSource = "camera" | "library";

export interface Camera {
  /** Whether the camera may be used, asking first if the system still allows a prompt. */
  requestPermission(): Promise<boolean>;
  /** The address of the new photo in the cache, or null when the user backed out. */
  pick(source: PhotoSource): Promise<string | null>;
  /** A photo taken while Android had killed the app. It is handed over once. */
  recoverPending(): Promise<string | null>;
}
