import pLimit from "p-limit";

import type { InterviewRepository } from "@/lib/db/interview.repository";
import type { Interview, InterviewSummary } from "@/lib/db/interview.types";
import { isWaiting, mayBeOnServer } from "@/lib/db/interviews/interview-summary";
import { createSignal } from "@/utils/signal";

import type { OutboxService } from "./outbox.service";
import type { SendInterview } from "./send-interview";
import { NOT_SENDING, type SendStep } from "./send.types";

const INTERVIEWS_IN_FLIGHT = 10;
/** While a respondent is answering, each interview waits this long, so that taps stay quick. */
const QUIET_REST_MS = { beforeSending: 500, beforeGivingUp: 30 };

interface Dependencies {
  readonly interviews: InterviewRepository;
  readonly sendInterview: SendInterview;
  readonly deadlineMs: number;
  readonly outbox: Pick<OutboxService, "send">;
  /** The list is empty after a Send data that sent nothing. */
  afterSending(projectIds: string[]): Promise<unknown>;
}

interface Job {
  readonly controller: AbortController;
  withdrawn: boolean;
  endRest?: () => void;
  /** Set once it has left the queue. */
  attempt?: Promise<unknown>;
}

export type SendService = ReturnType<typeof createSendService>;

const backToComplete = ({ media }: Interview): Partial<Interview> => ({
  state: "complete",
  lastError: null,
  cause: null,
  media: media.map(({ cause, ...file }) => file),
});

/** Only an unreadable record makes a step reject, and the repository reports that itself. */
const unreadable = () => null;

const hasFailed = ({ state, media }: InterviewSummary) =>
  state === "error" || media.some(({ cause }) => cause);

function pauseBeforeSending(job: Job) {
  const ms = QUIET_REST_MS[job.controller.signal.aborted ? "beforeGivingUp" : "beforeSending"];
  return new Promise<void>((resolve) => {
    job.endRest = resolve;
    setTimeout(resolve, ms);
  });
}

/** Oldest first, but those that were tried before go last, in case they block the network. */
const inSendingOrder = (a: InterviewSummary, b: InterviewSummary) =>
  Number(mayBeOnServer(a)) - Number(mayBeOnServer(b)) || a.startedAt - b.startedAt;

