import type { FileStore } from "./file-store.types";

const DISCARDED = "discarded-capture";

/** A picture that stays in the cache would outlive the interview. */
export async function discardCached(files: FileStore, uri: string): Promise<void> {
  await files
    .adopt(uri, DISCARDED)
    .finally(() => files.remove(DISCARDED))
    .catch(() => undefined);
}
