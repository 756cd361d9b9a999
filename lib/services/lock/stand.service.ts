import type { InterviewRepository } from "@/lib/db/interview.repository";
import type { Clock } from "@/lib/device/device.types";

import type { NewInterview, OpenedInterview, Opening } from "../interview/runner.types";
import type { LockService } from "./lock.service";

/** The `endReason` of an interview whose respondent walked away. */
export const LEFT_UNATTENDED = "left_unattended";

const UPDATE_EVERY_MS = 300_000;

interface StandDependencies {
  readonly clock: Clock;
  readonly lock: Pick<LockService, "state" | "engage">;
  readonly runner: {
    start(request: NewInterview): Promise<Opening>;
    resume(id: string): Promise<Opening>;
  };
  readonly interviews: Pick<InterviewRepository, "remove">;
  updateProjects(): Promise<unknown>;
}

/** Self-completion: one interview after another, on a device with no interviewer beside it. */
export function createStandService(dependencies: StandDependencies) {
  const { clock, lock, runner, interviews, updateProjects } = dependencies;
  let updatedAt = clock.monotonic();

  async function breakOff({ live }: OpenedInterview) {
    await live.breakOff(LEFT_UNATTENDED);
    return live.saved();
  }

  return {
    async begin(projectId: string, language: string): Promise<Opening> {
      const opening = await runner.start({ projectId, language, unattended: true });
      if (opening.status === "open") {
        await lock.engage({ kind: "stand", projectId, interviewId: opening.id });
      }
      return opening;
    },

    /** Keeps what the respondent gave. Resolves with false if that could not be saved. */
    async finish(interview: OpenedInterview, wasTouched: boolean): Promise<boolean> {
      const { id, live } = interview;
      if (live.state.get().ending) return live.saved();
      await live.finishQuestions();
      if (wasTouched && live.state.get().begun) return breakOff(interview);
      // A page's time limit may have saved it with nobody there.
      await live.pause();
      await interviews.remove(id);
      return true;
    },

    /** After a restart somebody else may be at the device, so the last interview is not resumed. */
    async finishInterrupted() {
      const interviewId = lock.state.get().lock?.interviewId;
      const opening = interviewId && (await runner.resume(interviewId));
      if (opening && opening.status === "open") await breakOff(opening);
    },

    /** Nobody taps Update projects on a stand, and its connection may never change. */
    updateIfDue() {
      if (clock.monotonic() - updatedAt < UPDATE_EVERY_MS) return;
      updatedAt = clock.monotonic();
      void updateProjects();
    },
  };
}
