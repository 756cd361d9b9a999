import type { Permission } from "@/lib/device/permission";

/** A browser prompts when the feature is first used, so only a site setting counts as a denial. */
export function browserPermission(name: PermissionName): Permission {
  const isNotBlocked = async () => (await navigator.permissions.query({ name })).state !== "denied";
  return { isGranted: isNotBlocked, request: isNotBlocked };
}
