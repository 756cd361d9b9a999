import { createReadStream } from "node:fs";
import { appendFile } from "node:fs/promises";

const FLUSH_AT_LENGTH = 64 * 1024;

/** Holds little in memory and keeps no file open, so an export can have any number of them. */
export function jsonLinesFile<Line>(file: string) {
  let pending = "";

  async function flush(): Promise<void> {
    const text = pending;
    pending = "";
    await appendFile(file, text);
  }

  async function add(line: Line): Promise<void> {
    pending += `${JSON.stringify(line)}\n`;
    if (pending.length >= FLUSH_AT_LENGTH) await flush();
  }

  // Not readline: newer releases of it also split at U+2028, which JSON leaves inside its strings.
  async function* read(): AsyncGenerator<Line> {
    await flush();
    let rest = "";
    for await (const text of createReadStream(file, "utf8")) {
      const lines = (rest + String(text)).split("\n");
      rest = lines.pop() ?? "";
      for (const line of lines) yield JSON.parse(line) as Line;
    }
  }

  return { add, flush, read };
}
