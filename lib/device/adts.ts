import type { FileStore } from "./file-store.types";

// ADTS is AAC with a header on every frame and no index, so a file plays up to wherever it was cut.

export const ADTS_CONTENT_TYPE = "audio/aac";
export const SAMPLES_PER_FRAME = 1024;

const SAMPLE_RATES = [96, 88.2, 64, 48, 44.1, 32, 24, 22.05, 16, 12, 11.025, 8].map((kHz) =>
  Math.round(kHz * 1000),
);
const HEADER_BYTES = 7;
const CHECKSUM_BYTES = 2;
const READ_BYTES = 256 * 1024;

export interface AdtsIndex {
  readonly sampleRate: number;
  readonly channels: number;
  /** The two bytes that describe the stream to a decoder, known as AudioSpecificConfig. */
  readonly decoderConfig: number;
  /** Where the sound of each frame lies in the file, without its header. */
  readonly offsets: readonly number[];
  readonly sizes: readonly number[];
}

/** Lists the whole frames up to the end of the file, or up to the first damaged one. */
export async function indexAdts(files: FileStore, path: string): Promise<AdtsIndex> {
  const fileBytes = (await files.size(path)) ?? 0;
  const offsets: number[] = [];
  const sizes: number[] = [];
  let firstHeader = 0;
  let block = new DataView(new ArrayBuffer(0));
  let blockStart = 0;

  for (let at = 0; at + HEADER_BYTES <= fileBytes;) {
    if (at + HEADER_BYTES > blockStart + block.byteLength) {
      const bytes = await files.read(path, at, READ_BYTES);
      block = new DataView(bytes.buffer, bytes.byteOffset, bytes.length);
      blockStart = at;
    }
    const header = block.getUint32(at - blockStart);
    const frameBytes = (block.getUint32(at - blockStart + 3) >>> 13) & 0x1fff;
    const headerBytes = HEADER_BYTES + (header & 0x10000 ? 0 : CHECKSUM_BYTES);
    if (header >>> 20 !== 0xfff || frameBytes <= headerBytes || at + frameBytes > fileBytes) break;
    firstHeader ||= header;
    offsets.push(at + headerBytes);
    sizes.push(frameBytes - headerBytes);
    at += frameBytes;
  }

  const objectType = ((firstHeader >>> 14) & 0x3) + 1;
  const rateIndex = (firstHeader >>> 10) & 0xf;
  const channels = (firstHeader >>> 6) & 0x7;
  const decoderConfig = (objectType << 11) | (rateIndex << 7) | (channels << 3);
  return { sampleRate: SAMPLE_RATES[rateIndex] ?? 0, channels, decoderConfig, offsets, sizes };
}

export async function adtsLengthMs(files: FileStore, path: string): Promise<number> {
  const { sizes, sampleRate } = await indexAdts(files, path);
  return sampleRate && Math.round((sizes.length * SAMPLES_PER_FRAME * 1000) / sampleRate);
}
