import type { FileStore } from "@/lib/device/file-store.types";

const DISCARDED = "discarded-capture";

/** What the camera or the microphone left in the cache would otherwise outlive the interview. */
export async function discardCached(files: FileStore, uri: string): Promise<void> {
  await files
    .adopt(uri, DISCARDED)
    .finally(() => files.remove(DISCARDED))
    .catch(() => undefined);
}
