import { formatOfType, MAX_MEDIA_BYTES } from "@/lib/protocol/media-upload";

import type { AccountScope } from "../account-scope";
import type { Capture, MediaFile } from "../interview.types";

/** Respondents' photos and recordings, one folder an interview. */
export function createInterviewMedia({ files, path }: AccountScope) {
  const root = path("interviews/media");
  const folderOf = (interviewId: string) => `${root}/${interviewId}`;

  return {
    interviewIds: () => files.list(root),
    remove: (interviewId: string) => files.remove(folderOf(interviewId)),
    sizeBytes: (interviewId: string) => files.folderSize(folderOf(interviewId)),
    totalBytes: () => files.folderSize(root),

    /** Refuses here what the server would refuse later, when nobody can capture it again. */
    async adopt(id: string, { sourceUri, ...capture }: Capture): Promise<MediaFile> {
      const format = formatOfType(capture.contentType);
      if (!format) throw new Error(`An interview cannot hold ${capture.contentType}`);
      const localPath = `${folderOf(capture.interviewId)}/${id}.${format.extension}`;
      await files.adopt(sourceUri, localPath);
      const sizeBytes = await files.size(localPath);
      if (!sizeBytes || sizeBytes > MAX_MEDIA_BYTES) {
        await files.remove(localPath);
        throw new Error(sizeBytes ? "The file is larger than 50 MB" : "The file is empty");
      }
      const { kind, contentType } = format;
      return {
        ...capture,
        id,
        kind,
        contentType,
        localPath,
        sizeBytes,
        remoteUrl: null,
        uploaded: false,
      };
    },

    async removeWhere(interviewId: string, unwanted: (mediaId: string) => boolean) {
      const names = await files.list(folderOf(interviewId));
      const gone = names.filter((name) => unwanted(name.replace(/\.\w+$/, "")));
      await Promise.all(gone.map((name) => files.remove(`${folderOf(interviewId)}/${name}`)));
    },
  };
}
