import type { AccountBackend } from "@/lib/api/account-backend";
import { pause } from "@/lib/api/deadline";
import { queryProjects } from "@/lib/api/project-query";
import type { AccountScope } from "@/lib/db/account-scope";
import type { Session } from "@/lib/db/session.repository";
import { createVersionRepository } from "@/lib/db/version.repository";
import { createStimulusRepository } from "@/lib/db/stimulus.repository";
import type { Clock } from "@/lib/device/device.types";

import type { ProjectService } from "../project.service";
import type { QuotaService } from "../quota/quota.service";
import { createStimulusFetcher } from "./fetch-stimuli";
import { listedProject, type ListedProject } from "./listed-project";
import { updateProject } from "./update-project";
import type { UpdateReport } from "./update-report";
import type { LocalWork } from "./update.types";
import { withdrawProjects } from "./withdraw-projects";

export interface UpdateDependencies {
  readonly session: Session;
  readonly scope: AccountScope;
  readonly backend: AccountBackend;
  readonly clock: Clock;
  readonly projects: ProjectService;
  readonly quotas: QuotaService;
  readonly work: LocalWork;
}

/** One Update projects. Nothing on the device changes before the whole list has arrived. */
export async function runUpdate(
  { session, scope, backend, clock, projects, quotas, work }: UpdateDependencies,
  report: UpdateReport,
  signal: AbortSignal,
): Promise<void> {
  const documents = await queryProjects(backend, session, { clock, signal });
  const ids = documents.map(({ id }) => id);
  const assigned: ListedProject[] = [];
  for (const document of documents) {
    // Checking a long questionnaire holds the thread, so let Cancel get a word in between two.
    await pause(0, signal);
    assigned.push(listedProject(document, projects.card(document.id)));
  }

  // A project that the host has closed is closed from now on, whatever fails after this.
  await projects.saveCards(
    assigned.flatMap(({ before, facts }) => (before ? { ...before, terms: facts.terms } : [])),
  );
  const withdrawn = await withdrawProjects(ids, { projects, work, clock });
  await createStimulusRepository(scope).wantOnlyFor(ids);
  report.listed([
    ...assigned.map(({ id, facts: { title } }) => ({ id, title, download: null, outcome: null })),
    ...withdrawn,
  ]);

  const progress = await quotas.refresh(ids, signal);
  const versions = createVersionRepository(scope);
  const fetchStimuli = createStimulusFetcher(scope, backend, signal);
  const updates = assigned.map(async (listed) => {
    const { id } = listed;
    const fromServer = progress.find(({ projectId }) => projectId === id);
    const outcome = await updateProject(listed, {
      projects,
      versions,
      clock,
      archivedHash: fromServer?.contentHash ?? null,
      filmShapes: fromServer?.filmShapes ?? {},
      fetchStimuli: (project) => fetchStimuli(project, (meter) => report.downloading(id, meter)),
    });
    report.finished(id, outcome);
  });
  // The clean-up that follows must not meet a download that is still winding down.
  await Promise.allSettled(updates);
  await Promise.all(updates);
}
