import type { Permission } from "./permission";

export interface MicrophoneReading {
  /** False while paused, also when the system did it for a call. */
  readonly capturing: boolean;
  /** Recorded time, without pauses. */
  readonly elapsedMs: number;
  /** The input level in dBFS, missing while nothing is captured. */
  readonly decibels?: number;
}

export interface RecordingQuality {
  readonly sampleRate: number;
  readonly bitRate: number;
}

export interface Recording {
  pause(): void;
  resume(): void;
  read(): MicrophoneReading;
  /** Ends the file and frees the microphone. After a rejection, a part of the file may still play. */
  close(): Promise<void>;
}

/** Paths are those of the `FileStore`. */
export interface Microphone {
  readonly permission: Permission;
  /** The format that it records. A file in this format plays even when it was cut short. */
  readonly contentType: string;
  /** Starts to record into this file. Only one recording may be open at a time. */
  open(path: string, quality: RecordingQuality): Promise<Recording>;
  /** Puts the recording that a kill cut short at its path. Call it before any folder is deleted. */
  recover(): Promise<void>;
  /** The length of the sound in a closed or cut file. It is 0 when there is none. */
  lengthMs(path: string): Promise<number>;
}
