import type { AccountScope } from "@/lib/db/account-scope";
import type { InterviewRepository } from "@/lib/db/interview.repository";
import type { InterviewSummary } from "@/lib/db/interview.types";
import { mayBeOnServer } from "@/lib/db/interviews/interview-summary";
import { utf8Length } from "@/lib/engine/stored-size";

import type { SendService } from "./send.service";

export type DeleteResult =
  | "deleted"
  /** Sending began after the interviewer was asked. Ask again, and say so. */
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
  readonly sending: Pick<SendService, "withdraw">;
  afterDeleting(deleted?: InterviewSummary): Promise<unknown>;
}

export function createStorageService({ scope, interviews, sending, afterDeleting }: Dependencies) {
  const { store, files } = scope;
  /** What is left over now is cleared after the next deletion or update. */
  const tidyUp = (deleted?: InterviewSummary) => afterDeleting(deleted).catch(() => undefined);

  function objectionTo(confirmed: InterviewSummary): DeleteResult | null {
    const now = interviews.summary(confirmed.id);
    if (!now || now.state === "sent") return "already_sent";
    return mayBeOnServer(now) && !mayBeOnServer(confirmed) ? "reached_server" : null;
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
      if (!objectionTo(confirmed)) await sending.withdraw(confirmed.id);
      const objection = objectionTo(confirmed);
      if (objection) return objection;
      await interviews.remove(confirmed.id);
      await tidyUp(confirmed);
      return "deleted";
    },

    async deleteSent() {
      await interviews.purgeSent();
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
