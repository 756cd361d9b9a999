import {
  ALL_FORMATS,
  Conversion,
  FilePathSource,
  FilePathTarget,
  Input,
  Mp4OutputFormat,
  Output,
  WebMOutputFormat,
  type OutputFormat,
} from "mediabunny";
import { randomUUID } from "node:crypto";
import { existsSync } from "node:fs";
import { rename } from "node:fs/promises";
import path from "node:path";

import type { ExportFolder } from "../../export/export-folder";

/** The library would set 16 MB aside for each file. */
const WRITE_BYTES = 256 * 1024;

const INDEXED_FORMATS = new Map<string, OutputFormat>([
  [".aac", new Mp4OutputFormat()],
  [".webm", new WebMOutputFormat()],
]);

/**
 * A recording has no index, so a browser only guesses its length and positions. This copies its
 * sound, unchanged, into a file that has one. Returns the name of the file to play.
 */
export async function playableCopy(name: string, folder: ExportFolder): Promise<string> {
  const format = INDEXED_FORMATS.get(path.extname(name));
  if (!format) return name;
  const copy = name.replace(/\.\w+$/, `_indexed${format.fileExtension}`);
  const target = folder.claim(copy);
  if (existsSync(target)) return copy;

  const partial = path.join(folder.scratch, randomUUID());
  const input = new Input({ source: new FilePathSource(folder.claim(name)), formats: ALL_FORMATS });
  const output = new Output({
    format,
    target: new FilePathTarget(partial, { chunkSize: WRITE_BYTES }),
  });
  try {
    await (await Conversion.init({ input, output, showWarnings: false })).execute();
  } catch {
    // A browser may still play a damaged recording.
    await output.cancel();
    return name;
  } finally {
    input.dispose();
  }
  await rename(partial, target);
  return copy;
}
