import type { AccountScope } from "./account-scope";
import { recordKind, storedRecord } from "./record";

const SEED_RECORD = recordKind<{ readonly seed: number }>();

/**
 * The seed of each project's next interview. An interview that is left untouched is never stored,
 * so with a new seed at each start an interviewer could try again until a draw suits them.
 */
export function createNextSeedRepository({ store, key }: AccountScope) {
  const seedOf = (projectId: string) =>
    storedRecord(SEED_RECORD, store, key(`next-seed/${projectId}`));
  return {
    /** The seed that no interview has used yet. If there is none, `fresh` becomes that seed. */
    async reserve(projectId: string, fresh: number): Promise<number> {
      const { record } = await seedOf(projectId).read();
      if (!record) await seedOf(projectId).write({ seed: fresh });
      return record?.seed ?? fresh;
    },
    markUsed: (projectId: string) => seedOf(projectId).remove(),
  };
}
