import { createSignal } from "@/utils/signal";

/** Just after a video stops, iOS goes back to playback only, which would end a new recording. */
const HANDOVER_MS = 300;

const recording = createSignal(false);
let pauseHolder: (() => void) | null = null;

/** A device has one speaker and one microphone: one sound at a time, and none while recording. */
export const soundFocus = {
  recording: { get: recording.get, subscribe: recording.subscribe },
  /** A player is known by its way to pause. False means that nothing may play now. */
  takeSpeaker(pause: () => void): boolean {
    if (recording.get()) return false;
    if (pauseHolder !== pause) pauseHolder?.();
    pauseHolder = pause;
    return true;
  },
  hasSpeaker: (pause: () => void) => pauseHolder === pause,
  leaveSpeaker(pause: () => void) {
    if (pauseHolder === pause) pauseHolder = null;
  },
  /** Resolves once the microphone can be opened. */
  async takeMicrophone(): Promise<void> {
    recording.set(true);
    if (!pauseHolder) return;
    pauseHolder();
    await new Promise((resolve) => setTimeout(resolve, HANDOVER_MS));
  },
  leaveMicrophone: () => recording.set(false),
};
