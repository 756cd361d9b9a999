import type { AccountScope } from "./account-scope";
import type { DownloadedVersion } from "./project.types";
import { decodeRecord, encodeRecord } from "./record";

type Files = DownloadedVersion["files"];
type Questionnaire = Pick<DownloadedVersion, "contentHash" | "project">;

export type VersionRepository = ReturnType<typeof createVersionRepository>;

/**
 * Downloaded versions are files: Android cannot read back a value above 2 MB, and an interview restored
 * after the loss of the whole store still needs its questionnaire.
 */
export function createVersionRepository({ files, path }: AccountScope) {
  const root = path("snapshots");
  const questionnairePath = (id: string) => `${root}/${id}/questionnaire.json`;
  const fileListPath = (id: string) => `${root}/${id}/files.json`;

  const read = <T>(file: string) => files.readText(file).then(decodeRecord<T>, () => null);
  const readFiles = (id: string) => read<Files>(fileListPath(id));

  /** Writing is not atomic, so a part that an interview may depend on is never written again. */
  async function writeOnce(file: string, record: object) {
    if ((await read(file)) === null) await files.writeText(file, encodeRecord(record));
  }

  return {
    readFiles,
    ids: () => files.list(root),
    remove: (id: string) => files.remove(`${root}/${id}`),

    async read(id: string): Promise<DownloadedVersion | null> {
      const [questionnaire, paths] = await Promise.all([
        read<Questionnaire>(questionnairePath(id)),
        readFiles(id),
      ]);
      return questionnaire && paths && { id, ...questionnaire, files: paths };
    },

    async save({ id, files: paths, ...questionnaire }: DownloadedVersion) {
      await writeOnce(fileListPath(id), paths);
      await writeOnce(questionnairePath(id), questionnaire);
    },
  };
}
