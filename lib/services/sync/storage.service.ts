import type { AccountScope } from "@/lib/db/account-scope";
import type { InterviewRepository } from "@/lib/db/interview.repository";
import type { InterviewSummary } from "@/lib/db/interview.types";
import { mayBeOnServer } from "@/lib/db/interviews/interview-summary";
import type { DeviceCore } from "@/lib/device/device.types";
import { utf8Length } from "@/lib/engine/stored-size";

import { deletionTrace } from "./deletion-trace";
import type { OutboxService } from "./outbox.service";
import type { SendService } from "./send.service";

export type DeleteResult =
  | "deleted"
  /** Sending began after the confirmation was shown, so the interviewer must be asked again. */
  | "reached_server"
  | "already_sent";

export interface StorageUse {
  /** All that this account has on the device: interviews, projects and their stimuli. */
  readonly totalBytes: number;
  readonly unsentBytes: number;
  /** What "Delete sent local data" frees. */
  readonly sentBytes: number;
  readonly sentCount: number;
  readonly freeBytes: number;
}

interface Dependencies {
  readonly scope: AccountScope;
  readonly interviews: InterviewRepository;
  readonly sending: Pick<SendService, "withdraw" | "forgetLastRun">;
  readonly outbox: Pick<OutboxService, "state" | "add" | "remove">;
  readonly device: Pick<DeviceCore, "clock">;
  beforeSent(interview: InterviewSummary): Promise<void>;
  afterDeleting(deleted?: InterviewSummary): Promise<unknown>;
}

export function createStorageService(dependencies: Dependencies) {
  const { scope, interviews, sending, outbox, device, beforeSent, afterDeleting } = dependencies;
  const { store, files } = scope;
  /** What is left over now is cleared after the next deletion or update. */
  const tidyUp = (deleted?: InterviewSummary) => afterDeleting(deleted).catch(() => undefined);

  function reasonToRefuse(confirmed: InterviewSummary): DeleteResult | null {
    const now = interviews.summary(confirmed.id);
    if (!now || now.state === "sent") return "already_sent";
    return mayBeOnServer(now) && !mayBeOnServer(confirmed) ? "reached_server" : null;
  }

  /** The trace is stored first, so that killing the app cannot delete an interview unseen. */
  async function removeLeavingTrace(id: string) {
    const interview = await interviews.get(id);
    if (!interview || interview.practice) return interviews.remove(id);

    const trace = deletionTrace(interview, device.clock.now());
    const addTrace = () =>
      outbox.add(trace).then(
        () => true,
        () => false,
      );
    const added = await addTrace();
    try {
      await interviews.remove(id);
    } catch (error) {
      if (await interviews.get(id)) await outbox.remove(trace);
      throw error;
    }
    // On a full disk there is room for the trace only now.
    if (!added) await addTrace();
  }

  async function bytesInStore(): Promise<number> {
    let total = 0;
    for (const key of await store.getAllKeys()) {
      if (!key.startsWith(scope.key(""))) continue;
      total += utf8Length((await store.getItem(key).catch(() => null)) ?? "");
    }
    return total;
  }

  return {
    /** `confirmed` is the interview as it was when the interviewer was asked. */
    async deleteUnsent(confirmed: InterviewSummary): Promise<DeleteResult> {
      if (!reasonToRefuse(confirmed)) await sending.withdraw(confirmed.id);
      const objection = reasonToRefuse(confirmed);
      if (objection) return objection;
      const deleted = interviews.summary(confirmed.id) ?? confirmed;
      // The server goes on counting answers that have arrived, so the device must too.
      if (deleted.delivery === "confirmed") await beforeSent(deleted);
      await removeLeavingTrace(deleted.id);
      await tidyUp(deleted);
      return "deleted";
    },

    /** Removes the interviews whose deletion a kill cut off after the trace was stored. */
    async finishDeletions() {
      for (const { collection, document } of outbox.state.get().waiting) {
        const left = collection === "deletions" && interviews.summary(document.id);
        if (left) await interviews.remove(left.id).catch(() => undefined);
      }
    },

    async deleteSent() {
      await interviews.purgeSent();
      sending.forgetLastRun();
      await tidyUp();
    },

    async measure(): Promise<StorageUse> {
      const accountFolder = scope.path("").replace(/\/$/, "");
      return {
        ...(await interviews.measure()),
        totalBytes: (await files.folderSize(accountFolder)) + (await bytesInStore()),
        freeBytes: await files.freeBytes(),
      };
    },
  };
}
