import { loadAsync } from "expo-font";

import { shortHash } from "@/utils/short-hash";

// expo-font takes a font that failed for loaded when it is asked again, so the first result stands.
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
