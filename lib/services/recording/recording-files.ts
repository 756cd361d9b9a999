import type { InterviewRepository } from "@/lib/db/interview.repository";
import type { Capture } from "@/lib/db/interview.types";
import type { DeviceCore } from "@/lib/device/device.types";
import type { RecordingQuality } from "@/lib/device/microphone.types";

const LEVEL_STEPS = 255;

export type RecordingFiles = ReturnType<typeof createRecordingFiles>;

/** The recordings in one interview's folder, by media id. One belongs to it once a save lists it. */
export function createRecordingFiles(
  { microphone, files, randomId }: Pick<DeviceCore, "microphone" | "files" | "randomId">,
  { mediaFolder }: Pick<InterviewRepository, "mediaFolder">,
  interviewId: string,
) {
  const { contentType } = microphone;
  const pathOf = (id: string) => mediaFolder.pathOf(id, { interviewId, contentType });
  const levelsPathOf = (id: string) => pathOf(id).replace(/\w+$/, "levels");

  return {
    newId: randomId,
    hasRoom: async (bytes: number) => (await files.freeBytes()) >= bytes,
    open: (id: string, quality: RecordingQuality) => microphone.open(pathOf(id), quality),
    lengthMs: (id: string) => microphone.lengthMs(pathOf(id)),
    /** Rejects if the file is missing or empty. */
    describe: (id: string, facts: Pick<Capture, "questionId" | "round" | "waveform">) =>
      mediaFolder.describe(id, { ...facts, interviewId, contentType }),
    /** A file that cannot be removed now goes when the interview ends. */
    remove: (id: string) =>
      mediaFolder.removeWhere(interviewId, (found) => found === id).catch(() => undefined),

    /** Input levels from 0 to 1 are stored beside a take, so that it has a waveform after a kill. */
    appendLevels: (id: string, levels: readonly number[]) =>
      files
        .append(
          levelsPathOf(id),
          Uint8Array.from(levels, (level) => level * LEVEL_STEPS),
        )
        .catch(() => undefined),
    async readLevels(id: string): Promise<number[]> {
      const size = await files.size(levelsPathOf(id));
      const bytes = size ? await files.read(levelsPathOf(id), 0, size) : [];
      return Array.from(bytes, (byte) => byte / LEVEL_STEPS);
    },
  };
}
