import type { AccountBackend } from "@/lib/api/account-backend";
import type { MediaStore } from "@/lib/api/media-store.types";
import { fetchProjectProgress } from "@/lib/api/project-progress";
import { accountScope } from "@/lib/db/account-scope";
import { createInterviewRepository } from "@/lib/db/interview.repository";
import type { InterviewSummary } from "@/lib/db/interview.types";
import type { Session } from "@/lib/db/session.repository";
import type { DeviceCore } from "@/lib/device/device.types";

import { createAssignmentService } from "./assignments/assignment.service";
import { createErasedAssignments } from "./assignments/erased-assignments";
import { createVisitService } from "./assignments/visit.service";
import { createRunnerService } from "./interview/runner.service";
import { createLockService } from "./lock/lock.service";
import { createStandService } from "./lock/stand.service";
import { createNoticeService } from "./notices.service";
import { createProjectService } from "./project.service";
import { createQuotaService } from "./quota/quota.service";
import { deviceReport } from "./sync/device-report";
import { openSync } from "./sync/open-sync";
import { isClosed } from "./update/card-changes";
import { createUpdateService } from "./update/update.service";

interface AccountSettings {
  readonly device: DeviceCore;
  readonly session: Session;
  readonly backend: AccountBackend;
  readonly mediaStore?: MediaStore;
}

export type AccountServices = Awaited<ReturnType<typeof openAccount>>;

/** Everything that belongs to one account, bound to its storage and to its token. */
export async function openAccount({ device, session, backend, mediaStore }: AccountSettings) {
  const { clock } = device;
  const lifetime = new AbortController();
  const stops = [() => lifetime.abort()];
  const scope = accountScope(device, session.userId);
  const interviews = createInterviewRepository(scope, device);
  const unsent = () => interviews.overview.get().unsent;

  const projects = createProjectService(scope);
  const assignments = createAssignmentService(scope);
  const erasedAssignments = createErasedAssignments({ scope, interviews, assignments });
  const notices = createNoticeService({
    scope,
    interviews,
    erasedAssignments,
    stopSending: (interviewId): Promise<void> => sync.sending.forget(interviewId),
  });
  const quotas = createQuotaService({
    scope,
    clock,
    countsAlone: session.role === "demo",
    unsent,
    termsOf: (projectId) => projects.card(projectId)?.terms ?? null,
    async fetchProgress(asked, signal) {
      const report = await deviceReport(device, unsent());
      const request = { projects: asked, device: report, noticesSince: notices.appliedUntil() };
      const reply = await fetchProjectProgress(backend, request, signal);
      if (reply.noticePage) await notices.apply(reply.noticePage);
      return reply.projects;
    },
  });
  const work = { unsent, versionsInUse: interviews.versionsInUse };
  const updates = createUpdateService({
    device,
    scope,
    backend,
    projects,
    assignments,
    quotas,
    work,
  });
  const fullCells = (projectId: string) => quotas.progress(projectId).fullCells;
  const runner = createRunnerService({
    device,
    scope,
    interviewer: session.userName,
    interviews: {
      ...interviews,
      save: async (draft, options) =>
        interviews.save(await erasedAssignments.withoutDetails(draft), options),
    },
    projects,
    assignments,
    fullCells,
  });
  const lock = createLockService(scope, device);
  const updateProjects = () => updates.run({ automatic: true });
  const stand = createStandService({ clock, lock, runner, interviews, updateProjects });

  function afterDeleting(deleted?: InterviewSummary) {
    // Only the server knows whether it counts an interview whose answers got no reply.
    if (deleted?.delivery === "unconfirmed") {
      quotas.refresh([deleted.projectId], lifetime.signal).catch(() => undefined);
    }
    return Promise.all([
      deleted && assignments.noteInterview(deleted, "deleted"),
      deleted && runner.forget(deleted),
      updates.cleanUp(),
    ]);
  }

  await Promise.all([
    interviews.load(),
    projects.load(),
    quotas.load(),
    notices.load(),
    erasedAssignments.load(),
    updates.load(),
    lock.load(),
  ]);
  const sync = await openSync({
    device,
    scope,
    backend,
    role: session.role,
    interviews,
    mediaStore,
    isErased: erasedAssignments.has,
    async beforeSent(interview) {
      await assignments.noteInterview(interview);
      await quotas.noteSent(interview);
    },
    afterSending(sentTo) {
      const open = projects.cards.get().filter((card) => !card.withdrawn && !isClosed(card));
      return quotas.refresh(sentTo.length > 0 ? sentTo : open.map(({ id }) => id), lifetime.signal);
    },
    afterDeleting,
  });
  const { outbox } = sync;
  const visits = createVisitService({ device, assignments, interviews, projects, notices, outbox });
  stops.push(
    updates.state.subscribe(() => {
      const { phase, stop } = updates.state.get();
      if (phase !== "ended" || stop) return;
      const assigned = projects.cards.get().filter(({ withdrawn }) => !withdrawn);
      void sync.afterContact(assigned.map(({ id }) => id));
      void outbox.send();
    }),
  );

  return {
    device,
    session,
    scope,
    backend,
    interviews,
    projects,
    assignments,
    visits,
    quotas,
    notices,
    updates,
    runner,
    lock,
    stand,
    sync,

    /** Collects the clean-ups of subscriptions and timers, which all run at sign-out. */
    onClose: (stop: () => void) => void stops.push(stop),

    async close() {
      stops.splice(0).forEach((stop) => stop());
      await Promise.all([updates.cancel(), sync.close()]);
    },
  };
}
