import { z } from "zod";
import { flag } from "../../schema/fields.schema";
import type { ExportColumn } from "../question-type.types";
import { defineQuestionType, YES_NO_LABELS } from "../toolkit";

interface Photos {
  readonly value: readonly string[] | null;
  readonly takenEarlier?: readonly string[];
}

interface NewPhoto {
  readonly id: string;
  readonly earlier: boolean;
  /** A retake keeps the place of the photo that it replaces. */
  readonly replaces: string;
}

function marked(value: string[], earlierIds: readonly string[] = []) {
  return { value, takenEarlier: value.filter((id) => earlierIds.includes(id)) };
}

export function withPhoto({ value, takenEarlier = [] }: Photos, photo: NewPhoto) {
  const ids = value?.includes(photo.replaces)
    ? value.map((id) => (id === photo.replaces ? photo.id : id))
    : [...(value ?? []), photo.id];
  return marked(ids, photo.earlier ? [...takenEarlier, photo.id] : takenEarlier);
}

export function withoutPhoto({ value, takenEarlier }: Photos, unwanted: string) {
  return marked(value?.filter((id) => id !== unwanted) ?? [], takenEarlier);
}

function photoColumns(index: number, allowEarlier = false): ExportColumn<string[]>[] {
  const number = index + 1;
  const file: ExportColumn<string[]> = {
    name: String(number),
    label: `Photo ${number}`,
    kind: "media",
    read: (ids) => ids[index] ?? null,
  };
  const earlier: ExportColumn<string[]> = {
    name: `${number}_earlier`,
    label: `Photo ${number} was taken earlier`,
    kind: "number",
    valueLabels: YES_NO_LABELS,
    read(ids, { takenEarlier = [] }) {
      const id = ids[index];
      return id === undefined ? null : Number(takenEarlier.includes(id));
    },
  };
  return allowEarlier ? [file, earlier] : [file];
}

export const snapshot = defineQuestionType({
  description: "Photos taken with the device's camera.",
  params: z.strictObject({
    maxPhotos: z.int().min(1).max(20).default(1).describe("The most photos, up to 20."),
    allowEarlier: flag("Also offers a photo from the device's gallery, marked as taken earlier."),
  }),
  resolve: (params) => params,
  value: z.array(z.string().min(1)),
  kind: "list",
  check: (ids, { params: { maxPhotos } }) =>
    ids.length > maxPhotos ? { phrase: "photosTooMany", slots: { count: maxPhotos } } : null,
  replaces: (before, after) => before.some((id) => !after.includes(id)),
  mediaIds: (ids) => ids,
  random: ({ params }, random) =>
    Array.from({ length: random.int(1, params.maxPhotos) }, () => `photo-${random.int(0, 1e9)}`),
  exportColumns: ({ params: { maxPhotos, allowEarlier } }) =>
    Array.from({ length: maxPhotos }, (_, index) => photoColumns(index, allowEarlier)).flat(),
  summary: () => [
    {
      kind: "measures",
      measures: [{ code: "photos", label: "Photos taken", read: (ids) => ids.length }],
    },
  ],
});
