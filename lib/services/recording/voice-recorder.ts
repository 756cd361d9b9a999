import type { CachedFile, Microphone } from "@/lib/device/microphone.types";
import { createSignal, type Signal } from "@/utils/signal";

import { soundFocus } from "./sound-focus";
import { levelFromDecibels, storedWaveform } from "./waveform";

const METER_INTERVAL_MS = 60;
/** Enough to fill the widest meter, so that a tick costs the same however long the take is. */
const METER_LEVELS = 160;
/** Stop takes the place of Record, so the second half of a double tap lands on it. */
export const SHORTEST_TAKE_MS = 400;

/** An interrupted take may be continued; the other two are the respondent's whole answer. */
type TakeEnding = "stopped" | "limit" | "interrupted";

export interface Take extends CachedFile {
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

interface TakePlan {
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
  const meter = createSignal(UNSTARTED);
  let take: { plan: TakePlan; levels: number[]; timer: ReturnType<typeof setInterval> } | undefined;
  let opening = Promise.resolve();
  let saving = Promise.resolve();

  /** A recorder that the system has ended reads zero, so time is never taken back. */
  function measure(levels: number[]) {
    const reading = microphone.read();
    if (reading.decibels !== undefined) levels.push(levelFromDecibels(reading.decibels));
    const elapsedMs = Math.max(meter.get().elapsedMs, Math.round(reading.elapsedMs));
    const heardAtMs = levels.at(-1) ? elapsedMs : meter.get().heardAtMs;
    meter.set({ elapsedMs, levels: levels.slice(-METER_LEVELS), heardAtMs });
    return reading.capturing;
  }

  function rest(fault?: RecorderFault) {
    soundFocus.leaveMicrophone();
    state.set({ phase: "idle", fault });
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
    meter.set(UNSTARTED);
    try {
      await soundFocus.takeMicrophone();
      if (!(await plan.hasRoom())) return rest("no-room");
      await microphone.open();
      take = { plan, levels: [], timer: setInterval(tick, METER_INTERVAL_MS) };
      state.set({ phase: "recording" });
    } catch {
      rest("unavailable");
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
      rest();
    } catch {
      rest("lost");
    }
  }

  async function stop(ending: TakeEnding) {
    if (state.get().phase === "starting") await opening;
    const justBegun = state.get().phase === "recording" && meter.get().elapsedMs < SHORTEST_TAKE_MS;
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
