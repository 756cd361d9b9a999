import { Directory, File, FileMode, Paths, type FileHandle } from "expo-file-system";

import type { FileStore } from "./file-store.types";

/** plugins/with-no-icloud-backup.js keeps this folder out of backups. */
const ROOT = "fieldlark";

const fileAt = (path: string) => new File(Paths.document, ROOT, path);
const folderAt = (path: string) => new Directory(Paths.document, ROOT, path);

function targetAt(path: string): File {
  const file = fileAt(path);
  file.parentDirectory.create({ intermediates: true, idempotent: true });
  return file;
}

function withHandle<T>(file: File, mode: FileMode, work: (handle: FileHandle) => T): T {
  const handle = file.open(mode);
  try {
    return work(handle);
  } finally {
    handle.close();
  }
}

export const expoFileStore: FileStore = {
  async size(path) {
    const file = fileAt(path);
    return file.exists ? file.size : null;
  },
  read: async (path, offset, length) =>
    withHandle(fileAt(path), FileMode.ReadOnly, (handle) => {
      handle.offset = offset;
      return handle.readBytes(length);
    }),
  async md5(path) {
    const { md5 } = fileAt(path);
    if (md5 === null) throw new Error(`Cannot read ${path}`);
    return md5;
  },
  // Through a handle, because on iOS `write` with `append` crashes the app when the disk is full.
  async append(path, bytes) {
    const file = targetAt(path);
    if (!file.exists) file.create();
    withHandle(file, FileMode.Append, (handle) => handle.writeBytes(bytes));
  },
  readText: async (path) => fileAt(path).text(),
  writeText: async (path, text) => targetAt(path).write(text),
  adopt: async (sourceUri, path) => new File(sourceUri).move(targetAt(path)),
  move: async (from, to) => fileAt(from).move(targetAt(to), { overwrite: true }),
  async remove(path) {
    [folderAt(path), fileAt(path)].find((entry) => entry.exists)?.delete();
  },
  async list(path) {
    const folder = folderAt(path);
    return folder.exists ? folder.list().map((entry) => entry.name) : [];
  },
  async folderSize(path) {
    const folder = folderAt(path);
    return folder.exists ? (folder.size ?? 0) : 0;
  },
  freeBytes: async () => Paths.availableDiskSpace,
  uri: async (path) => fileAt(path).uri,
};
