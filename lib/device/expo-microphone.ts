import {
  AudioModule,
  AudioQuality,
  getRecordingPermissionsAsync,
  IOSOutputFormat,
  requestRecordingPermissionsAsync,
  type AudioRecorder,
  type RecordingOptions,
} from "expo-audio";
import { File, Paths } from "expo-file-system";
import { Platform } from "react-native";

import { ADTS_CONTENT_TYPE, adtsLengthMs } from "./adts";
import { setAudioMode } from "./audio-mode";
import type { FileStore } from "./file-store.types";
import type { Microphone, Recording, RecordingQuality } from "./microphone.types";
import { expoPermission } from "./permission";

/**
 * expo-audio chooses its own file in the documents folder. This note names that file and the path
 * that it belongs at, so that it also gets there after a kill.
 */
const OPEN_RECORDING_NOTE = "open-recording";

const optionsFor = (quality: RecordingQuality): RecordingOptions => ({
  ...quality,
  // iOS takes the container from the extension, and writes ADTS for this one.
  extension: ".aac",
  directory: "document",
  numberOfChannels: 1,
  isMeteringEnabled: true,
  android: { outputFormat: "aac_adts", audioEncoder: "aac" },
  ios: { outputFormat: IOSOutputFormat.MPEG4AAC, audioQuality: AudioQuality.HIGH },
  web: {},
});

/** `useAudioRecorder` would release the recorder when its view goes, in the middle of a take. */
function createRecorder(options: RecordingOptions): AudioRecorder {
  const ofPlatform = Platform.OS === "ios" ? options.ios : options.android;
  return new AudioModule.AudioRecorder({ ...options, ...ofPlatform });
}

function recordingOf(recorder: AudioRecorder, finish: () => Promise<void>): Recording {
  // Android goes on claiming to record after an error. Only this event says that it has ended.
  let ended = false;
  const subscription = recorder.addListener("recordingStatusUpdate", (status) => {
    ended ||= status.isFinished;
  });
  return {
    pause: () => recorder.pause(),
    resume: () => recorder.record(),
    read() {
      const { durationMillis, metering } = recorder.getStatus();
      // On iOS only this property reflects the system's state. The status just repeats the last
      // command.
      const capturing = recorder.isRecording && !ended;
      return { capturing, elapsedMs: durationMillis, decibels: metering };
    },
    async close() {
      subscription.remove();
      await recorder.stop().finally(finish);
    },
  };
}

export function expoMicrophone(files: FileStore): Microphone {
  let recovered: Promise<void> | undefined;

  async function moveNotedFile() {
    if ((await files.size(OPEN_RECORDING_NOTE)) === null) return;
    const [name = "", path] = (await files.readText(OPEN_RECORDING_NOTE)).split("\n");
    const recorded = path && new File(Paths.document, name);
    if (recorded && recorded.exists) await files.adopt(recorded.uri, path);
    await files.remove(OPEN_RECORDING_NOTE);
  }

  const recover = () => (recovered ??= moveNotedFile().catch(() => undefined));

  async function open(path: string, quality: RecordingQuality): Promise<Recording> {
    await recover();
    const options = optionsFor(quality);
    const recorder = createRecorder(options);

    async function finish() {
      recorder.release();
      // iOS may refuse this during a call, which must not cost the recording.
      await setAudioMode("playback").catch(() => undefined);
      await moveNotedFile();
    }

    try {
      await setAudioMode("recording");
      await recorder.prepareToRecordAsync(options);
      // The name is relative, because the documents folder moves when iOS updates the app.
      const name = recorder.uri?.split("/").slice(-2).join("/");
      await files.writeText(OPEN_RECORDING_NOTE, `${name}\n${path}`);
      recorder.record();
    } catch (error) {
      await finish();
      throw error;
    }
    return recordingOf(recorder, finish);
  }

  return {
    permission: expoPermission(getRecordingPermissionsAsync, requestRecordingPermissionsAsync),
    contentType: ADTS_CONTENT_TYPE,
    open,
    recover,
    lengthMs: (path) => recover().then(() => adtsLengthMs(files, path)),
  };
}
