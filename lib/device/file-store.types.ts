/**
 * The app's own files. Paths are relative and use "/", because the absolute
 * documents folder moves on an iOS update. Writing creates missing folders.
 */
export interface FileStore {
  /** Bytes in the file, or null when there is no such file. */
  size(path: string): Promise<number | null>;
  /** Up to `length` bytes from `offset`; fewer at the end of the file. */
  read(path: string, offset: number, length: number): Promise<Uint8Array<ArrayBuffer>>;
  /** Lower-case hex. A phone works it out natively, far faster than JavaScript could. */
  md5(path: string): Promise<string>;
  /** Creates the file when it is missing. */
  append(path: string, bytes: Uint8Array<ArrayBuffer>): Promise<void>;
  readText(path: string): Promise<string>;
  /** Not atomic: write under a new name and remove the old file afterwards. */
  writeText(path: string, text: string): Promise<void>;
  /** Moves in a file that the camera or the recorder left in the cache. */
  adopt(sourceUri: string, path: string): Promise<void>;
  /** Replaces an existing target, which is not atomic on iOS. */
  move(from: string, to: string): Promise<void>;
  /** Removes a file or a whole folder. A missing one is no error. */
  remove(path: string): Promise<void>;
  /** Names of the files and folders directly inside; none when the folder is missing. */
  list(folder: string): Promise<string[]>;
  folderSize(folder: string): Promise<number>;
  freeBytes(): Promise<number>;
  /** An address that images, players and fonts can load. Valid for this launch only. */
  uri(path: string): Promise<string>;
}
