import type { CachedFile, Microphone } from "@/lib/device/microphone.types";
import { createSignal, type Signal } from "@/utils/signal";

import { levelFromDecibels, storedWaveform } from "./waveform";

export const METER_INTERVAL_MS = 60;
/** Enough to fill the widest meter, so that a tick costs the same however long the take is. */
const METER_LEVELS = 160;
/** Stop takes the place of Record, so the second half of a double tap lands on it. */
const DOUBLE_TAP_MS = 400;

/** An interrupted take may be continued; the other two are the respondent's whole answer. */
export type TakeEnding = "stopped" | "limit" | "interrupted";

export interface Take extends CachedFile {
  readonly durationMs: number;
  readonly waveform: readonly number[];
  readonly ending: TakeEnding;
}

export type RecorderFault = "no-room" | "unavailable" | "lost";

export type RecorderState =
  | { readonly phase: "idle"; readonly fault?: RecorderFault }
  | { readonly phase: "starting" | "recording" | "paused" | "saving" };

export interface Meter {
  readonly elapsedMs: number;
  /** The latest input levels from 0 to 1, oldest first. */
  readonly levels: readonly number[];
}

export interface TakePlan {
  readonly limitMs: number;
  hasRoom(): Promise<boolean>;
  /** Stores the take, and rejects when its file is of no use. */
  keep(take: Take): Promise<void>;
}

export interface VoiceRecorder {
  readonly state: Signal<RecorderState>;
  /** Apart from the state, so that only the meter is redrawn many times a second. */
  readonly meter: Signal<Meter>;
  start(plan: TakePlan): Promise<void>;
  pause(): void;
  resume(): void;
  /** Resolves once the microphone is free and the take is stored. Safe in any phase. */
  stop(ending: TakeEnding): Promise<void>;
}

export function createVoiceRecorder(microphone: Microphone): VoiceRecorder {
  const state = createSignal<RecorderState>({ phase: "idle" });
  const meter = createSignal<Meter>({ elapsedMs: 0, levels: [] });
  let take: { plan: TakePlan; levels: number[]; timer: ReturnType<typeof setInterval> } | undefined;
  let opening = Promise.resolve();
  let saving = Promise.resolve();

  /** A recorder that the system has ended reads zero, so time is never taken back. */
  function measure(levels: number[]) {
    const { capturing, elapsedMs, decibels } = microphone.read();
    if (decibels !== undefined) levels.push(levelFromDecibels(decibels));
    meter.set({
      elapsedMs: Math.max(meter.get().elapsedMs, Math.round(elapsedMs)),
      levels: levels.slice(-METER_LEVELS),
    });
    return capturing;
  }

  function tick() {
    if (!take) return;
    if (state.get().phase === "paused") {
      // iOS restarts every paused recorder when a call ends.
      if (microphone.read().capturing) microphone.pause();
    } else if (!measure(take.levels)) void stop("interrupted");
    else if (meter.get().elapsedMs >= take.plan.limitMs) void stop("limit");
  }

  async function open(plan: TakePlan) {
    state.set({ phase: "starting" });
    meter.set({ elapsedMs: 0, levels: [] });
    try {
      if (!(await plan.hasRoom())) return state.set({ phase: "idle", fault: "no-room" });
      await microphone.open();
      take = { plan, levels: [], timer: setInterval(tick, METER_INTERVAL_MS) };
      state.set({ phase: "recording" });
    } catch {
      state.set({ phase: "idle", fault: "unavailable" });
    }
  }

  async function save({ plan, levels, timer }: NonNullable<typeof take>, ending: TakeEnding) {
    take = undefined;
    clearInterval(timer);
    state.set({ phase: "saving" });
    try {
      measure(levels);
      const durationMs = Math.min(meter.get().elapsedMs, plan.limitMs);
      const file = await microphone.close();
      await plan.keep({ ...file, durationMs, waveform: storedWaveform(levels), ending });
      state.set({ phase: "idle" });
    } catch {
      state.set({ phase: "idle", fault: "lost" });
    }
  }

  async function stop(ending: TakeEnding) {
    if (state.get().phase === "starting") await opening;
    const justBegun = state.get().phase === "recording" && meter.get().elapsedMs < DOUBLE_TAP_MS;
    if (ending === "stopped" && justBegun) return;
    if (take) saving = save(take, ending);
    await saving;
  }

  function switchTo(phase: "paused" | "recording", change: () => void) {
    if (!take || state.get().phase === phase) return;
    try {
      change();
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
    pause: () => switchTo("paused", () => microphone.pause()),
    resume: () => switchTo("recording", () => microphone.resume()),
  };
}
