import pLimit from "p-limit";

import type { AccountScope } from "@/lib/db/account-scope";
import { createProjectCardRepository } from "@/lib/db/project-card.repository";
import type { ProjectCard, DownloadedVersion } from "@/lib/db/project.types";
import { createVersionRepository } from "@/lib/db/version.repository";
import { createSignal } from "@/utils/signal";

export type ProjectService = ReturnType<typeof createProjectService>;

/** The projects on this device. */
export function createProjectService(scope: AccountScope) {
  const repository = createProjectCardRepository(scope);
  const versions = createVersionRepository(scope);
  const cards = createSignal<readonly ProjectCard[]>([]);
  const inTurn = pLimit(1);
  let readable = false;
  let lastOpened: { id: string; version?: DownloadedVersion } | undefined;

  function replaceCards(
    ids: readonly string[],
    replacement: readonly ProjectCard[],
  ): Promise<void> {
    return inTurn(async () => {
      const next = [...cards.get().filter((card) => !ids.includes(card.id)), ...replacement];
      await repository.save(next);
      readable = true;
      cards.set(next);
    });
  }

  return {
    cards,
    card: (id: string) => cards.get().find((card) => card.id === id),
    saveCards: (changed: readonly ProjectCard[]) =>
      replaceCards(
        changed.map(({ id }) => id),
        changed,
      ),
    removeCard: (id: string) => replaceCards([id], []),

    async load() {
      const stored = await repository.read();
      readable = stored !== null;
      cards.set(stored ?? []);
    },

    /** The same object comes back while the id stays the same, so the engine's caches hold. */
    async openVersion(id: string): Promise<DownloadedVersion> {
      const opening = lastOpened?.id === id ? lastOpened : { id };
      lastOpened = opening;
      const version = opening.version ?? (await versions.read(id));
      if (!version) throw new Error(`The questionnaire ${id} cannot be read`);
      opening.version = version;
      return version;
    },

    /**
     * The versions that new interviews may start on, or null when that is not known. The one last
     * opened counts, since its interview may not have been stored yet.
     */
    currentVersionIds(): string[] | null {
      const current = [...cards.get().map((card) => card.snapshot), lastOpened];
      return readable ? current.flatMap((version) => version?.id ?? []) : null;
    },
  };
}
