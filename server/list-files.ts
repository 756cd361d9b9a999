import type { Firestore } from "firebase-admin/firestore";
import { buffer } from "node:stream/consumers";

import { own, type Project } from "@/lib/engine";
import { fileListsOf, type ListRows } from "@/lib/engine/lists/file-lists";
import type { FileList } from "@/lib/engine/schema/file-list.schema";
import { paths } from "@/lib/protocol/paths";

import { createChunkStore } from "./chunk-store";
import { openPack } from "./list-packs";

export const listPath = (projectId: string, { assignmentColumn }: FileList, sha256: string) =>
  (assignmentColumn ? paths.assignedList : paths.sharedList)(projectId, sha256);

/**
 * Returns a function that loads the lists of any version of a project. Versions share the rows of a
 * list that has not changed. A list that was never published has no rows, and no device has run it.
 */
export function createListLoader(db: Firestore, projectId: string) {
  const store = createChunkStore(db);
  const loaded = new Map<string, Promise<ListRows>>();

  async function read(path: string, list: FileList): Promise<ListRows> {
    const file = await store.stat(path);
    return file?.complete ? openPack(await buffer(store.read(path, file)), list) : { items: [] };
  }

  return async (project: Project): Promise<Project> => {
    const listRows = new Map<string, ListRows>();
    for (const [name, list] of fileListsOf(project)) {
      const path = listPath(projectId, list, own(project.listFiles, name)?.sha256 ?? "unpublished");
      const rows = loaded.get(path) ?? read(path, list);
      loaded.set(path, rows);
      listRows.set(name, await rows);
    }
    return listRows.size > 0 ? { ...project, listRows } : project;
  };
}

export const withListRows = (db: Firestore, projectId: string, project: Project) =>
  createListLoader(db, projectId)(project);
