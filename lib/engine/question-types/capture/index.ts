import { audioRecord } from "./audio-record";
import { barcode } from "./barcode";
import { location } from "./location";
import { signature } from "./signature";
import { snapshot } from "./snapshot";

export const captureTypes = { snapshot, audio_record: audioRecord, location, signature, barcode };
