import type { Recording } from "@/lib/device/microphone.types";
import { createSignal, type Signal } from "@/utils/signal";

import { soundFocus } from "./sound-focus";
import type { TakeEnding } from "./take-note";
import { levelFromDecibels, storedWaveform } from "./waveform";

const METER_INTERVAL_MS = 60;
/** Enough to fill the widest meter, so that a tick costs the same however long the take is. */
const METER_LEVELS = 160;
/** Levels are stored about once a second. */
const LEVELS_PER_NOTE = 16;
/** Stop appears where Record was, so the second half of a double tap would hit it. */
export const SHORTEST_TAKE_MS = 400;

/** A file may differ this much from the time shown, which then counts toward `minSec`. */
const ENCODER_DELAY_MS = 300;

export class NoRoomError extends Error {}

export interface Take {
  readonly durationMs: number;
  readonly waveform: readonly number[];
  readonly ending: TakeEnding;
}

type RecorderFault = "no-room" | "unavailable" | "lost";

export type RecorderState =
  | { readonly phase: "idle"; readonly fault?: RecorderFault }
  | { readonly phase: "starting" | "recording" | "paused" | "saving" };

export interface Meter {
  readonly elapsedMs: number;
  /** The latest input levels from 0 to 1, oldest first. */
  readonly levels: readonly number[];
  /** The recorded time at which anything was last heard. */
  readonly heardAtMs: number;
}

const UNSTARTED: Meter = { elapsedMs: 0, levels: [], heardAtMs: 0 };

export interface TakePlan {
  readonly limitMs: number;
  /** Rejects with `NoRoomError` on a full device. */
  open(): Promise<Recording>;
  /** Gets each input level once, while the take runs. */
  noteLevels(levels: readonly number[]): Promise<void>;
  /** Measures the closed file. */
  lengthMs(): Promise<number>;
  /** Stores the take. Null means that it was cancelled. */
  keep(take: Take | null): Promise<void>;
}

interface OpenTake {
  readonly plan: TakePlan;
  readonly recording: Recording;
  readonly levels: number[];
  readonly timer: ReturnType<typeof setInterval>;
}

export interface VoiceRecorder {
  readonly state: Signal<RecorderState>;
  /** Kept apart from the state, so that only the meter is redrawn many times a second. */
  readonly meter: Signal<Meter>;
  start(plan: TakePlan): Promise<void>;
  pause(): void;
  resume(): void;
  /** Resolves once the microphone is free and the take is stored. It can be called in any phase. */
  stop(ending: TakeEnding | "cancelled"): Promise<void>;
}

export function createVoiceRecorder(): VoiceRecorder {
  const state = createSignal<RecorderState>({ phase: "idle" });
  const meter = createSignal(UNSTARTED);
  let take: OpenTake | undefined;
  let opening = Promise.resolve();
  let saving = Promise.resolve();

  /** A recorder that the system has ended reads zero, so the time shown never goes back. */
  function measure({ plan, recording, levels }: OpenTake) {
    const reading = recording.read();
    if (reading.decibels !== undefined) {
      levels.push(levelFromDecibels(reading.decibels));
      if (levels.length % LEVELS_PER_NOTE === 0)
        void plan.noteLevels(levels.slice(-LEVELS_PER_NOTE));
    }
    const elapsedMs = Math.max(meter.get().elapsedMs, Math.round(reading.elapsedMs));
    const heardAtMs = levels.at(-1) ? elapsedMs : meter.get().heardAtMs;
    meter.set({ elapsedMs, levels: levels.slice(-METER_LEVELS), heardAtMs });
    return reading.capturing;
  }

  function becomeIdle(fault?: RecorderFault) {
    soundFocus.leaveMicrophone();
    state.set({ phase: "idle", fault });
  }

  function tick() {
    if (!take) return;
    if (state.get().phase === "paused") {
      // iOS restarts every paused recorder when a call ends.
      if (take.recording.read().capturing) take.recording.pause();
    } else if (!measure(take)) void stop("interrupted");
    else if (meter.get().elapsedMs >= take.plan.limitMs) void stop("limit");
  }

  async function open(plan: TakePlan) {
    state.set({ phase: "starting" });
    meter.set(UNSTARTED);
    try {
      await soundFocus.takeMicrophone();
      const recording = await plan.open();
      take = { plan, recording, levels: [], timer: setInterval(tick, METER_INTERVAL_MS) };
      state.set({ phase: "recording" });
    } catch (error) {
      becomeIdle(error instanceof NoRoomError ? "no-room" : "unavailable");
    }
  }

  /** Closes the take and returns its length. */
  async function close(closing: OpenTake): Promise<number> {
    measure(closing);
    // The file may play even if the recorder fails to stop, and it may be short even if it stops.
    await closing.recording.close().catch(() => undefined);
    const fileMs = await closing.plan.lengthMs();
    const shownMs = meter.get().elapsedMs;
    return Math.abs(shownMs - fileMs) < ENCODER_DELAY_MS ? shownMs : fileMs;
  }

  async function save(closing: OpenTake, ending: TakeEnding | "cancelled") {
    take = undefined;
    clearInterval(closing.timer);
    state.set({ phase: "saving" });
    try {
      const durationMs = await close(closing);
      const waveform = storedWaveform(closing.levels);
      await closing.plan.keep(ending === "cancelled" ? null : { durationMs, waveform, ending });
      becomeIdle();
    } catch {
      becomeIdle("lost");
    }
  }

  async function stop(ending: TakeEnding | "cancelled") {
    if (state.get().phase === "starting") await opening;
    const justBegun = state.get().phase === "recording" && meter.get().elapsedMs < SHORTEST_TAKE_MS;
    if (ending === "stopped" && justBegun) return;
    if (take) saving = save(take, ending);
    await saving;
  }

  function switchTo(phase: "paused" | "recording") {
    if (!take || state.get().phase === phase) return;
    try {
      if (phase === "paused") take.recording.pause();
      else take.recording.resume();
      state.set({ phase });
    } catch {
      void stop("interrupted");
    }
  }

  return {
    state,
    meter,
    stop,
    start(plan) {
      if (state.get().phase === "idle") opening = open(plan);
      return opening;
    },
    pause: () => switchTo("paused"),
    resume: () => switchTo("recording"),
  };
}
