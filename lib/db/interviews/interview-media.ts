import { formatOfType, MAX_MEDIA_BYTES } from "@/lib/protocol/media-upload";

import type { AccountScope } from "../account-scope";
import type { Capture, MediaFile } from "../interview.types";

function formatOf(contentType: string) {
  const format = formatOfType(contentType);
  if (!format) throw new Error(`An interview cannot hold ${contentType}`);
  return format;
}

/** Respondents' photos and recordings, one folder an interview. */
export function createInterviewMedia({ files, path }: AccountScope) {
  const root = path("interviews/media");
  const folderOf = (interviewId: string) => `${root}/${interviewId}`;

  function pathOf(
    id: string,
    { interviewId, contentType }: Pick<Capture, "interviewId" | "contentType">,
  ) {
    return `${folderOf(interviewId)}/${id}.${formatOf(contentType).extension}`;
  }

  /** Refuses now what the server would refuse later, when nobody can capture it again. */
  async function describe(id: string, facts: Omit<Capture, "sourceUri">): Promise<MediaFile> {
    const localPath = pathOf(id, facts);
    const sizeBytes = await files.size(localPath);
    if (!sizeBytes || sizeBytes > MAX_MEDIA_BYTES) {
      await files.remove(localPath);
      throw new Error(sizeBytes ? "The file is larger than 50 MB" : "The file is empty");
    }
    const { kind, contentType } = formatOf(facts.contentType);
    return {
      ...facts,
      id,
      kind,
      contentType,
      localPath,
      sizeBytes,
      remoteUrl: null,
      uploaded: false,
    };
  }

  return {
    interviewIds: () => files.list(root),
    remove: (interviewId: string) => files.remove(folderOf(interviewId)),
    sizeBytes: (interviewId: string) => files.folderSize(folderOf(interviewId)),
    totalBytes: () => files.folderSize(root),

    pathOf,
    describe,

    async adopt(id: string, { sourceUri, ...facts }: Capture): Promise<MediaFile> {
      await files.adopt(sourceUri, pathOf(id, facts));
      return describe(id, facts);
    },

    async removeWhere(interviewId: string, unwanted: (mediaId: string) => boolean) {
      const names = await files.list(folderOf(interviewId));
      const gone = names.filter((name) => unwanted(name.replace(/\.\w+$/, "")));
      await Promise.all(gone.map((name) => files.remove(`${folderOf(interviewId)}/${name}`)));
    },
  };
}
