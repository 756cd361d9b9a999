import { createWriteStream } from "node:fs";
import path from "node:path";
import { pipeline } from "node:stream/promises";

import { sum } from "@/lib/engine/numbers";

import type { FilledTable, WriteTables } from "../table.types";
import {
  COMPRESSION_BIAS,
  savDictionary,
  segmentWidths,
  UNIT_BYTES,
  unitsOf,
} from "./sav-dictionary";
import { MAX_STRING_BYTES, variablesOf } from "./spss-variables";

const CODE = { highestNumber: 251, stored: 253, spaces: 254, systemMissing: 255 };
const CHUNK_BYTES = 256 * 1024;

/**
 * SPSS's bytecode compression. A block of eight codes describes eight units, and is followed by
 * those of them that no code can stand for.
 */
function createCaseEncoder(unitsInCase: number) {
  const bytes = Buffer.alloc(CHUNK_BYTES + (unitsInCase + 2 * UNIT_BYTES) * (UNIT_BYTES + 1));
  const text = Buffer.alloc(MAX_STRING_BYTES);
  let [blockAt, codes, end] = [0, UNIT_BYTES, 0];

  function addCode(code: number): void {
    if (codes === UNIT_BYTES) {
      blockAt = end;
      codes = 0;
      end = bytes.writeDoubleLE(0, end);
    }
    bytes[blockAt + codes++] = code;
  }

  return {
    addNumber(value: number | null): void {
      if (value === null) return addCode(CODE.systemMissing);
      const code = value + COMPRESSION_BIAS;
      if (Number.isInteger(value) && code >= 1 && code <= CODE.highestNumber) return addCode(code);
      addCode(CODE.stored);
      end = bytes.writeDoubleLE(value, end);
    },

    addText(value: string, width: number, segments: readonly number[]): void {
      const length = text.write(value, 0, width);
      let start = 0;
      for (const segment of segments) {
        const stop = Math.min(length, start + segment);
        for (let at = start; at < start + segment; at += UNIT_BYTES) {
          addCode(at < stop ? CODE.stored : CODE.spaces);
          if (at >= stop) continue;
          bytes.fill(" ", end, end + UNIT_BYTES);
          text.copy(bytes, end, at, Math.min(stop, at + UNIT_BYTES));
          end += UNIT_BYTES;
        }
        start += segment;
      }
    },

    isFull: () => end >= CHUNK_BYTES,

    /** Takes what is encoded, except for the last block, which may still grow. */
    take(): Buffer {
      const chunk = Buffer.from(bytes.subarray(0, blockAt));
      end = bytes.copy(bytes, 0, blockAt, end);
      blockAt = 0;
      return chunk;
    },

    rest: () => bytes.subarray(0, end),
  };
}

async function* savBytes(table: FilledTable): AsyncGenerator<Buffer> {
  // SPSS and PSPP before version 2 disagree on how a long string's second missing value is stored.
  const variables = variablesOf(table, { mostMissingInLongStrings: 1 });
  yield savDictionary(variables, table.rowCount);

  const columns = variables.map(({ read, format }) => ({
    read,
    format,
    segments: segmentWidths(format),
  }));
  const encoder = createCaseEncoder(sum(columns.flatMap(({ segments }) => segments.map(unitsOf))));
  for await (const row of table.rows()) {
    for (const { read, format, segments } of columns) {
      const value = read(row);
      if (format.type === "A") encoder.addText(String(value ?? ""), format.width, segments);
      else encoder.addNumber(typeof value === "number" ? value : null);
    }
    if (encoder.isFull()) yield encoder.take();
  }
  yield encoder.rest();
}

export const writeSav: WriteTables = async ({ tables }, folder) => {
  for (const table of tables)
    await pipeline(savBytes(table), createWriteStream(path.join(folder, `${table.name}.sav`)));
};
