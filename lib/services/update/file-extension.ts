/** Content types whose subtype is not their usual extension. */
const IRREGULAR = new Map([
  ["audio/mpeg", "mp3"],
  ["audio/mp4", "m4a"],
  ["audio/wave", "wav"],
  ["image/jpeg", "jpg"],
  ["image/svg+xml", "svg"],
  ["video/quicktime", "mov"],
]);

/** iOS plays a local file only under the right extension, and "get.php?id=7" has the wrong one. */
export function fileExtension(ref: string, contentType: string): string {
  return (
    IRREGULAR.get(contentType) ??
    /^(?:audio|font|image|video)\/(?:x-)?([a-z0-9]{2,5})$/.exec(contentType)?.[1] ??
    /^[^?#]*\.([a-z0-9]{2,5})(?:[?#]|$)/.exec(ref.toLowerCase())?.[1] ??
    "bin"
  );
}
