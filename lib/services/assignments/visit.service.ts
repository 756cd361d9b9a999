import type { InterviewRepository } from "@/lib/db/interview.repository";
import type { DeviceCore } from "@/lib/device/device.types";
import { LIMITS } from "@/lib/engine";
import { visitOutcomes } from "@/lib/engine/assignments/visit-outcomes";
import { memoize } from "@/lib/engine/memoize";
import type { VisitOutcome } from "@/lib/engine/schema/assignments.schema";
import { cleanText } from "@/lib/engine/text/clean-text";
import { visitEvent } from "@/lib/protocol/assignment-state";
import { INTERVIEW_FORMAT_VERSION } from "@/lib/protocol/interview-document";
import type { Signal } from "@/utils/signal";

import type { createNoticeService } from "../notices.service";
import type { ProjectService } from "../project.service";
import type { OutboxService } from "../sync/outbox.service";
import { buildList, type AssignmentList } from "./assignment-list";
import type { AssignmentService } from "./assignment.service";

interface Dependencies {
  readonly device: Pick<DeviceCore, "clock" | "randomId">;
  readonly assignments: AssignmentService;
  readonly interviews: Pick<InterviewRepository, "overview">;
  readonly projects: Pick<ProjectService, "card" | "cards">;
  readonly notices: Pick<ReturnType<typeof createNoticeService>, "rejections">;
  readonly outbox: Pick<OutboxService, "state" | "add">;
}

export interface NewVisit {
  readonly projectId: string;
  readonly assignmentId: string;
  readonly outcome: VisitOutcome;
  readonly appointmentAt?: Date;
  readonly note?: string;
}

/** Logs visits, and says where each assignment stands. */
export function createVisitService(dependencies: Dependencies) {
  const { device, assignments, interviews, projects, notices, outbox } = dependencies;

  function build(projectId: string): AssignmentList | undefined {
    const held = assignments.held(projectId).get();
    if (!held) return undefined;
    return buildList(held, {
      unsent: interviews.overview.get().unsent.filter((it) => it.projectId === projectId),
      unsentVisits: outbox.state
        .get()
        .waiting.flatMap(({ collection, document }) =>
          collection === "visits" && document.projectId === projectId ? visitEvent(document) : [],
        ),
      rejectedIds: new Set(notices.rejections.get().map(({ interviewId }) => interviewId)),
      outcomes: visitOutcomes(projects.card(projectId)?.snapshot?.assignments),
    });
  }

  return {
    /** It is worked out only when a screen reads it. Undefined until the assignments are loaded. */
    list: memoize((projectId: string): Signal<AssignmentList | undefined> => {
      const sources: Signal<unknown>[] = [
        assignments.held(projectId),
        interviews.overview,
        outbox.state,
        notices.rejections,
        projects.cards,
      ];
      let last: { inputs: unknown[]; list: AssignmentList | undefined } | undefined;
      return {
        get() {
          const inputs = sources.map(({ get }) => get());
          if (!last || inputs.some((input, at) => input !== last?.inputs[at]))
            last = { inputs, list: build(projectId) };
          return last.list;
        },
        subscribe(listener) {
          const stops = sources.map(({ subscribe }) => subscribe(listener));
          return () => stops.forEach((stop) => stop());
        },
      };
    }),

    /** Resolves once the visit would survive a kill. It rejects if the device cannot store it. */
    async log({ projectId, assignmentId, outcome, appointmentAt, note = "" }: NewVisit) {
      const visitedAt = new Date(device.clock.now());
      const document = {
        formatVersion: INTERVIEW_FORMAT_VERSION,
        id: device.randomId(),
        projectId,
        assignmentId,
        visitedAt,
        utcOffsetMin: 0 - visitedAt.getTimezoneOffset(),
        outcome: outcome.code,
        final: outcome.final ?? false,
        appointmentAt: appointmentAt ?? null,
        note: cleanText(note, LIMITS.noteLength) || null,
      } as const;
      await outbox.add({ collection: "visits", document });
      await assignments.addEvent(projectId, visitEvent(document));
      return document.id;
    },
  };
}
