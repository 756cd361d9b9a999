import { loadAsync } from "expo-font";

import { shortHash } from "@/utils/short-hash";

// When asked again, expo-font reports a failed font as loaded, so the first result is kept.
const families = new Map<string, Promise<string | undefined>>();

/** The family name to use, or undefined for the system font. It never rejects. */
export async function loadProjectFont(uri: string | null): Promise<string | undefined> {
  if (uri === null) return undefined;
  const family = `project-${shortHash(uri)}`;
  const loading =
    families.get(family) ??
    loadAsync(family, uri).then(
      () => family,
      () => undefined,
    );
  families.set(family, loading);
  return loading;
}
