import { createHash } from "node:crypto";
import fs from "node:fs";
import path from "node:path";
import { fileURLToPath, pathToFileURL } from "node:url";

import type { FileStore } from "@/lib/device/file-store.types";

/** Files in a real folder, for services that run in Node. */
export function nodeFileStore(root: string): FileStore {
  const at = (relative: string) => path.join(root, relative);
  const stat = (relative: string) => fs.statSync(at(relative), { throwIfNoEntry: false });
  const list = (folder: string) => (stat(folder) ? fs.readdirSync(at(folder)) : []);

  function targetAt(relative: string): string {
    fs.mkdirSync(path.dirname(at(relative)), { recursive: true });
    return at(relative);
  }

  function bytesUnder(relative: string): number {
    const found = stat(relative);
    if (!found?.isDirectory()) return found?.size ?? 0;
    return list(relative).reduce((total, name) => total + bytesUnder(`${relative}/${name}`), 0);
  }

  return {
    size: async (file) => stat(file)?.size ?? null,
    async read(file, offset, length) {
      const bytes = new Uint8Array(length);
      const descriptor = fs.openSync(at(file), "r");
      try {
        return bytes.slice(0, fs.readSync(descriptor, bytes, 0, length, offset));
      } finally {
        fs.closeSync(descriptor);
      }
    },
    md5: async (file) =>
      createHash("md5")
        .update(fs.readFileSync(at(file)))
        .digest("hex"),
    append: async (file, bytes) => fs.appendFileSync(targetAt(file), bytes),
    readText: async (file) => fs.readFileSync(at(file), "utf8"),
    writeText: async (file, text) => fs.writeFileSync(targetAt(file), text),
    adopt: async (sourceUri, file) => fs.renameSync(fileURLToPath(sourceUri), targetAt(file)),
    move: async (from, to) => fs.renameSync(at(from), targetAt(to)),
    remove: async (entry) => fs.rmSync(at(entry), { recursive: true, force: true }),
    list: async (folder) => list(folder),
    folderSize: async (folder) => bytesUnder(folder),
    async freeBytes() {
      const { bavail, bsize } = fs.statfsSync(root);
      return bavail * bsize;
    },
    uri: async (file) => pathToFileURL(at(file)).href,
  };
}
