import type { DocumentData } from "firebase-admin/firestore";
import { z } from "zod";

import { projectNoteSchema, type ProjectNote } from "@/lib/protocol/project-list";

import { isSameOwner, type Owner } from "./project-access";

const NOTES_KEPT = 10;

/** It is a document of its own, because app 1.0 hashes every unknown field of a project. */
const notesDocumentSchema = z.object({
  owner: z.object({ licensee: z.number(), company: z.string() }),
  notes: z.array(projectNoteSchema),
});

/** Oldest first. Notes do not follow a project to another company. */
export function notesFor(owner: Owner, document: DocumentData | undefined): ProjectNote[] {
  const stored = notesDocumentSchema.safeParse(document).data;
  return stored && isSameOwner(stored.owner, owner) ? stored.notes : [];
}

export function withNote(
  owner: Owner,
  document: DocumentData | undefined,
  note: Omit<ProjectNote, "at">,
): z.infer<typeof notesDocumentSchema> {
  const notes = notesFor(owner, document);
  const last = notes.at(-1);
  if (last?.text === note.text && last.version === note.version) return { owner, notes };
  // Devices ask for the notes after a time, so it must rise even if the host's clock is behind.
  const at = Math.max(Date.now(), (last?.at ?? 0) + 1);
  return { owner, notes: [...notes, { ...note, at }].slice(-NOTES_KEPT) };
}
