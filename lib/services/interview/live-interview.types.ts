export interface CapturedFile {
  /** Where the camera or the recorder left it. */
  readonly sourceUri: string;
  readonly kind: "photo" | "audio";
  readonly contentType: string;
  readonly waveform?: readonly number[];
}

/** A photo or a recording of an interview, ready to show or play. */
export interface OpenedMedia {
  readonly uri: string;
  readonly contentType: string;
  readonly waveform?: readonly number[];
}
