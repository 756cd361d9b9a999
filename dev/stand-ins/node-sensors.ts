import { ADTS_CONTENT_TYPE, adtsLengthMs } from "@/lib/device/adts";
import type { FileStore } from "@/lib/device/file-store.types";
import type { Fix, Locator } from "@/lib/device/locator.types";
import type { Microphone, Recording } from "@/lib/device/microphone.types";

import { createStopwatch } from "./stopwatch";

/** One ADTS frame of silence, mono at 16 kHz. */
const SILENT_FRAME = Buffer.from("fff16040017ffc01182007", "hex");
const FRAME_MS = 64;
const CHUNK_MS = 8 * FRAME_MS;

export const silentAdts = (ms: number) =>
  Buffer.alloc(Math.floor(ms / FRAME_MS) * SILENT_FRAME.length, SILENT_FRAME);

function settablePermission() {
  const permission = {
    granted: true,
    isGranted: async () => permission.granted,
    request: async () => permission.granted,
  };
  return permission;
}

/** Writes silence in the phones' format as time passes. */
export function nodeMicrophone(files: FileStore) {
  let current: Recording | null = null;

  async function open(path: string): Promise<Recording> {
    if (current) throw new Error("The microphone is already open");
    const stopwatch = createStopwatch();
    let frames = 0;
    let written = Promise.resolve();

    function write() {
      const due = Math.floor(stopwatch.elapsedMs() / FRAME_MS) - frames;
      frames += due;
      const bytes = silentAdts(due * FRAME_MS);
      return (written = written.then(() => files.append(path, bytes)));
    }
    const timer = setInterval(write, CHUNK_MS);

    current = {
      pause: stopwatch.pause,
      resume: stopwatch.resume,
      read: () => ({
        capturing: stopwatch.isRunning(),
        elapsedMs: stopwatch.elapsedMs(),
        decibels: -20,
      }),
      close() {
        clearInterval(timer);
        stopwatch.pause();
        current = null;
        return write();
      },
    };
    return current;
  }

  const microphone = {
    permission: settablePermission(),
    contentType: ADTS_CONTENT_TYPE,
    open,
    recover: async () => undefined,
    lengthMs: (path) => adtsLengthMs(files, path),
  } satisfies Microphone;
  return { ...microphone, openRecording: () => current };
}

/** Reports only the fixes that a test gives it. */
export function nodeLocator() {
  const listeners = new Set<(fix: Fix) => void>();
  const locator = {
    permission: settablePermission(),
    isSwitchedOn: async () => true,
    async watch(listener) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
  } satisfies Locator;
  return {
    ...locator,
    isWatched: () => listeners.size > 0,
    report: (fix: Fix) => listeners.forEach((listener) => listener(fix)),
  };
}
