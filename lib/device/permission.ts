/** The right to use the camera, the microphone or the location. */
export interface Permission {
  /** Never prompts, so it is safe to call each time the app comes back. */
  isGranted(): Promise<boolean>;
  /** Prompts if the system still allows it, and tells whether access was given. */
  request(): Promise<boolean>;
}

type ExpoPermissionCall = () => Promise<{ readonly granted: boolean }>;

export function expoPermission(get: ExpoPermissionCall, request: ExpoPermissionCall): Permission {
  return {
    isGranted: async () => (await get()).granted,
    request: async () => (await request()).granted,
  };
}

/** Prompts only if the permission is missing. A call that fails counts as a denial. */
export function askIfNeeded(permission: Permission): Promise<boolean> {
  return permission
    .isGranted()
    .then((granted) => granted || permission.request())
    .catch(() => false);
}