/** Only one run sends at a time. Requests that come during a run are added to it. */
export function createSendService(dependencies: Dependencies) {
  const { interviews, sendInterview, deadlineMs, outbox, afterSending } = dependencies;
  const progress = createSignal(NOT_SENDING);
  const inSlot = pLimit(INTERVIEWS_IN_FLIGHT);
  const jobs = new Map<string, Job>();
  /** Failed interviews whose cause is known to be over. */
  const disproved = new Set<string>();
  const projectsSent = new Set<string>();
  let allEnded: Promise<unknown> = Promise.resolve();
  let silence: ReturnType<typeof setTimeout> | undefined;
  let leftUnsent = false;
  let interviewing = false;
  let inBackground = false;
  let closed = false;

  const isQuiet = () => interviewing && !inBackground;

  function adjustPace() {
    inSlot.concurrency = isQuiet() ? 1 : INTERVIEWS_IN_FLIGHT;
    if (isQuiet()) return;
    jobs.forEach((job) => job.endRest?.());
    void clearDisproved();
  }

  /** Rewriting a whole backlog would stall a respondent's page, so it waits for the interview's end. */
  async function clearDisproved() {
    for (const id of disproved) {
      if (isQuiet() || closed) return;
      disproved.delete(id);
      if (interviews.summary(id)) await interviews.amend(id, backToComplete).catch(unreadable);
    }
  }

  /** A dead network ends the whole run after one deadline, however many interviews are queued. */
  function expectReply() {
    clearTimeout(silence);
    silence = setTimeout(() => jobs.forEach(({ controller }) => controller.abort()), deadlineMs);
  }

  function show(steps: Record<string, SendStep>) {
    progress.set({
      ...progress.get(),
      running: true,
      steps: { ...progress.get().steps, ...steps },
    });
  }

  function attempt(id: string, job: Job) {
    show({ [id]: { part: "answers" } });
    return sendInterview(id, {
      signal: job.controller.signal,
      isWithdrawn: () => job.withdrawn,
      onReply: expectReply,
      onFileProgress: (mediaId, storedBytes) =>
        show({ [id]: { part: "file", mediaId, storedBytes } }),
    });
  }

  function end(id: string, job: Job, sent: InterviewSummary | null) {
    if (jobs.get(id) !== job) return;
    jobs.delete(id);
    if (sent) projectsSent.add(sent.projectId);
    else leftUnsent = true;
    const before = progress.get();
    const { [id]: ended, ...steps } = before.steps;
    const running = jobs.size > 0;
    if (!running) clearTimeout(silence);
    progress.set({ running, steps, sent: sent ? [...before.sent, sent] : before.sent });
  }

  async function work(interview: InterviewSummary, job: Job) {
    const { id } = interview;
    let failed = hasFailed(interview);
    function clearFailure() {
      if (failed) void interviews.amend(id, backToComplete).catch(unreadable);
      failed = false;
    }
    // Rewriting a long backlog at once would freeze the screen, so each of those is rewritten when
    // it is sent.
    if (!isQuiet()) clearFailure();
    await inSlot(async () => {
      if (isQuiet() && !job.withdrawn) await pauseBeforeSending(job);
      if (job.withdrawn) return;
      clearFailure();
      const outcome = attempt(id, job).catch(unreadable);
      await (job.attempt = outcome.then((sent) => end(id, job, sent)));
    });
    await interviews.archiveSent();
    if (jobs.size > 0 || projectsSent.size === 0 || closed) return;
    const projectIds = [...projectsSent];
    projectsSent.clear();
    void afterSending(projectIds).catch(() => undefined);
  }

  /** Resolves once the chosen interviews are sent or have failed. It never rejects. */
  async function send(chosen: (interview: InterviewSummary) => boolean): Promise<void> {
    const joining = interviews.overview
      .get()
      .unsent.filter((each) => isWaiting(each) && !jobs.has(each.id) && chosen(each))
      .sort(inSendingOrder);
    if (joining.length > 0 && !closed) {
      if (jobs.size === 0) {
        if (!leftUnsent) progress.set(NOT_SENDING);
        leftUnsent = false;
        expectReply();
      }
      show(Object.fromEntries(joining.map(({ id }) => [id, { part: "queued" }])));
      const ends = joining.map((interview) => {
        const job = { controller: new AbortController(), withdrawn: false };
        jobs.set(interview.id, job);
        disproved.delete(interview.id);
        return work(interview, job);
      });
      allEnded = Promise.all([allEnded, ...ends]).then(() => undefined);
    }
    await allEnded;
  }

  /** Takes an interview out of the run, and resolves once nothing more will be done with it. */
  async function withdraw(id: string) {
    const job = jobs.get(id);
    if (!job) return;
    job.withdrawn = true;
    job.controller.abort();
    await job.attempt;
    end(id, job, null);
  }

  /** Empties the report of a run that is over. */
  function forgetLastRun() {
    if (jobs.size === 0) progress.set(NOT_SENDING);
  }

  /** Moves one failed interview, or all of them, back to complete, and sends what is missing. */
  async function retry(id?: string) {
    await Promise.all([send((each) => id === undefined || each.id === id), outbox.send()]);
  }

  return {
    progress,
    send,
    retry,
    withdraw,
    forgetLastRun,

    /** Takes an interview out of the run and out of its report. */
    async forget(id: string) {
      await withdraw(id);
      const { sent, ...run } = progress.get();
      if (sent.some((each) => each.id === id))
        progress.set({ ...run, sent: sent.filter((each) => each.id !== id) });
    },

    /** Tries everything that waits, whatever went wrong with it before. */
    async sendData() {
      const waiting = interviews.overview.get().unsent.filter(isWaiting);
      if (waiting.length === 0) forgetLastRun();
      await retry();
      const sentIds = new Set(progress.get().sent.map(({ id }) => id));
      if (!closed && !waiting.some(({ id }) => sentIds.has(id)))
        void afterSending([]).catch(() => undefined);
    },

    /** Moves failed interviews back to complete without sending them. */
    clearFailures(isOver: (interview: InterviewSummary) => boolean) {
      for (const each of interviews.overview.get().unsent) {
        if (each.state === "error" && !jobs.has(each.id) && isOver(each)) disproved.add(each.id);
      }
      return clearDisproved();
    },

    /** While a respondent is answering, interviews are sent one at a time. */
    setInterviewing(value: boolean) {
      interviewing = value;
      adjustPace();
    },

    /** In the background nobody is answering, and Android runs no timers. */
    setInBackground(value: boolean) {
      inBackground = value;
      adjustPace();
    },

    async close() {
      closed = true;
      await Promise.all([...jobs.keys()].map(withdraw));
      await allEnded;
    },
  };
}
