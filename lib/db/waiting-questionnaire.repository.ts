import { shortHash } from "@/utils/short-hash";

import type { AccountScope } from "./account-scope";
import { recordFile } from "./record";
import { QUESTIONNAIRE_RECORD, type Questionnaire } from "./version.repository";

interface Revision {
  readonly id: string;
  readonly revision: string;
}

/** Checked questionnaires whose files have not all arrived, so that they are not fetched again. */
export function createWaitingQuestionnaireRepository({ files, path }: AccountScope) {
  const folder = path("downloads/questionnaires");
  const nameOf = ({ id, revision }: Revision) => `${shortHash(`${id}/${revision}`)}.json`;
  const fileNamed = (name: string) => recordFile(QUESTIONNAIRE_RECORD, files, `${folder}/${name}`);

  return {
    read: async (project: Revision) => (await fileNamed(nameOf(project)).read()).record,
    save: (project: Revision, questionnaire: Questionnaire) =>
      fileNamed(nameOf(project)).write(questionnaire),

    async keepOnly(projects: readonly Revision[]) {
      const kept = new Set(projects.map(nameOf));
      const others = (await files.list(folder)).filter((name) => !kept.has(name));
      await Promise.all(others.map((name) => fileNamed(name).remove()));
    },

    remove: (project: Revision) => fileNamed(nameOf(project)).remove(),
  };
}
