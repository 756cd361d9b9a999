import type { DownloadProgress, FileProgress } from "./update.types";

const sum = (numbers: readonly number[]) => numbers.reduce((total, next) => total + next, 0);

export type DownloadMeter = ReturnType<typeof createDownloadMeter>;

/** Counts one project's downloads. Noting bytes is cheap, since it happens for every packet. */
export function createDownloadMeter(expected: readonly FileProgress[], onChange: () => void) {
  const received = new Map(expected.map((file) => [file.ref, file.receivedBytes]));
  const active = new Set<string>();
  let filesDone = 0;

  return {
    advance(ref: string, receivedBytes = received.get(ref) ?? 0) {
      active.add(ref);
      received.set(ref, receivedBytes);
      onChange();
    },

    end(ref: string, arrived: boolean) {
      active.delete(ref);
      if (arrived) filesDone += 1;
      onChange();
    },

    read(): DownloadProgress {
      const files = expected.map((file) => ({
        ...file,
        receivedBytes: received.get(file.ref) ?? 0,
      }));
      return {
        filesDone,
        filesTotal: files.length,
        bytesDone: sum(files.map((file) => file.receivedBytes)),
        bytesTotal: sum(files.map((file) => Math.max(file.sizeBytes ?? 0, file.receivedBytes))),
        active: files.filter((file) => active.has(file.ref)),
      };
    },
  };
}
