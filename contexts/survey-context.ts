import { createContext, use } from "react";

import { createPhrases, own, type LanguageView, type Phrases } from "@/lib/engine";
import { DEFAULT_LANGUAGE } from "@/lib/engine/text/languages";
import type { MediaLibrary, OpenedMedia } from "@/lib/services/interview/live-interview.types";
import type { Stimuli } from "@/lib/services/interview/open-files";

/** What a control can fill and still be in view together with its question's text. */
export interface Room {
  readonly width: number;
  readonly height: number;
  /** The text stands beside the control, as on a phone on its side. */
  readonly besideText?: boolean;
}

export const LanguageContext = createContext<LanguageView>({
  code: DEFAULT_LANGUAGE,
  rightToLeft: false,
  phrases: createPhrases({}),
});
export const StimuliContext = createContext<Stimuli>({});
/** Each published film's displayed width divided by its height, by its local address. */
export const FilmShapesContext = createContext<Readonly<Record<string, number>>>({});
export const MediaContext = createContext<MediaLibrary>({});
export const RoomContext = createContext<Room>({ width: 0, height: 0 });
/** How many of a question's options are drawn before a new page is showing. */
export const FirstOptionsContext = createContext(Infinity);

export function usePhrases(): Phrases {
  return use(LanguageContext).phrases;
}

export function useLanguageCode(): string {
  return use(LanguageContext).code;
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
