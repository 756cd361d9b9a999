import { audioRecord } from "./audio-record";
import { snapshot } from "./snapshot";

export const captureTypes = { snapshot, audio_record: audioRecord };
