import type { FileStore } from "@/lib/device/file-store.types";
import type { Microphone, Recording, RecordingQuality } from "@/lib/device/microphone.types";

import { browserPermission } from "./browser-permission";
import { createStopwatch } from "./stopwatch";

const CONTENT_TYPE = "audio/webm";
const CHUNK_MS = 500;
const LOWEST_SAMPLE_RATE = 8000;
const SILENCE_DB = -160;

function createLevelMeter(stream: MediaStream) {
  const context = new AudioContext();
  const analyser = context.createAnalyser();
  context.createMediaStreamSource(stream).connect(analyser);
  const samples = new Float32Array(analyser.fftSize);
  return {
    close: () => context.close(),
    decibels() {
      analyser.getFloatTimeDomainData(samples);
      return Math.max(SILENCE_DB, 20 * Math.log10(Math.max(...samples.map(Math.abs))));
    },
  };
}

/** Appends WebM to the file in timed chunks. expo-audio's web recorder gives nothing until it stops. */
export function browserMicrophone(files: FileStore): Microphone {
  /** Decoding is slow, so only a file that was cut short is measured that way. */
  const closedLengths = new Map<string, number>();

  async function open(path: string, { bitRate }: RecordingQuality): Promise<Recording> {
    const stream = await navigator.mediaDevices.getUserMedia({ audio: true });
    const recorder = new MediaRecorder(stream, {
      mimeType: CONTENT_TYPE,
      audioBitsPerSecond: bitRate,
    });
    const meter = createLevelMeter(stream);
    const stopped = new Promise((resolve) => recorder.addEventListener("stop", resolve));
    let written = Promise.resolve();
    recorder.addEventListener("dataavailable", ({ data }) => {
      written = written.then(async () =>
        files.append(path, new Uint8Array(await data.arrayBuffer())),
      );
    });
    recorder.start(CHUNK_MS);
    const stopwatch = createStopwatch();

    return {
      pause() {
        recorder.pause();
        stopwatch.pause();
      },
      resume() {
        recorder.resume();
        stopwatch.resume();
      },
      read() {
        const capturing = recorder.state === "recording";
        const decibels = capturing ? meter.decibels() : undefined;
        return { capturing, elapsedMs: stopwatch.elapsedMs(), decibels };
      },
      async close() {
        recorder.stop();
        stopwatch.pause();
        await stopped;
        stream.getTracks().forEach((track) => track.stop());
        void meter.close();
        await written;
        closedLengths.set(path, Math.round(stopwatch.elapsedMs()));
      },
    };
  }

  async function lengthMs(path: string): Promise<number> {
    const bytes = await files.read(path, 0, (await files.size(path)) ?? 0);
    const sound = await new OfflineAudioContext(1, 1, LOWEST_SAMPLE_RATE).decodeAudioData(
      bytes.buffer,
    );
    return Math.round(sound.duration * 1000);
  }

  return {
    permission: browserPermission("microphone"),
    contentType: CONTENT_TYPE,
    open,
    recover: async () => undefined,
    lengthMs: async (path) => closedLengths.get(path) ?? lengthMs(path).catch(() => 0),
  };
}
