/** A file store that needs no real time, for tests with fake timers. */
export function memoryFiles() {
  const contents = new Map();
  const move = async (from, to) => {
    contents.set(to, contents.get(from));
    contents.delete(from);
  };
  return {
    contents,
    move,
    adopt: move,
    size: async (path) => contents.get(path)?.length ?? null,
    read: async (path, offset, length) => contents.get(path).subarray(offset, offset + length),
    append: async (path, bytes) =>
      void contents.set(path, Buffer.concat([contents.get(path) ?? Buffer.alloc(0), bytes])),
    readText: async (path) => String(contents.get(path)),
    writeText: async (path, text) => void contents.set(path, Buffer.from(text)),
    remove: async (path) => void contents.delete(path),
    list: async (folder) =>
      [...contents.keys()].flatMap((path) =>
        path.startsWith(folder) ? path.slice(folder.length + 1) : [],
      ),
    freeBytes: async () => 1e9,
  };
}
