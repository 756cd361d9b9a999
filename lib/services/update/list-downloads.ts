import { chunk, uniqBy } from "es-toolkit/array";

import type { AccountBackend } from "@/lib/api/account-backend";
import { Failure } from "@/lib/api/failure";
import { publishedSource, type FileSource } from "@/lib/api/file-source";
import { fetchAssignedRows } from "@/lib/api/projects.api";
import type { ListRepository } from "@/lib/db/list.repository";
import { own, type Project } from "@/lib/engine";
import type { FileList, PublishedList } from "@/lib/engine/schema/file-list.schema";
import { MAX_ASSIGNMENTS_ASKED } from "@/lib/protocol/assigned-rows";
import { FUNCTION_NAMES } from "@/lib/protocol/functions";
import { LIST_CONTENT_TYPE, projectFileQuery } from "@/lib/protocol/project-file";

import type { Retrying } from "./retries";

export interface ListDownload {
  readonly ref: string;
  readonly source: FileSource;
  unpack(downloaded: string): Promise<void>;
}

interface Dependencies {
  readonly lists: ListRepository;
  readonly backend: AccountBackend;
  readonly retrying: Retrying;
  readonly signal: AbortSignal;
}

/** Returns a function that says where a list is kept on the device, and what is still missing of it. */
export function createListPlanner({ lists, backend, retrying, signal }: Dependencies) {
  // Two projects may have the very same rows.
  const unpacking = new Map<string, Promise<void>>();
  function unpackOnce(rows: PublishedList, downloaded: string) {
    const done = unpacking.get(rows.sha256) ?? lists.unpack(rows, downloaded);
    unpacking.set(rows.sha256, done);
    return done;
  }

  /** The server is asked only about the assignments that are new to this list on this device. */
  async function assignedParts(projectId: string, list: PublishedList, ids: readonly string[]) {
    const known = new Map(await lists.parts(list));
    const unknown = ids.filter((id) => !known.has(id));
    for (const assignmentIds of chunk(unknown, MAX_ASSIGNMENTS_ASKED)) {
      const { parts } = await retrying(backend.functionUrl(FUNCTION_NAMES.assignedRows), () =>
        fetchAssignedRows(backend, { projectId, sha256: list.sha256, assignmentIds }, signal),
      );
      const added = new Map(parts.map(({ assignmentId, rows }) => [assignmentId, rows]));
      if (added.size > 0) await lists.addParts(list, added);
      added.forEach((rows, id) => known.set(id, rows));
    }
    return ids.flatMap((assignmentId) => {
      const rows = known.get(assignmentId);
      return rows ? { rows, assignmentId } : [];
    });
  }

  return async function planList(
    project: Project,
    [name, list]: readonly [string, FileList],
    assignmentIds: readonly string[],
  ) {
    const published = own(project.listFiles, name);
    if (!published) throw new Failure("refused", { reason: "not-found" });
    const parts: { rows: PublishedList; assignmentId?: string }[] = list.assignmentColumn
      ? await assignedParts(project.id, published, assignmentIds)
      : [{ rows: published, assignmentId: undefined }];

    const held = await lists.heldPaths();
    const lacking = uniqBy(parts, ({ rows }) => rows.sha256)
      .filter(({ rows }) => !held.has(lists.rowsPath(rows)))
      .map(({ rows, assignmentId }): ListDownload => ({
        ref: `${list.file} (${assignmentId ? `${name}, ${assignmentId}` : name})`,
        source: publishedSource(
          backend,
          project.id,
          { ...rows, contentType: LIST_CONTENT_TYPE },
          projectFileQuery(project.id, published.sha256, assignmentId),
        ),
        unpack: (downloaded) => unpackOnce(rows, downloaded),
      }));
    return { path: (list.assignmentColumn ? lists.partsPath : lists.rowsPath)(published), lacking };
  };
}
