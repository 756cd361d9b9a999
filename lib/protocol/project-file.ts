/** `projectFile` never answers with more than this, whatever range was asked for. */
export const MAX_FILE_PART_BYTES = 4 * 1024 * 1024;

export const LIST_CONTENT_TYPE = "application/gzip";

/**
 * Follows the address of `projectFile`. Send a GET with `Authorization: Bearer <ID token>` and
 * `Range: bytes=first-last`; the reply is 206 with `Content-Range`, as from any web server.
 * With `assignmentId`, the file is that assignment's rows of the list with this checksum.
 */
export function projectFileQuery(projectId: string, sha256: string, assignmentId?: string): string {
  const part =
    assignmentId === undefined ? "" : `&assignmentId=${encodeURIComponent(assignmentId)}`;
  return `?projectId=${encodeURIComponent(projectId)}&sha256=${sha256}${part}`;
}
