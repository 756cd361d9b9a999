import type { DocumentData, DocumentSnapshot, Firestore } from "firebase-admin/firestore";
import { z } from "zod";

import { paths } from "@/lib/protocol/paths";
import { filmShapesSchema, type FilmShapes } from "@/lib/protocol/project-list";

import { revisionOf } from "./grants";

// The shapes have a document of their own. In the project's document they would change its content
// hash, so publishing an unchanged questionnaire again would make a new version.

const filesSchema = z.array(z.object({ sha256: z.string(), contentType: z.string() })).catch([]);

export const isFilm = (file: { contentType: string }) => file.contentType.startsWith("video/");

export async function saveFilmShapes(db: Firestore, projectId: string, shapes: FilmShapes) {
  if (Object.keys(shapes).length === 0) return;
  await db.doc(paths.filmShapes(projectId)).set(shapes, { merge: true });
}

/** The shapes of the films that this project document lists. */
export async function readFilmShapes(
  db: Firestore,
  projectId: string,
  document: DocumentData,
): Promise<FilmShapes | undefined> {
  const films = filesSchema.parse(document.files).filter(isFilm);
  if (films.length === 0) return undefined;
  const stored = await db.doc(paths.filmShapes(projectId)).get();
  const shapes = Object.entries(filmShapesSchema.parse(stored.data()));
  return Object.fromEntries(shapes.filter(([hash]) => films.some(({ sha256 }) => sha256 === hash)));
}

/** Shapes can be added while the project's document stays the same, so devices compare both. */
export async function downloadRevisions(db: Firestore, projects: readonly DocumentSnapshot[]) {
  const docs = projects.map(({ id }) => db.doc(paths.filmShapes(id)));
  const shapes = docs.length > 0 ? await db.getAll(...docs) : [];
  return projects.map((project, at) => `${revisionOf(project)}/${revisionOf(shapes[at])}`);
}
