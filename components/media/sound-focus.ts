import { createSignal } from "@/utils/signal";

const players = new Set<() => void>();
const recording = createSignal(false);

function silence() {
  players.forEach((pause) => pause());
}

/** A device has one speaker and one microphone: one sound at a time, and none while recording. */
export const soundFocus = {
  recording: { get: recording.get, subscribe: recording.subscribe },
  /** Lists a player by its way to pause. Returns the way to take it off the list. */
  join(pause: () => void): () => void {
    players.add(pause);
    return () => players.delete(pause);
  },
  /** Call just before playing. False means that nothing may play now. */
  makeRoom(): boolean {
    silence();
    return !recording.get();
  },
  /** Returns the way to allow sound again. */
  beginRecording(): () => void {
    silence();
    recording.set(true);
    return () => recording.set(false);
  },
};
