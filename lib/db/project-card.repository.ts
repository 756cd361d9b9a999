import type { AccountScope } from "./account-scope";
import type { ProjectCard } from "./project.types";
import { DAMAGED, recordKind, storedRecord } from "./record";

const CARDS_RECORD = recordKind<readonly ProjectCard[]>();

/** All cards share one small value, so a launch needs one read and no walk over the keys. */
export function createProjectCardRepository({ store, key }: AccountScope) {
  const cards = storedRecord(CARDS_RECORD, store, key("projects"));

  return {
    /** Null when the value is damaged or newer. The next update replaces a damaged one. */
    async read(): Promise<readonly ProjectCard[] | null> {
      const { status, record } = await cards.read().catch(() => DAMAGED);
      return status === "missing" ? [] : record;
    },
    save: cards.write,
  };
}
