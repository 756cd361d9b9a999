import { setAudioModeAsync } from "expo-audio";

/** Always passes the whole mode: iOS resets what is left out, and then obeys the silent switch. */
export function setAudioMode(use: "playback" | "recording"): Promise<void> {
  return setAudioModeAsync({
    allowsRecording: use === "recording",
    playsInSilentMode: true,
    interruptionMode: "doNotMix",
    shouldPlayInBackground: false,
    shouldRouteThroughEarpiece: false,
    allowsBackgroundRecording: false,
  });
}
