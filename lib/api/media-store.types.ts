export interface UploadOptions {
  readonly signal?: AbortSignal;
  /** Called with the bytes that the store has confirmed so far. */
  readonly onProgress?: (storedBytes: number) => void;
}

/** Where photos and recordings go. Both calls throw only `Failure`. */
export interface MediaStore {
  /** Resolves once the whole file is stored. Safe to repeat. */
  upload(
    interviewId: string,
    mediaId: string,
    localPath: string,
    options?: UploadOptions,
  ): Promise<{ remoteUrl: string }>;
  /** False for a file that arrived only in part. */
  exists(mediaId: string): Promise<boolean>;
}
