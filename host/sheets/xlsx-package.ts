import { SaxesParser } from "saxes";
import { openPromise, type Entry } from "yauzl";
import prettyBytes from "pretty-bytes";

import { HostError } from "../host-error";
import { SHEET_LIMITS } from "./limits";

export interface XmlHandlers {
  open(tag: string, attributes: Readonly<Record<string, string | undefined>>): void;
  /** `text` is the content of an element that holds no other element. */
  close?(tag: string, text: string): void;
}

/** The ZIP file that a workbook is. */
export interface XlsxPackage {
  /** Streams one XML file of the workbook. A file that is missing counts as empty. */
  read(name: string, handlers: XmlHandlers): Promise<void>;
  close(): void;
}

const withoutPrefix = (tag: string) => tag.slice(tag.indexOf(":") + 1);

async function parseXml(chunks: AsyncIterable<string>, handlers: XmlHandlers): Promise<void> {
  const parser = new SaxesParser({ xmlns: false, position: false });
  let text = "";
  parser.on("opentag", ({ name, attributes }) => {
    text = "";
    handlers.open(withoutPrefix(name), attributes);
  });
  parser.on("text", (more) => (text += more));
  parser.on("cdata", (more) => (text += more));
  parser.on("closetag", ({ name }) => handlers.close?.(withoutPrefix(name), text));
  for await (const chunk of chunks) parser.write(chunk);
  parser.close();
}

/** The size is judged before anything is unpacked. yauzl stops at a file that understates it. */
export async function openXlsxPackage(
  file: string,
  mostBytes = SHEET_LIMITS.unpackedBytes,
): Promise<XlsxPackage> {
  const zip = await openPromise(file, { autoClose: false });
  const entries = new Map<string, Entry>();
  try {
    let unpacked = 0;
    for await (const entry of zip.eachEntry()) {
      entries.set(entry.fileName, entry);
      unpacked += entry.uncompressedSize;
    }
    if (unpacked > mostBytes) {
      throw new HostError(
        `is too large: it unpacks to ${prettyBytes(unpacked)}, and the limit is ${prettyBytes(mostBytes)}`,
      );
    }
  } catch (error) {
    zip.close();
    throw error;
  }

  return {
    async read(name, handlers) {
      const entry = entries.get(name);
      if (!entry) return;
      await parseXml((await zip.openReadStreamPromise(entry)).setEncoding("utf8"), handlers);
    },
    close: () => zip.close(),
  };
}
