import { createContext, use } from "react";

import { createPhrases, own, type Phrases } from "@/lib/engine";
import type { OpenedMedia } from "@/lib/services/interview/live-interview.types";

export interface Room {
  /** Of the question's own content. */
  readonly width: number;
  /** Of the part of the screen that scrolls. */
  readonly height: number;
}

export const PhrasesContext = createContext<Phrases>(createPhrases({}));
export const StimuliContext = createContext<Readonly<Record<string, string>>>({});
export const MediaContext = createContext<Readonly<Record<string, OpenedMedia>>>({});
export const RoomContext = createContext<Room>({ width: 0, height: 0 });

export function usePhrases(): Phrases {
  return use(PhrasesContext);
}

export function useRoom(): Room {
  return use(RoomContext);
}

/** The local address of a picture, sound or video of the questionnaire. Null if it is missing. */
export function useStimulusUri(ref: string | undefined): string | null {
  const stimuli = use(StimuliContext);
  return ref === undefined ? null : (own(stimuli, ref) ?? null);
}

export function useStimulusUris(refs: readonly string[]): (string | null)[] {
  const stimuli = use(StimuliContext);
  return refs.map((ref) => own(stimuli, ref) ?? null);
}

/** A photo or a recording of this interview. Null if its file is missing. */
export function useMediaFile(mediaId: string): OpenedMedia | null {
  return own(use(MediaContext), mediaId) ?? null;
}
