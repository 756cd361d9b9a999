import type { AccountBackend } from "@/lib/api/account-backend";
import { listProjects } from "@/lib/api/projects.api";
import type { AccountScope } from "@/lib/db/account-scope";
import { readDeviceId } from "@/lib/db/device-id.repository";
import { createStimulusRepository } from "@/lib/db/stimulus.repository";
import type { UpdateTimes } from "@/lib/db/update-times.repository";
import { createVersionRepository } from "@/lib/db/version.repository";
import { createWaitingQuestionnaireRepository } from "@/lib/db/waiting-questionnaire.repository";
import type { DeviceCore } from "@/lib/device/device.types";
import type { ListProjectsReply, ListProjectsRequest } from "@/lib/protocol/project-list";

import type { AssignmentService } from "../assignments/assignment.service";
import type { ProjectService } from "../project.service";
import type { QuotaService } from "../quota/quota.service";
import { changedCard, emptyCard, isClosed } from "./card-changes";
import { createQuestionnaireFetcher } from "./fetch-questionnaire";
import { createStimulusFetcher } from "./fetch-stimuli";
import { factsOfHeader } from "./project-terms";
import { updateAssignments } from "./update-assignments";
import { updateProject, type ListedProject } from "./update-project";
import type { UpdateReport } from "./update-report";
import type { LocalWork } from "./update.types";
import { withdrawProjects } from "./withdraw-projects";

const CLOSED_COUNTED = 10;

export interface UpdateDependencies {
  readonly device: DeviceCore;
  readonly scope: AccountScope;
  readonly backend: AccountBackend;
  readonly projects: ProjectService;
  readonly assignments: AssignmentService;
  readonly quotas: QuotaService;
  readonly work: LocalWork;
}

interface UpdateRun {
  readonly report: UpdateReport;
  readonly signal: AbortSignal;
  /** The times of the updates before this one. */
  readonly times: UpdateTimes;
  onListed(): Promise<void>;
}

/** Another release of the app may judge a questionnaire differently, so it fetches each again. */
function heldProjects({
  device,
  projects,
  assignments,
  work,
}: UpdateDependencies): Promise<ListProjectsRequest["held"]> {
  const withCard = projects.cards.get().map(({ id }) => id);
  const withWork = work.unsent().map(({ projectId }) => projectId);
  const held = [...new Set([...withCard, ...withWork])].map(async (id) => {
    const { source, lastNoteAt, snapshot } = projects.card(id) ?? {};
    const isCurrent = source?.appVersion === device.appVersion;
    return {
      id,
      ...(isCurrent && { revision: source.revision }),
      ...(lastNoteAt && { lastNoteAt }),
      ...(snapshot?.assignments && { assignmentCursor: (await assignments.load(id)).cursor }),
    };
  });
  return Promise.all(held);
}

function assignedProjects(list: ListProjectsReply, projects: ProjectService): ListedProject[] {
  const notesOf = (id: string) => list.notes.filter(({ projectId }) => projectId === id);
  const named = new Set([...list.withdrawn, ...list.changed.map(({ id }) => id)]);
  const unchanged = projects.cards.get().filter(({ id }) => !named.has(id));
  return [
    ...list.changed.map((entry) => {
      const known = projects.card(entry.id);
      const facts = factsOfHeader(entry, known);
      const card = known ?? emptyCard(entry.id, facts.title);
      return { card, changed: { ...entry, facts }, notes: notesOf(entry.id) };
    }),
    ...unchanged.map((card) => ({ card, notes: notesOf(card.id) })),
  ];
}

/** Every open project is counted. Of the closed ones, only the latest still get interviews. */
function projectsToCount(assigned: readonly ListedProject[]): string[] {
  const all = assigned.map(({ card, changed }) => ({
    id: card.id,
    terms: (changed?.facts ?? card).terms,
  }));
  const open = all.filter((project) => !isClosed(project));
  const closed = all
    .filter(isClosed)
    .sort((a, b) => ((a.terms?.fieldEnd ?? "") < (b.terms?.fieldEnd ?? "") ? 1 : -1))
    .slice(0, CLOSED_COUNTED);
  return [...open, ...closed].map(({ id }) => id);
}

/** Runs Update projects once. Nothing on the device changes before the whole list has arrived. */
export async function runUpdate(
  dependencies: UpdateDependencies,
  { report, signal, times, onListed }: UpdateRun,
): Promise<void> {
  const { device, scope, backend, projects, assignments, quotas, work } = dependencies;
  const request = { deviceId: await readDeviceId(device), held: await heldProjects(dependencies) };
  const list = await listProjects(backend, request, signal);
  await onListed();
  const assigned = assignedProjects(list, projects);

  // Status, field period and targets apply from now on, whatever fails after this.
  for (const { card, changed } of assigned) {
    if (!changed || !card.snapshot) continue;
    const { terms } = changed.facts;
    await projects.changeCard(
      card.id,
      (held) => held && changedCard(held, { terms, withdrawn: false }),
    );
  }
  const withdrawn = await withdrawProjects(list.withdrawn, projects, work.unsent);
  report.listed([
    ...withdrawn,
    ...assigned.map(({ card, changed }) => {
      return { id: card.id, title: (changed?.facts ?? card).title, download: null, outcome: null };
    }),
  ]);

  const waiting = createWaitingQuestionnaireRepository(scope);
  await waiting.keepOnly(list.changed);
  if (list.withdrawn.length > 0) {
    await createStimulusRepository(scope).wantOnlyFor(assigned.map(({ card }) => card.id));
    await quotas.forget(list.withdrawn.filter((id) => !projects.card(id)));
  }

  const fetchStimuli = createStimulusFetcher(scope, backend, signal);
  const context = {
    projects,
    waiting,
    times,
    clock: device.clock,
    appVersion: device.appVersion,
    versions: createVersionRepository(scope),
    fetchQuestionnaire: createQuestionnaireFetcher(backend, signal),
  };
  const steps = [
    quotas.refresh(projectsToCount(assigned), signal),
    ...assigned.map(async (listed) => {
      const { id } = listed.card;
      // The assignments come first, since they decide which rows of the lists are fetched.
      if (list.assignmentsChanged.includes(id)) await updateAssignments(dependencies, id, signal);
      const outcome = await updateProject(listed, {
        ...context,
        async fetchStimuli(project) {
          const assignmentIds = project.assignments && (await assignments.ids(id));
          return fetchStimuli(project, (meter) => report.downloading(id, meter), assignmentIds);
        },
      });
      report.finished(id, outcome);
    }),
  ];
  // One failure stops no other step, and the clean-up must not meet a download that still runs.
  await Promise.allSettled(steps);
  await Promise.all(steps);
}
