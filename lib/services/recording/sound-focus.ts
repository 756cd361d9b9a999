import { createSignal, mapSignal, type Signal } from "@/utils/signal";

/** Just after a video stops, iOS goes back to playback only, which would end a new recording. */
export const HANDOVER_MS = 300;

export type SoundUse = "spoken_answer" | "playback";

const use = createSignal<SoundUse | null>(null);
let answerRecording = false;
let pausePlayer: (() => void) | null = null;
let stopBackgroundRecording: (() => Promise<void>) | null = null;

function publishUse() {
  const playback = pausePlayer && "playback";
  use.set(answerRecording ? "spoken_answer" : playback);
}

/**
 * A device has one speaker and one microphone: one sound at a time, and none while an answer is
 * recorded. A background recording, which is the audit, gives way to both.
 */
export const soundFocus = {
  /** What a question is using the sound for. A background recording does not count. */
  use: use as Signal<SoundUse | null>,
  recording: mapSignal(use, (now) => now === "spoken_answer"),

  /** A player is identified by its pause function. False means that nothing may play now. */
  takeSpeaker(pause: () => void): boolean {
    if (answerRecording) return false;
    if (pausePlayer !== pause) pausePlayer?.();
    pausePlayer = pause;
    publishUse();
    return true;
  },
  hasSpeaker: (pause: () => void) => pausePlayer === pause,
  leaveSpeaker(pause: () => void) {
    if (pausePlayer !== pause) return;
    pausePlayer = null;
    publishUse();
  },

  /** Resolves once the microphone can be opened. */
  async takeMicrophone(): Promise<void> {
    answerRecording = true;
    publishUse();
    if (pausePlayer) {
      pausePlayer();
      await new Promise((resolve) => setTimeout(resolve, HANDOVER_MS));
    }
    await stopBackgroundRecording?.();
  },
  leaveMicrophone() {
    answerRecording = false;
    publishUse();
  },

  /** Call it before the microphone opens, and with null once it is closed again. */
  setBackgroundRecording(stop: (() => Promise<void>) | null) {
    stopBackgroundRecording = stop;
  },
  isMicrophoneOpen: () => answerRecording || stopBackgroundRecording !== null,
  /** Runs `play` at once, or as soon as the background recording has closed the microphone. */
  whenMicrophoneClosed(play: () => void) {
    if (stopBackgroundRecording) void stopBackgroundRecording().then(play);
    else play();
  },
};
