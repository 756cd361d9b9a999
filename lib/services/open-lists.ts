import type { ListRepository } from "@/lib/db/list.repository";
import type { DownloadedVersion } from "@/lib/db/project.types";
import { own } from "@/lib/engine";
import { fileListsOf, type ListRows } from "@/lib/engine/lists/file-lists";
import { itemsOfRows } from "@/lib/engine/lists/stored-rows";
import type { FileList, PublishedList } from "@/lib/engine/schema/file-list.schema";

/** Rows that an interview needs are not on the device. Update projects brings them. */
export class MissingRowsError extends Error {}

/** Returns a function that gives the version with the rows that one assignment's interview sees. */
export function createListOpener(lists: ListRepository, version: DownloadedVersion) {
  const { project } = version;
  const fileLists = fileListsOf(project);
  const differs = fileLists.some(([, list]) => list.assignmentColumn);
  let last: { version: DownloadedVersion; assignmentId?: string } | undefined;
  if (fileLists.length === 0) last = { version };

  async function readRows(name: string, list: FileList, assignmentId?: string): Promise<ListRows> {
    let stored: PublishedList | null | undefined = own(project.listFiles, name);
    if (stored && list.assignmentColumn)
      stored = assignmentId === undefined ? null : (await lists.parts(stored)).get(assignmentId);
    if (stored === null) return { items: [] };
    const rows = stored && (await lists.read(stored).catch(() => undefined));
    if (!rows) throw new MissingRowsError(`The list ${name} cannot be read`);
    return { items: itemsOfRows(rows, list) };
  }

  return async (assignmentId?: string): Promise<DownloadedVersion> => {
    if (last && (!differs || last.assignmentId === assignmentId)) return last.version;
    const listRows = new Map<string, ListRows>();
    for (const [name, list] of fileLists) {
      const shared = list.assignmentColumn ? undefined : last?.version.project.listRows?.get(name);
      listRows.set(name, shared ?? (await readRows(name, list, assignmentId)));
    }
    const opened = { ...version, project: { ...project, listRows } };
    last = { version: opened, assignmentId };
    return opened;
  };
}
