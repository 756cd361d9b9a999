import type { AccountScope } from "./account-scope";
import type { ProjectCard } from "./project.types";
import { decodeRecord, encodeRecord } from "./record";

/** All cards share one small value, so a launch needs one read and no walk over the keys. */
export function createProjectCardRepository({ store, key }: AccountScope) {
  const cardsKey = key("projects");

  return {
    /** Null when the value is there but cannot be read. The next update writes it afresh. */
    async read(): Promise<readonly ProjectCard[] | null> {
      const text = await store.getItem(cardsKey).catch(() => "");
      return text === null ? [] : decodeRecord<ProjectCard[]>(text);
    },
    save: (cards: readonly ProjectCard[]) => store.setItem(cardsKey, encodeRecord(cards)),
  };
}
