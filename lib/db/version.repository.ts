import type { AccountScope } from "./account-scope";
import type { DownloadedVersion } from "./project.types";
import { recordFile, recordKind } from "./record";

type Files = DownloadedVersion["files"];
export type Questionnaire = Pick<DownloadedVersion, "contentHash" | "project" | "filmShapes">;

const FILES_RECORD = recordKind<Files>();
export const QUESTIONNAIRE_RECORD = recordKind<Questionnaire>();

export type VersionRepository = ReturnType<typeof createVersionRepository>;

/**
 * Downloaded versions are files: Android cannot read back a value above 2 MB, and an interview restored
 * after the loss of the whole store still needs its questionnaire.
 */
export function createVersionRepository({ files, path }: AccountScope) {
  const root = path("snapshots");
  const questionnaireOf = (id: string) =>
    recordFile(QUESTIONNAIRE_RECORD, files, `${root}/${id}/questionnaire.json`);
  const fileListOf = (id: string) => recordFile(FILES_RECORD, files, `${root}/${id}/files.json`);
  const readFiles = async (id: string) => (await fileListOf(id).read()).record;
  const readQuestionnaire = async (id: string) => (await questionnaireOf(id).read()).record;

  return {
    readFiles,
    ids: () => files.list(root),

    async remove(id: string) {
      if ((await fileListOf(id).isNewer()) || (await questionnaireOf(id).isNewer())) return;
      await files.remove(`${root}/${id}`);
    },

    async read(id: string): Promise<DownloadedVersion | null> {
      const [questionnaire, paths] = await Promise.all([readQuestionnaire(id), readFiles(id)]);
      return questionnaire && paths && { id, ...questionnaire, files: paths };
    },

    /** Writing is not atomic, so a part that an interview may depend on is never written again. */
    async save({ id, files: paths, ...questionnaire }: DownloadedVersion) {
      if (!(await readFiles(id))) await fileListOf(id).write(paths);
      if (!(await readQuestionnaire(id))) await questionnaireOf(id).write(questionnaire);
    },
  };
}
