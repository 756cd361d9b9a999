import type { AccountScope } from "../account-scope";
import type { DamagedInterview, Interview, InterviewSummary } from "../interview.types";
import { createInterviewCopies } from "./interview-copies";
import { createInterviewKeys } from "./interview-keys";
import { createInterviewMedia } from "./interview-media";
import { INTERVIEW_RECORD } from "./interview-record";
import { summarise } from "./interview-summary";
import { createSentArchive } from "./sent-archive";

interface Inventory {
  readonly summaries: InterviewSummary[];
  readonly damaged: DamagedInterview[];
  /** Interviews that were restored from their copies, and that the store refused to write. */
  readonly unwritten: Interview[];
}

export type InterviewStorage = ReturnType<typeof createInterviewStorage>;

const sum = async (sizes: Promise<number>[]) =>
  (await Promise.all(sizes)).reduce((total, size) => total + size, 0);

/** The four places that hold an interview, and the steps that must touch them in a safe order. */
export function createInterviewStorage(scope: AccountScope) {
  const { files } = scope;
  const keys = createInterviewKeys(scope);
  const copies = createInterviewCopies(scope);
  const media = createInterviewMedia(scope);
  const archive = createSentArchive(scope);
  const deletions = scope.path("interviews/deleting");

  /** The copy is deleted first, so that the interview cannot be restored from it. */
  async function erase(id: string) {
    // The marker lets the next launch finish the deletion after a kill. A full disk must not
    // prevent deleting.
    await files.writeText(`${deletions}/${id}`, "").catch(() => undefined);
    try {
      await copies.remove(id);
      await keys.remove(id);
      await media.remove(id);
    } finally {
      await files.remove(`${deletions}/${id}`);
    }
  }

  async function describeDamaged(id: string): Promise<DamagedInterview> {
    const [stored, copy] = await Promise.all([keys.read(id), copies.read(id)]);
    if (stored.status === "newer" || copy.status === "newer")
      return { id, hasCopy: false, newer: true };
    return { id, hasCopy: copy.status === "ok" };
  }

  /** Finishes interrupted deletions, then restores the interviews that the store has lost. */
  async function takeInventory(): Promise<Inventory> {
    await Promise.all((await files.list(deletions)).map(erase));
    const [stored, copied] = await Promise.all([keys.ids(), copies.ids(), archive.load()]);
    const inventory: Inventory = { summaries: [], damaged: [], unwritten: [] };

    async function check(id: string) {
      const { record: interview } = await keys.read(id);
      if (interview) inventory.summaries.push(summarise(interview));
      else inventory.damaged.push(await describeDamaged(id));
    }

    async function restore(id: string) {
      const { record: copy } = await copies.read(id);
      if (!copy) return void inventory.damaged.push(await describeDamaged(id));
      await keys
        .write(id, INTERVIEW_RECORD.encode(copy))
        .catch(() => inventory.unwritten.push(copy));
      inventory.summaries.push(summarise(copy));
    }

    const present = new Set(stored);
    const lost = copied.filter((id) => !present.has(id));
    await Promise.all([...stored.map(check), ...lost.map(restore)]);
    return inventory;
  }

  /** Files count as unsent unless their interview is known to be sent. Purging uses the same rule. */
  async function measure(unsentIds: readonly string[], sentInStore: readonly string[]) {
    const sent = new Set([...(await archive.ids()), ...sentInStore]);
    unsentIds.forEach((id) => sent.delete(id));
    const withUnsentMedia = (await media.interviewIds()).filter((id) => !sent.has(id));
    const unsentMedia = await sum(withUnsentMedia.map(media.sizeBytes));
    return {
      unsentBytes:
        unsentMedia + (await sum([copies.sizeBytes(), ...unsentIds.map(keys.sizeBytes)])),
      sentBytes: (await sum([media.totalBytes(), archive.sizeBytes()])) - unsentMedia,
      sentCount: sent.size,
    };
  }

  return { keys, copies, media, archive, erase, describeDamaged, takeInventory, measure };
}
