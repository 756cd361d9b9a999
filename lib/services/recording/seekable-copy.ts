import { concatBytes, hexToBytes, utf8ToBytes } from "@noble/hashes/utils.js";

import { indexAdts, SAMPLES_PER_FRAME, type AdtsIndex } from "@/lib/device/adts";
import type { FileStore } from "@/lib/device/file-store.types";

const COPY_BYTES = 1024 * 1024;
const ONE = 0x10000;
const IDENTITY_MATRIX = [ONE, 0, 0, 0, ONE, 0, 0, 0, 0x40000000];

function words(values: readonly number[]): Uint8Array {
  const view = new DataView(new ArrayBuffer(values.length * 4));
  values.forEach((value, at) => view.setUint32(at * 4, value));
  return new Uint8Array(view.buffer);
}

const boxHeader = (type: string, bodyBytes: number) =>
  concatBytes(words([8 + bodyBytes]), utf8ToBytes(type));

function box(type: string, ...parts: Uint8Array[]): Uint8Array {
  const body = concatBytes(...parts);
  return concatBytes(boxHeader(type, body.length), body);
}

function sampleDescription({ channels, sampleRate, decoderConfig }: AdtsIndex): Uint8Array {
  const streamAndCodec = "000000000319000100041140150000000000000000000000";
  const descriptors = hexToBytes(
    `${streamAndCodec}0502${decoderConfig.toString(16).padStart(4, "0")}060102`,
  );
  const format = words([0, 1, 0, 0, channels * ONE + 16, 0, sampleRate * ONE]);
  return box("stsd", words([0, 1]), box("mp4a", format, box("esds", descriptors)));
}

/** The boxes of an MP4 file whose media data is the unchanged ADTS file, which starts at `dataStart`. */
function mp4Header(index: AdtsIndex, dataBytes: number, dataStart: number) {
  const { sampleRate, offsets, sizes } = index;
  const duration = sizes.length * SAMPLES_PER_FRAME;
  const samples = box(
    "stbl",
    sampleDescription(index),
    box("stts", words([0, 1, sizes.length, SAMPLES_PER_FRAME])),
    // Each frame is a chunk of its own, so that the ADTS headers between them are skipped.
    box("stsc", words([0, 1, 1, 1, 1])),
    box("stsz", words([0, 0, sizes.length]), words(sizes)),
    box("stco", words([0, sizes.length]), words(offsets.map((offset) => dataStart + offset))),
  );
  const inThisFile = box("dinf", box("dref", words([0, 1]), box("url ", words([1]))));
  const track = box(
    "trak",
    box("tkhd", words([3, 0, 0, 1, 0, duration, 0, 0, 0, 0x1000000, ...IDENTITY_MATRIX, 0, 0])),
    box(
      "mdia",
      box("mdhd", words([0, 0, 0, sampleRate, duration, 0x55c40000])),
      box("hdlr", words([0, 0]), utf8ToBytes("soun"), words([0, 0, 0, 0])),
      box("minf", box("smhd", words([0, 0])), inThisFile, samples),
    ),
  );
  const movie = words([0, 0, 0, sampleRate, duration, ONE, 0x1000000, 0, 0, ...IDENTITY_MATRIX]);
  return concatBytes(
    box("ftyp", utf8ToBytes("M4A \0\0\0\0M4A isom")),
    box("moov", box("mvhd", movie, words([0, 0, 0, 0, 0, 0, 2])), track),
    boxHeader("mdat", dataBytes),
  );
}

/**
 * Android's player cannot seek in ADTS, so players get an MP4 copy that lies beside the recording.
 * Returns the copy's path. The copy is never sent.
 */
export async function seekableCopy(files: FileStore, adtsPath: string): Promise<string> {
  const [path, unfinished] = [adtsPath.replace(/aac$/, "m4a"), adtsPath.replace(/aac$/, "part")];
  if (await files.size(path)) return path;

  const index = await indexAdts(files, adtsPath);
  const dataBytes = (await files.size(adtsPath)) ?? 0;
  const headerBytes = mp4Header(index, dataBytes, 0).length;
  if (index.sizes.length === 0) throw new Error(`${adtsPath} holds no sound`);

  await files.remove(unfinished);
  await files.append(unfinished, mp4Header(index, dataBytes, headerBytes));
  for (let at = 0; at < dataBytes; at += COPY_BYTES) {
    await files.append(unfinished, await files.read(adtsPath, at, COPY_BYTES));
  }
  await files.move(unfinished, path);
  return path;
}
