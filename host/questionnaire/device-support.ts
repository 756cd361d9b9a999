import { referencedFiles, type Problem, type Project } from "@/lib/engine";

const WEB_QUERY = /^(https?:[^?#]*).*/i;

const UNSUPPORTED = [
  [/^http:\/\//i, "release builds on Android and iOS refuse http:// addresses: use https://"],
  [/\.webm$/i, "iPhones and iPads cannot play WebM: use MP4 with H.264 and AAC"],
  [/\.(og[agv]|opus)$/i, "iPhones and iPads cannot play Ogg: use MP3, M4A or MP4"],
  [
    /\.woff2?$/i,
    "Android cannot load WOFF, so every device shows the system font instead: use TTF or OTF",
  ],
] as const;

/** Warnings about files that work in a browser and fail on a phone. None stops publishing. */
export function unsupportedFiles(project: Project): Pick<Problem, "severity" | "message">[] {
  return referencedFiles(project).flatMap(({ ref }) =>
    UNSUPPORTED.filter(([pattern]) => pattern.test(ref.replace(WEB_QUERY, "$1"))).map(
      ([, cause]) => ({ severity: "warning", message: `file "${ref}": ${cause}` }),
    ),
  );
}
