import type { AccountBackend } from "@/lib/api/account-backend";
import { Failure } from "@/lib/api/failure";
import { publishedSource, type FileSource } from "@/lib/api/file-source";
import type { ListRepository } from "@/lib/db/list.repository";
import { own, type Project } from "@/lib/engine";
import type { FileList, PublishedList } from "@/lib/engine/schema/file-list.schema";
import { LIST_CONTENT_TYPE } from "@/lib/protocol/project-file";

export interface ListDownload {
  readonly ref: string;
  readonly source: FileSource;
  unpack(downloaded: string): Promise<void>;
}

/** Returns a function that says where a list is kept on the device, and what is still missing of it. */
export function createListPlanner(lists: ListRepository, backend: AccountBackend) {
  // Two projects, or two assignments, may have the very same rows.
  const unpacking = new Map<string, Promise<void>>();
  function unpackOnce(rows: PublishedList, downloaded: string) {
    const done = unpacking.get(rows.sha256) ?? lists.unpack(rows, downloaded);
    unpacking.set(rows.sha256, done);
    return done;
  }

  return async function planList(project: Project, name: string, list: FileList) {
    const published = own(project.listFiles, name);
    if (!published) throw new Failure("refused", { reason: "not-found" });
    const path = lists.rowsPath(published);
    const ref = `${list.file} (${name})`;
    const download: ListDownload = {
      ref,
      source: publishedSource(backend, project.id, {
        ...published,
        ref,
        contentType: LIST_CONTENT_TYPE,
      }),
      unpack: (downloaded) => unpackOnce(published, downloaded),
    };
    return { path, lacking: (await lists.heldPaths()).has(path) ? [] : [download] };
  };
}
