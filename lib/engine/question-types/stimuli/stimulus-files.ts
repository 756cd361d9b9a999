import type { DefinitionProblem } from "../question-type.types";

const KINDS = [
  ["picture", /\.(jpe?g|png|webp|gif|avif|svg)$/i],
  ["sound", /\.(mp3|m4a|aac|wav|ogg|oga|opus|flac)$/i],
  ["video", /\.(mp4|m4v|mov|webm)$/i],
] as const;
type StimulusKind = (typeof KINDS)[number][0];

/** Judged by the file's extension. A web address may have none. */
export function stimulusKind(ref: string): StimulusKind | undefined {
  const path = ref.replace(/^(https?:[^?#]*).*/i, "$1");
  return KINDS.find(([, ending]) => ending.test(path))?.[0];
}

/** Refuses files that the type would never show: of another kind, or more than it takes. */
export function checkStimuli(
  mediaRefs: readonly string[],
  kinds: readonly StimulusKind[],
  most = 1,
): DefinitionProblem[] {
  const causes = mediaRefs.flatMap((ref) => {
    const kind = stimulusKind(ref);
    if (!kind || kinds.includes(kind)) return [];
    return [`${ref} is a ${kind}, but this type needs a ${kinds.join(" or a ")}`];
  });
  if (mediaRefs.length > most) {
    causes.push(`has ${mediaRefs.length} files, but this type takes at most ${most}`);
  }
  return causes.map((cause) => ({ property: "mediaRefs", cause }));
}
