import { toFailure } from "@/lib/api/failure";
import type { CurrentVersion, ProjectCard, ProjectProblem } from "@/lib/db/project.types";
import type { VersionRepository } from "@/lib/db/version.repository";
import type { Clock } from "@/lib/device/device.types";
import { contentHash, own, type Project } from "@/lib/engine";
import type { FilmShapes } from "@/lib/protocol/project-progress";
import { shortHash } from "@/utils/short-hash";

import type { ProjectService } from "../project.service";
import type { Stimuli } from "./fetch-stimuli";
import type { ListedProject } from "./listed-project";
import type { ProjectChange, ProjectOutcome } from "./update.types";

interface ProjectContext {
  readonly projects: ProjectService;
  readonly versions: VersionRepository;
  readonly clock: Clock;
  /** The content that the server has archived for the export. */
  readonly archivedHash: string | null;
  readonly filmShapes: FilmShapes;
  fetchStimuli(project: Project): Promise<Stimuli>;
}

type Arrival =
  | { readonly snapshot: CurrentVersion; readonly fontMissing: boolean }
  /** `outdated` is false when, for all that is known, the device still holds the newest version. */
  | { readonly problem: ProjectProblem; readonly outdated?: boolean };

async function storeVersion(
  project: Project,
  hash: string,
  { projects, versions, clock, filmShapes, fetchStimuli }: ProjectContext,
): Promise<Arrival> {
  const { paths, problem } = await fetchStimuli(project);
  const current = projects.card(project.id)?.snapshot;
  if (problem) {
    const unreached = problem.kind === "file" && problem.trouble === "connection";
    return { problem, outdated: !unreached || current?.contentHash !== hash };
  }

  const { fontUrl, logoUrl, primaryColor, backgroundColor } = project.theme ?? {};
  if (fontUrl && current && !paths.has(fontUrl)) {
    const earlierFont = own((await versions.readFiles(current.id)) ?? {}, fontUrl);
    if (earlierFont) paths.set(fontUrl, earlierFont);
  }

  const files = [...paths].sort(([a], [b]) => (a < b ? -1 : 1));
  const shapes = (project.files ?? []).flatMap(({ ref, sha256 }) => {
    const shape = own(filmShapes, sha256);
    return shape ? [[ref, shape] as const] : [];
  });
  const id = shortHash(
    JSON.stringify([project.id, project.version, project.title, hash, files, ...shapes]),
  );
  await versions.save({
    id,
    contentHash: hash,
    project,
    files: Object.fromEntries(files),
    filmShapes: Object.fromEntries(shapes),
  });
  const snapshot = {
    id,
    version: project.version,
    contentHash: hash,
    downloadedAt: current?.id === id ? current.downloadedAt : clock.now(),
    primaryColor: primaryColor ?? null,
    backgroundColor: backgroundColor ?? null,
    logoPath: (logoUrl && paths.get(logoUrl)) || null,
  };
  return { snapshot, fontMissing: Boolean(fontUrl && !paths.has(fontUrl)) };
}

async function bringIn(
  { checked, data }: ListedProject,
  context: ProjectContext,
): Promise<Arrival> {
  if (!checked.ok) {
    if (checked.needsNewerApp) return { problem: { kind: "needs-newer-app" } };
    const errors = checked.problems.filter(({ severity }) => severity === "error");
    const firstError = errors[0]?.message ?? "";
    return { problem: { kind: "invalid", firstError, errorCount: errors.length } };
  }

  const hash = contentHash(data);
  if (hash !== context.archivedHash) return { problem: { kind: "being-edited" } };
  try {
    return await storeVersion(checked.project, hash, context);
  } catch (error) {
    if (toFailure(error).kind !== "device") throw error;
    return { problem: { kind: "not-saved" } };
  }
}

function changeBetween(before: ProjectCard | undefined, after: ProjectCard): ProjectChange {
  if (!before?.snapshot) return "new";
  if (before.terms?.status !== after.terms?.status) {
    return after.terms?.status === "closed" ? "closed" : "reopened";
  }
  const shown = ({ description, terms, snapshot }: ProjectCard) =>
    JSON.stringify([description, terms, snapshot?.id]);
  return shown(before) === shown(after) ? "unchanged" : "updated";
}

/** The new version is written whole, and then one write of the card switches to it. */
export async function updateProject(
  listed: ListedProject,
  context: ProjectContext,
): Promise<ProjectOutcome> {
  const { id, before, facts } = listed;
  const arrival = await bringIn(listed, context);
  const arrived = "snapshot" in arrival;
  const after: ProjectCard = {
    id,
    ...facts,
    snapshot: arrived ? arrival.snapshot : (before?.snapshot ?? null),
    problem: arrived || arrival.outdated === false ? null : arrival.problem,
    withdrawn: false,
    checkedAt: context.clock.now(),
  };
  await context.projects.saveCards([after]);

  return {
    change: arrived ? changeBetween(before, after) : "failed",
    version: after.snapshot?.version ?? null,
    closed: after.terms?.status === "closed",
    problem: arrived ? null : arrival.problem,
    fontMissing: arrived && arrival.fontMissing,
    unsentCount: 0,
  };
}
