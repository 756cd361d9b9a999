import type { InterviewRepository } from "@/lib/db/interview.repository";
import type { InterviewSummary } from "@/lib/db/interview.types";
import type { DeviceCore } from "@/lib/device/device.types";

import { createBackOff } from "../back-off";
import type { OutboxService, WaitingEntry } from "./outbox.service";
import { isReadyToSend, isRetryable } from "./send-cause";
import type { SendService } from "./send.service";

/** Time for the interviewer to review or delete an interview that has just ended. */
const GRACE_MS = 120_000;
const FIRST_WAIT_MS = 5000;
const LONGEST_WAIT_MS = 120_000;

interface Dependencies {
  readonly interviews: Pick<InterviewRepository, "overview" | "summary">;
  readonly sending: Pick<SendService, "progress" | "send" | "withdraw" | "clearFailures">;
  readonly outbox: Pick<OutboxService, "state" | "send">;
  readonly device: Pick<DeviceCore, "clock" | "connectivity">;
}

const isEntryReady = ({ cause }: WaitingEntry) => cause === undefined || isRetryable(cause);

/** Starts sending whenever there is a connection and something is due. It is off until enabled. */
export function createAutoSendService({ interviews, sending, outbox, device }: Dependencies) {
  const { clock } = device;
  const backOff = createBackOff({
    device,
    waitAfter: (tries) => Math.min(LONGEST_WAIT_MS, FIRST_WAIT_MS * 2 ** (tries - 1)),
  });
  const holds = new Set<{ readonly id: string }>();
  let timer: ReturnType<typeof setTimeout> | undefined;
  let enabled = false;
  let last = { running: false, sentCount: 0 };

  const isHeld = (interview: InterviewSummary) => [...holds].some(({ id }) => id === interview.id);

  function graceLeft({ completedAt }: InterviewSummary): number {
    const age = clock.now() - (completedAt ?? 0);
    // An end far in the future means that the clock was set back.
    return age < -GRACE_MS ? 0 : GRACE_MS - age;
  }

  function dueIn(interview: InterviewSummary): number {
    const { running, steps } = sending.progress.get();
    const hadItsTurn = running && (interview.id in steps || interview.state === "error");
    if (isHeld(interview) || hadItsTurn || !isReadyToSend(interview)) return Infinity;
    return Math.max(0, graceLeft(interview), backOff.remainingMs());
  }

  function outboxDueIn(): number {
    const isDue = !last.running && outbox.state.get().waiting.some(isEntryReady);
    return isDue ? backOff.remainingMs() : Infinity;
  }

  function plan() {
    clearTimeout(timer);
    if (!enabled) return;
    const soonest = Math.min(outboxDueIn(), ...interviews.overview.get().unsent.map(dueIn));
    if (soonest === Infinity) return;
    timer = setTimeout(() => {
      if (outboxDueIn() === 0) void outbox.send(isEntryReady);
      void sending.send((interview) => dueIn(interview) === 0);
      plan();
    }, Math.ceil(soonest));
  }

  function onProgress() {
    const before = last;
    const { running, sent } = sending.progress.get();
    last = { running: running || outbox.state.get().running, sentCount: sent.length };
    if (last.sentCount > before.sentCount) backOff.reset();
    if (!before.running || last.running) return;
    backOff.lengthen();
    plan();
  }

  /**
   * Holds back only an interview that automatic sending queued, so that no Send data or Retry is
   * undone.
   */
  function takeOutOfQueue(id: string) {
    const interview = interviews.summary(id);
    const queued = sending.progress.get().steps[id]?.part === "queued";
    if (enabled && queued && interview && isReadyToSend(interview)) void sending.withdraw(id);
  }

  function setEnabled(value: boolean) {
    enabled = value;
    plan();
  }

  const subscriptions = [
    interviews.overview.subscribe(plan),
    sending.progress.subscribe(onProgress),
    outbox.state.subscribe(onProgress),
    outbox.state.subscribe(plan),
    backOff.watch(({ reconnected }) => {
      if (reconnected) void sending.clearFailures(({ cause }) => cause === "offline");
      plan();
    }),
  ];

  return {
    setEnabled,

    /** Whether anything is left that automatic sending would take. */
    hasWork: () =>
      enabled &&
      (interviews.overview.get().unsent.some(isReadyToSend) ||
        outbox.state.get().waiting.some(isEntryReady)),

    /** Sends without the usual waits, because timers stop once the app is in the background. */
    async sendNow() {
      if (!enabled) return;
      await Promise.all([
        sending.send((interview) => isReadyToSend(interview) && !isHeld(interview)),
        outbox.send(isEntryReady),
      ]);
    },

    /** Leaves an interview alone, as while it is reviewed. Returns the function that ends this. */
    hold(id: string) {
      const hold = { id };
      holds.add(hold);
      takeOutOfQueue(id);
      return () => {
        holds.delete(hold);
        plan();
      };
    },

    close() {
      subscriptions.forEach((stop) => stop());
      setEnabled(false);
    },
  };
}
