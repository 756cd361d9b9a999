import { LIMITS, type Project } from "@/lib/engine";
import { fileListsOf, type ListRows } from "@/lib/engine/lists/file-lists";
import { openQuestionnaire } from "@/lib/engine/questionnaire/questionnaire";
import { openPack } from "@/server/list-packs";

import { HostError } from "../host-error";
import { packList } from "./pack-list";
import { locationOf, readList } from "./read-list";

/** A questionnaire's lists from files, by their names. */
export interface LocalLists {
  readonly packs: ReadonlyMap<string, Uint8Array>;
  /** Read back from the packs, so that every command sees what devices will get. */
  readonly listRows: ReadonlyMap<string, ListRows> | undefined;
}

function isShown(project: Project, name: string): boolean {
  const { questions, candidates } = openQuestionnaire(project);
  return [
    ...[...questions.values()].flatMap(({ question }) => [
      question.optionsFrom,
      question.columnsFrom,
    ]),
    ...(project.blocks ?? []).map(({ loop }) => loop?.over),
  ].some((selection) => selection && candidates.rules(selection).list === name);
}

/** Throws with the problems of all the files. */
export async function readLocalLists(project: Project, folder: string): Promise<LocalLists> {
  const packs = new Map<string, Uint8Array>();
  const listRows = new Map<string, ListRows>();
  const problems: string[] = [];
  for (const [name, list] of fileListsOf(project)) {
    const refuse = (cause: string) => problems.push(`${locationOf(list, folder)}: ${cause}`);
    try {
      const read = await readList(list, folder);
      const pack = packList(read);
      if (!read.rows.labels && isShown(project, name))
        refuse(`has no column "label"; name the column with the labels in lists.${name}.label`);
      if (pack.length > LIMITS.stimulusBytes)
        refuse("is too large: the limit is 100 MB compressed");
      packs.set(name, pack);
      listRows.set(name, openPack(pack, list));
    } catch (error) {
      if (!(error instanceof HostError)) throw error;
      problems.push(error.message);
    }
  }
  if (problems.length > 0) throw new HostError(problems.join("\n"));
  return { packs, listRows: listRows.size > 0 ? listRows : undefined };
}
