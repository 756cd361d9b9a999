import type { AnswerSource, MissingReason } from "@/lib/engine";

export const reviewWording = {
  title: "Review",
  readOnly: "Read only",
  started: "Started",
  duration: "Duration",
  version: "Version",
  language: "Language",
  endReason: "Ended because",
  noConsent: "Consent was refused",
  quotaCells: "Quota cells",
  note: "Interviewer's note",
  skipped: "Left unanswered",
  yes: "Yes",
  no: "No",
  changes: (count: number) => (count === 1 ? "Changed once" : `Changed ${count} times`),
  empty: { title: "No answers", message: "This interview ended before any answer was kept." },
  unreadable: {
    title: "This interview cannot be opened",
    message: "It was deleted, or it cannot be read on this device. Go back to see the others.",
  },
} as const;

export const missingLabels: Record<MissingReason, string> = {
  dont_know: "Don't know",
  refused: "No answer",
  unplayable: "Could not be shown",
};

export const sourceLabels: Record<AnswerSource, string> = {
  preset: "Preset",
  carried: "Kept from the last interview",
  auto: "Answered by itself",
};
