import { utf8Length } from "@/lib/engine/stored-size";

import type { AccountScope } from "../account-scope";
import type { Interview } from "../interview.types";
import { DAMAGED, type Reading } from "../record";
import { INTERVIEW_RECORD, wholeInterview } from "./interview-record";

/** Android writes a value above 2 MB and then cannot read it back. */
const MAX_VALUE_BYTES = 2_000_000;
const MAX_BYTES_PER_CHARACTER = 3;

/** Unsent interviews in the store, one key each, so that an answer rewrites no other interview. */
export function createInterviewKeys({ store, key }: AccountScope) {
  const prefix = key("interviews/");
  const readText = (id: string) => store.getItem(prefix + id).catch(() => null);

  return {
    remove: (id: string) => store.removeItem(prefix + id),
    sizeBytes: async (id: string) => utf8Length((await readText(id)) ?? ""),

    async ids() {
      const keys = await store.getAllKeys();
      return keys
        .filter((name) => name.startsWith(prefix))
        .map((name) => name.slice(prefix.length));
    },

    /** One at a time, since on Android one unreadable value fails a whole `multiGet`. */
    async read(id: string): Promise<Reading<Interview>> {
      const reading = await store.getItem(prefix + id).then(INTERVIEW_RECORD.decode, () => DAMAGED);
      return wholeInterview(reading, id);
    },

    async write(id: string, encoded: string) {
      const mayBeTooLarge = encoded.length * MAX_BYTES_PER_CHARACTER > MAX_VALUE_BYTES;
      if (mayBeTooLarge && utf8Length(encoded) > MAX_VALUE_BYTES) {
        throw new Error("The interview is larger than this device can store");
      }
      await store.setItem(prefix + id, encoded);
    },
  };
}
