import { open } from "node:fs/promises";
import { deserialize, serialize } from "node:v8";

import type { NamedInterview } from "../../fieldwork/interview-facts";

/** Keeps interviews in a file, because some flags are known only once all have been read. */
export async function openInterviewSpool(file: string) {
  const handle = await open(file, "w+");
  const sizes: number[] = [];
  return {
    async add(interview: NamedInterview): Promise<void> {
      const bytes = serialize(interview);
      sizes.push(bytes.length);
      await handle.appendFile(bytes);
    },

    async *read(): AsyncGenerator<NamedInterview> {
      let position = 0;
      for (const size of sizes) {
        const { buffer } = await handle.read(Buffer.alloc(size), 0, size, position);
        position += size;
        yield deserialize(buffer);
      }
    },

    close: () => handle.close(),
  };
}
