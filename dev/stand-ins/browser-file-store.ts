import { md5 } from "@noble/hashes/legacy.js";
import { bytesToHex } from "@noble/hashes/utils.js";
import { type DBSchema, openDB } from "idb";

import type { FileStore } from "@/lib/device/file-store.types";

interface FilesSchema extends DBSchema {
  files: { key: string; value: Blob | string };
}

const inside = (folder: string) => IDBKeyRange.bound(`${folder}/`, `${folder}/\uffff`);

const asBlob = (content: Blob | string) =>
  content instanceof Blob ? content : new Blob([content]);

/** Files in IndexedDB, keyed by path. Text is stored as a string, since reading a blob is slower. */
export function browserFileStore(): FileStore {
  const database = openDB<FilesSchema>("fieldlark-files", 1, {
    upgrade: (opened) => void opened.createObjectStore("files"),
  });
  const addresses = new Map<string, string>();

  const find = async (path: string) => (await database).get("files", path);

  async function contentOf(path: string): Promise<Blob | string> {
    const content = await find(path);
    if (content === undefined) throw new Error(`No such file: ${path}`);
    return content;
  }

  const open = (path: string) => contentOf(path).then(asBlob);

  function forgetAddresses(path: string): void {
    for (const [known, address] of addresses) {
      if (known !== path && !known.startsWith(`${path}/`)) continue;
      URL.revokeObjectURL(address);
      addresses.delete(known);
    }
  }

  async function put(path: string, content: Blob | string): Promise<void> {
    await (await database).put("files", content, path);
    forgetAddresses(path);
  }

  async function remove(path: string): Promise<void> {
    await (await database).delete("files", path);
    await (await database).delete("files", inside(path));
    forgetAddresses(path);
  }

  return {
    size: (path) =>
      open(path).then(
        ({ size }) => size,
        () => null,
      ),
    read: async (path, offset, length) =>
      new Uint8Array(await (await open(path)).slice(offset, offset + length).arrayBuffer()),
    md5: async (path) => bytesToHex(md5(new Uint8Array(await (await open(path)).arrayBuffer()))),
    append: async (path, bytes) => put(path, new Blob([(await find(path)) ?? "", bytes])),
    async readText(path) {
      const content = await contentOf(path);
      return content instanceof Blob ? content.text() : content;
    },
    writeText: put,
    adopt: async (sourceUri, path) => put(path, await (await fetch(sourceUri)).blob()),
    async move(from, to) {
      await put(to, await open(from));
      await remove(from);
    },
    remove,
    async list(folder) {
      const paths = await (await database).getAllKeys("files", inside(folder));
      return [...new Set(paths.map((path) => path.slice(folder.length + 1).replace(/\/.*/, "")))];
    },
    async folderSize(folder) {
      return new Blob(await (await database).getAll("files", inside(folder))).size;
    },
    async freeBytes() {
      const { quota = 0, usage = 0 } = await navigator.storage.estimate();
      return quota - usage;
    },
    async uri(path) {
      const known = addresses.get(path);
      if (known) return known;
      const blob = await open(path);
      // A browser recognises every other format by its bytes.
      const type = path.endsWith(".svg") ? "image/svg+xml" : blob.type;
      const address = addresses.get(path) ?? URL.createObjectURL(new Blob([blob], { type }));
      addresses.set(path, address);
      return address;
    },
  };
}
