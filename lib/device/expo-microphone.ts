import {
  AudioQuality,
  getRecordingPermissionsAsync,
  IOSOutputFormat,
  requestRecordingPermissionsAsync,
  type AudioRecorder,
  type RecordingOptions,
  type RecordingStatus,
} from "expo-audio";
import { Platform } from "react-native";

import { setAudioMode } from "./audio-mode";
import type { Permission } from "./camera.types";
import type { Microphone } from "./microphone.types";

const CONTENT_TYPE = Platform.OS === "web" ? "audio/webm" : "audio/mp4";

/** Mono AAC on both phones, about 0.42 MB a minute. */
export const SPEECH_PRESET: RecordingOptions = {
  extension: ".m4a",
  sampleRate: 44_100,
  numberOfChannels: 1,
  bitRate: 56_000,
  isMeteringEnabled: true,
  android: { outputFormat: "mpeg4", audioEncoder: "aac" },
  ios: { outputFormat: IOSOutputFormat.MPEG4AAC, audioQuality: AudioQuality.HIGH },
  // Without `bitsPerSecond`, of which a browser sets nine tenths aside for a picture.
  web: { mimeType: CONTENT_TYPE },
};

export const microphonePermission: Permission = {
  isGranted: async () => (await getRecordingPermissionsAsync()).granted,
  request: async () => (await requestRecordingPermissionsAsync()).granted,
};

/** `stop()` resolves even when the file is broken. Only this event says how a take ended. */
function nextEnding(recorder: AudioRecorder): Promise<RecordingStatus> {
  return new Promise((resolve) => {
    const subscription = recorder.addListener("recordingStatusUpdate", (status) => {
      if (!status.isFinished) return;
      subscription.remove();
      resolve(status);
    });
  });
}

export function expoMicrophone(recorder: AudioRecorder): Microphone {
  let reported: Promise<unknown> | undefined;
  let ending: RecordingStatus | undefined;

  return {
    async open() {
      await setAudioMode("recording");
      // Without options, iOS would write over the previous take.
      await recorder.prepareToRecordAsync(SPEECH_PRESET);
      try {
        recorder.record();
      } catch (error) {
        // Android refuses to prepare again until the failed recorder is stopped.
        await recorder.stop();
        throw error;
      }
      ending = undefined;
      reported = nextEnding(recorder).then((status) => (ending = status));
    },
    pause: () => recorder.pause(),
    resume: () => recorder.record(),
    read() {
      const { durationMillis, metering } = recorder.getStatus();
      // On iOS only this property asks the system. The status repeats what it was last told to do.
      const capturing = recorder.isRecording && !ending;
      return { capturing, elapsedMs: durationMillis, decibels: metering };
    },
    async close() {
      await recorder.stop();
      // Android always reports, a moment later. iOS may stay silent after an interruption.
      if (Platform.OS === "android") await reported;
      // iOS may refuse this during a call, which must not cost the take.
      setAudioMode("playback").catch(() => undefined);
      const uri = ending ? ending.url : recorder.uri;
      if (!uri) throw new Error(ending?.error ?? "The recorder gave no file");
      return { sourceUri: uri, contentType: CONTENT_TYPE };
    },
  };
}
