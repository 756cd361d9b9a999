import fc from "fast-check";
import { ALL_FORMATS, BufferSource, EncodedPacketSink, Input } from "mediabunny";
import { readFileSync } from "node:fs";
import path from "node:path";

import { nodeDevice } from "@/dev/stand-ins/node-device";
import { ROOT } from "@/dev/tools/environment";
import { adtsLengthMs } from "@/lib/device/adts";

import { joinPlayers } from "../join-players";
import { seekableCopy } from "../seekable-copy";

/** A tone from ffmpeg's encoder in the phones' format: 45 frames at 44.1 kHz. */
const TONE = readFileSync(path.join(ROOT, "dev/fixtures/tone.aac"));
const TONE_MS = 1045;

const { files, folder, dispose } = nodeDevice();
afterAll(dispose);

async function readByLibrary(bytes) {
  const input = new Input({
    source: new BufferSource(new Uint8Array(bytes)),
    formats: ALL_FORMATS,
  });
  const track = await input.getPrimaryAudioTrack();
  const frames = [];
  for await (const packet of new EncodedPacketSink(track).packets())
    frames.push(Buffer.from(packet.data));
  return {
    ...(await track.getDecoderConfig()),
    frames,
    ms: Math.round((await track.computeDuration()) * 1000),
  };
}

it("measures a recording that was cut at any byte, or followed by zeros", async () => {
  await fc.assert(
    fc.asyncProperty(fc.nat(TONE.length), fc.constantFrom(0, 4096), async (cut, zeros) => {
      await files.remove("cut.aac");
      await files.append("cut.aac", Buffer.concat([TONE.subarray(0, cut), Buffer.alloc(zeros)]));
      expect(
        Math.abs((await adtsLengthMs(files, "cut.aac")) - (TONE_MS * cut) / TONE.length),
      ).toBeLessThan(60);
    }),
    { seed: 21, numRuns: 40 },
  );
  expect(await adtsLengthMs(files, "missing.aac")).toBe(0);
});

it("makes an MP4 copy in which another reader finds every whole frame", async () => {
  await files.append("long.aac", Buffer.concat([...Array(150).fill(TONE), TONE.subarray(0, 20)]));

  const copy = await readByLibrary(
    readFileSync(path.join(folder, await seekableCopy(files, "long.aac"))),
  );

  expect(copy).toMatchObject({
    codec: "mp4a.40.2",
    sampleRate: 44_100,
    numberOfChannels: 1,
    ms: await adtsLengthMs(files, "long.aac"),
  });
  expect(copy.frames).toHaveLength(150 * 45);
  expect(copy.frames.every((frame) => TONE.readUInt16BE(TONE.indexOf(frame) - 7) === 0xfff1)).toBe(
    true,
  );
});

it("plays and seeks across the parts of a recording as if they were one", () => {
  const players = [3000, 5000].map((durationMs) => {
    const player = {
      at: 0,
      sounding: false,
      watch: (listener) => void (player.listener = listener),
      play: () => (player.sounding = true),
      pause: () => (player.sounding = false),
      seek: (ms) => (player.at = ms),
      positionMs: () => player.at,
    };
    return { player, durationMs };
  });
  const [first, second] = players.map(({ player }) => player);
  const joined = joinPlayers(players);
  const ended = jest.fn();
  joined.watch({ ended });
  const heard = () => [first.sounding, second.sounding, joined.positionMs()];

  joined.seek(4000);
  expect(heard()).toEqual([false, false, 4000]);
  joined.play();
  joined.seek(1000);
  expect(heard()).toEqual([true, false, 1000]);
  first.listener.ended();
  expect(heard()).toEqual([false, true, 3000]);
  expect(ended).not.toHaveBeenCalled();
  second.listener.ended();
  expect(ended).toHaveBeenCalledTimes(1);
});
