export interface MicrophoneReading {
  /** False while paused, also when the system did it for a call. */
  readonly capturing: boolean;
  /** Recorded time, without pauses. */
  readonly elapsedMs: number;
  /** The input level in dBFS, missing while nothing is captured. */
  readonly decibels?: number;
}

/** A file that the camera or the microphone left in the cache. */
export interface CachedFile {
  readonly sourceUri: string;
  readonly contentType: string;
}

export interface Microphone {
  /** Takes the microphone and starts a new file. */
  open(): Promise<void>;
  pause(): void;
  resume(): void;
  read(): MicrophoneReading;
  /** Ends the file and frees the microphone. Rejects when the file is not whole. */
  close(): Promise<CachedFile>;
}
