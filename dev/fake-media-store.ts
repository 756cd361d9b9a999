import { existsSync, mkdtempSync, rmSync, writeFileSync } from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";
import { setTimeout as sleep } from "node:timers/promises";
import { pathToFileURL } from "node:url";

import { Failure } from "@/lib/api/failure";
import type { MediaStore } from "@/lib/api/media-store.types";
import type { FileStore } from "@/lib/device/file-store.types";

/** `fail` is a broken connection, and `refuse` is a refusal by the server. */
type Behaviour = "work" | "fail" | "refuse" | { readonly slowMs: number };

interface FakeMediaStore extends MediaStore {
  /** The media id of every call to `upload`, in order. */
  readonly attempts: string[];
  /** For one file, or else for all. */
  behave(behaviour: Behaviour, mediaId?: string): void;
  dispose(): void;
}

/** Copies files into a temp folder. */
export function fakeMediaStore(files: FileStore): FakeMediaStore {
  const folder = mkdtempSync(path.join(tmpdir(), "fieldlark-media-"));
  const exceptions = new Map<string, Behaviour>();
  const attempts: string[] = [];
  let usual: Behaviour = "work";

  async function simulate(behaviour: Behaviour, signal?: AbortSignal) {
    if (typeof behaviour === "object")
      await sleep(behaviour.slowMs, null, { signal }).catch(() => null);
    if (signal?.aborted) throw new Failure("cancelled");
    if (behaviour === "fail") throw new Failure("connection");
    if (behaviour === "refuse") throw new Failure("refused");
  }

  return {
    attempts,
    exists: async (mediaId) => existsSync(path.join(folder, mediaId)),
    dispose: () => rmSync(folder, { recursive: true, force: true }),

    async upload(_interviewId, mediaId, localPath, { signal, onProgress } = {}) {
      attempts.push(mediaId);
      const size = await files.size(localPath);
      if (!size) throw new Failure("device");
      await simulate(exceptions.get(mediaId) ?? usual, signal);
      const target = path.join(folder, mediaId);
      writeFileSync(target, await files.read(localPath, 0, size));
      onProgress?.(size);
      return { remoteUrl: pathToFileURL(target).href };
    },

    behave(behaviour, mediaId) {
      if (mediaId) return void exceptions.set(mediaId, behaviour);
      exceptions.clear();
      usual = behaviour;
    },
  };
}
