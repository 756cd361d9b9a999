import pLimit from "p-limit";

import { toFailure } from "@/lib/api/failure";
import type { InterviewsApi } from "@/lib/api/interviews.api";
import type { AccountScope } from "@/lib/db/account-scope";
import type { SendCause } from "@/lib/db/interview.types";
import { createOutboxRepository, entryName, type OutboxEntry } from "@/lib/db/outbox.repository";
import type { DeviceCore } from "@/lib/device/device.types";
import { createSignal, type Signal } from "@/utils/signal";

import type { Sender } from "./outgoing-documents";
import { causeOf, isRetryable } from "./send-cause";

const ENTRIES_IN_FLIGHT = 10;

interface Dependencies {
  readonly scope: AccountScope;
  readonly api: Pick<InterviewsApi, "writeDocument">;
  readonly device: Pick<DeviceCore, "clock">;
  readonly sender: Sender;
  isErased(projectId: string, assignmentId: string): boolean;
}

/** `cause` says why the last attempt since launch failed. */
export type WaitingEntry = OutboxEntry & { readonly cause?: SendCause };

interface OutboxState {
  readonly running: boolean;
  readonly waiting: readonly WaitingEntry[];
}

export type OutboxService = ReturnType<typeof createOutboxService>;

/** Sends small documents other than interviews. Each stays until the server has confirmed it. */
export function createOutboxService({ scope, api, device, sender, isErased }: Dependencies) {
  const repository = createOutboxRepository(scope);
  const current = createSignal<OutboxState>({ running: false, waiting: [] });
  const state: Signal<OutboxState> = current;
  const lifetime = new AbortController();
  const inTurn = pLimit(1);

  const publish = (change: Partial<OutboxState>) => current.set({ ...state.get(), ...change });

  function replace(entry: OutboxEntry, replacement: WaitingEntry[]) {
    const others = state.get().waiting.filter((other) => entryName(other) !== entryName(entry));
    publish({ waiting: [...others, ...replacement] });
  }

  async function remove(entry: OutboxEntry) {
    await repository.remove(entry);
    replace(entry, []);
  }

  const fieldsOf = ({ collection, document }: OutboxEntry) =>
    collection === "visits" && isErased(document.projectId, document.assignmentId)
      ? { ...document, note: null }
      : document;

  async function run(chosen: (entry: WaitingEntry) => boolean) {
    const entries = state.get().waiting.filter(chosen);
    if (entries.length === 0) return;
    let networkFailed = false;

    async function sendEntry(entry: WaitingEntry) {
      if (networkFailed) return;
      const document = { ...fieldsOf(entry), ...sender, sentAt: new Date(device.clock.now()) };
      try {
        await api.writeDocument(entry.collection, document, { signal: lifetime.signal });
        await remove(entry);
      } catch (error) {
        const cause = causeOf(toFailure(error), "answers");
        networkFailed ||= isRetryable(cause);
        replace(entry, [{ ...entry, cause }]);
      }
    }

    publish({ running: true });
    await pLimit(ENTRIES_IN_FLIGHT).map(entries, sendEntry);
    publish({ running: false });
  }

  return {
    state,
    remove,
    load: async () => publish({ waiting: await repository.readAll() }),

    /** Resolves once the entry would survive a kill. It rejects if the device cannot store it. */
    async add(entry: OutboxEntry) {
      await repository.save(entry);
      replace(entry, [entry]);
    },

    /** Resolves once the chosen entries are sent or have failed. It never rejects. */
    send: (chosen: (entry: WaitingEntry) => boolean = () => true) => inTurn(run, chosen),

    close() {
      lifetime.abort();
      return inTurn(() => undefined);
    },
  };
}
