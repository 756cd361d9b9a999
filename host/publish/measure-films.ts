import { ALL_FORMATS, FilePathSource, Input } from "mediabunny";

import type { FilmShapes } from "@/lib/protocol/project-list";
import { isFilm } from "@/server/film-shapes";

import type { HashedFile } from "./upload-files";

/** Width divided by height, after the rotation that the film asks of its player. */
async function displayedShape(location: string): Promise<number | null> {
  const input = new Input({ source: new FilePathSource(location), formats: ALL_FORMATS });
  try {
    const track = await input.getPrimaryVideoTrack();
    return track && (await track.getDisplayWidth()) / (await track.getDisplayHeight());
  } catch {
    // A device may still play a film that cannot be read here. It then uses the player's size.
    return null;
  } finally {
    input.dispose();
  }
}

export async function measureFilms(files: readonly HashedFile[]): Promise<FilmShapes> {
  const shapes: FilmShapes = {};
  for (const { location, sha256 } of files.filter(isFilm)) {
    const shape = await displayedShape(location);
    if (shape) shapes[sha256] = shape;
  }
  return shapes;
}
