import pLimit from "p-limit";

import type { AccountScope } from "@/lib/db/account-scope";
import { createListRepository } from "@/lib/db/list.repository";
import { createProjectCardRepository } from "@/lib/db/project-card.repository";
import type { DownloadedVersion, ProjectCard } from "@/lib/db/project.types";
import { createVersionRepository } from "@/lib/db/version.repository";
import { createSignal } from "@/utils/signal";

import { createListOpener } from "./open-lists";

export type ProjectService = ReturnType<typeof createProjectService>;

/** Undefined stands for a project that has no card. */
type CardChange = (card: ProjectCard | undefined) => ProjectCard | undefined;

/** The projects on this device. */
export function createProjectService(scope: AccountScope) {
  const repository = createProjectCardRepository(scope);
  const versions = createVersionRepository(scope);
  const cards = createSignal<readonly ProjectCard[]>([]);
  const unseen = createSignal<readonly ProjectCard[]>([]);
  const seen = new WeakSet<ProjectCard>();
  const inTurn = pLimit(1);
  let stored = new Map<string, ProjectCard>();
  let allReadable = false;
  let lastOpened: { id: string; withLists?: ReturnType<typeof createListOpener> } | undefined;

  function publish() {
    cards.set([...stored.values()].filter(({ removed }) => !removed));
    unseen.set([...stored.values()].filter((card) => card.unseenChange && !seen.has(card)));
  }

  async function load() {
    ({ records: stored, complete: allReadable } = await repository.readAll());
    publish();
  }

  /** Writes only if the card differs afterwards. */
  const changeCard = (id: string, change: CardChange): Promise<void> =>
    inTurn(async () => {
      const before = stored.get(id);
      const after = change(before);
      if (after === before || JSON.stringify(after) === JSON.stringify(before)) return;
      await (after ? repository.save(id, after) : repository.remove(id));
      if (after) stored.set(id, after);
      else stored.delete(id);
      publish();
    });

  /** Makes the next update download a questionnaire that could not be read. */
  async function forgetSource(versionId: string) {
    const owner = cards.get().find(({ snapshot }) => snapshot?.id === versionId);
    if (owner) await changeCard(owner.id, (card) => card && { ...card, source: undefined });
  }

  async function readVersion(id: string): Promise<DownloadedVersion> {
    const version = await versions.read(id);
    if (!version) throw new Error(`The questionnaire ${id} cannot be read`);
    return version;
  }

  return {
    cards,
    /** The cards with a change that the interviewer has not seen, also of removed projects. */
    unseen,
    changeCard,
    load: () => inTurn(load),

    card(id: string) {
      const card = stored.get(id);
      return card?.removed ? undefined : card;
    },

    /** Call this after a whole update, which has replaced every damaged card that is still needed. */
    removeDamagedCards: () =>
      inTurn(async () => {
        if (allReadable) return;
        await repository.removeDamaged();
        await load();
      }),

    async markChangesSeen() {
      const shown = unseen.get();
      // The banner goes at once, not after the last write.
      shown.forEach((card) => seen.add(card));
      unseen.set([]);
      const asSeen: CardChange = (card) => {
        if (!card || !seen.has(card)) return card;
        return card.removed ? undefined : { ...card, unseenChange: undefined };
      };
      await Promise.all(shown.map(({ id }) => changeCard(id, asSeen)));
    },

    markNoteRead: (id: string, noteAt: number) =>
      changeCard(
        id,
        (card) =>
          card && { ...card, unreadNotes: card.unreadNotes?.filter(({ at }) => at !== noteAt) },
      ),

    /** The same object comes back while the ids stay the same, so the engine's caches hold. */
    async openVersion(id: string, assignmentId?: string): Promise<DownloadedVersion> {
      const opening = lastOpened?.id === id ? lastOpened : { id };
      lastOpened = opening;
      try {
        opening.withLists ??= createListOpener(createListRepository(scope), await readVersion(id));
        return await opening.withLists(assignmentId);
      } catch (error) {
        await forgetSource(id);
        throw error;
      }
    },

    /**
     * The versions that new interviews may start on, or null when that is not known. The one last
     * opened counts, since its interview may not have been stored yet.
     */
    currentVersionIds(): string[] | null {
      const current = [...cards.get().map((card) => card.snapshot), lastOpened];
      return allReadable ? current.flatMap((version) => version?.id ?? []) : null;
    },
  };
}
