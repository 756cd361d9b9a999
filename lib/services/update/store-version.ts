import { isWebAddress } from "@/lib/api/file-source";
import type { CurrentVersion, ProjectProblem } from "@/lib/db/project.types";
import type { Questionnaire, VersionRepository } from "@/lib/db/version.repository";
import type { Clock } from "@/lib/device/device.types";
import { own, type Project } from "@/lib/engine";
import { fileListsOf } from "@/lib/engine/lists/file-lists";
import { shortHash } from "@/utils/short-hash";

import type { Stimuli } from "./fetch-stimuli";

export interface VersionContext {
  readonly versions: VersionRepository;
  readonly clock: Clock;
  fetchStimuli(project: Project): Promise<Stimuli>;
}

export type Stored =
  | { readonly snapshot: CurrentVersion; readonly fontMissing: boolean }
  | { readonly problem: ProjectProblem };

/** Fetches a questionnaire's files, and stores both as one version. It does not change the card. */
export async function storeVersion(
  { contentHash, project, filmShapes = {} }: Questionnaire,
  current: CurrentVersion | null,
  { versions, clock, fetchStimuli }: VersionContext,
): Promise<Stored> {
  const { paths, problem } = await fetchStimuli(project);
  if (problem) return { problem };

  const { fontUrl, logoUrl, primaryColor, backgroundColor } = project.theme ?? {};
  const fontFailed = fontUrl !== undefined && !paths.has(fontUrl);
  if (fontFailed && current) {
    const earlierFont = own((await versions.readFiles(current.id)) ?? {}, fontUrl);
    if (earlierFont) paths.set(fontUrl, earlierFont);
  }

  const files = [...paths].sort(([a], [b]) => (a < b ? -1 : 1));
  const shapes = Object.entries(filmShapes);
  const id = shortHash(
    JSON.stringify([project.id, project.version, project.title, contentHash, files, ...shapes]),
  );
  await versions.save({ id, contentHash, project, filmShapes, files: Object.fromEntries(files) });
  const snapshot: CurrentVersion = {
    id,
    version: project.version,
    contentHash,
    downloadedAt: current?.id === id ? current.downloadedAt : clock.now(),
    primaryColor: primaryColor ?? null,
    backgroundColor: backgroundColor ?? null,
    logoPath: (logoUrl && paths.get(logoUrl)) || null,
    selfCompletion: project.selfCompletion !== undefined && !project.assignments?.only,
    assignments: project.assignments,
    maxDistanceM: project.location?.maxDistanceM,
    location: project.location && true,
    audioAudit: project.audioAudit && true,
    checkFiles:
      fontFailed ||
      files.some(([ref]) => isWebAddress(ref)) ||
      fileListsOf(project).some(([, list]) => list.assignmentColumn),
  };
  return { snapshot, fontMissing: fontFailed && !paths.has(fontUrl) };
}
