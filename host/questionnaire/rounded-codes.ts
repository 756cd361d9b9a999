import { placeOf, type Path } from "@/lib/engine/check/place";

function roundedCodesIn(value: unknown, path: Path): Path[] {
  if (typeof value === "number")
    return path.at(-1) === "code" && Math.abs(value) > Number.MAX_SAFE_INTEGER ? [path] : [];
  if (typeof value !== "object" || value === null) return [];
  const children = Array.isArray(value) ? [...value.entries()] : Object.entries(value);
  return children.flatMap(([key, child]) => roundedCodesIn(child, [...path, key]));
}

/**
 * Warnings for a project document. A file's long numbers are read digit by digit, but one that was
 * typed as a number in the Firebase console has lost its last digits before anybody reads it.
 */
export const roundedCodeWarnings = (projectId: string, document: unknown): string[] =>
  roundedCodesIn(document, []).map(
    (path) =>
      `"${projectId}", ${placeOf(document, path)}: a number this long loses its last digits, so interviews store a wrong code. Enter it as a string in the console, or publish the file again.`,
  );
