import type { Coordinates } from "@/lib/protocol/assignment";

import { duration } from "../../fieldwork/words";
import { html } from "../../page/html";
import type { AnswerContext, AnswerDrawings } from "./answer.types";
import { given, remark } from "./parts";

const notArrived = (name: string) =>
  html`<p class="absent">${name} has not arrived. Ask the interviewer to use Send data.</p>`;

export const describePosition = ({
  latitude,
  longitude,
  accuracyM,
}: Coordinates & { readonly accuracyM: number }) =>
  `${latitude.toFixed(5)}, ${longitude.toFixed(5)} (±${Math.round(accuracyM)} m)`;

export function recording(
  { mediaId, durationMs }: { readonly mediaId: string; readonly durationMs: number },
  name: string,
  files: AnswerContext["files"],
) {
  const address = files.get(mediaId);
  if (!address) return notArrived(name);
  return html`<figure class="recording">
    <figcaption>${name}, ${duration(durationMs)}</figcaption>
    <audio controls preload="metadata" src="${address}" data-media="${mediaId}"></audio>
  </figure>`;
}

function picture(mediaId: string, name: string, { files }: AnswerContext, caption?: string) {
  const address = files.get(mediaId);
  if (!address) return notArrived(name);
  return html`<figure>
    <a href="${address}"><img src="${address}" alt="${name}" /></a
    >${caption && html`<figcaption>${caption}</figcaption>`}
  </figure>`;
}

export const captureAnswers = {
  snapshot(ids, { takenEarlier }, context) {
    const photos = ids.map((id, at) => {
      const caption = takenEarlier?.includes(id) ? "Taken before the interview" : undefined;
      return picture(id, `Photo ${at + 1}`, context, caption);
    });
    return html`<div class="photos">${photos}</div>`;
  },

  signature: (ids, _, context) =>
    html`<div class="photos">${ids.map((id) => picture(id, "The signature", context))}</div>`,

  audio_record: (parts, _, { files }) =>
    html`${parts.map((part, at) => recording(part, `Recording ${at + 1}`, files))}`,

  location: (position) =>
    html`${given(describePosition(position))}${position.mocked && remark("An app made this position up")}`,
} satisfies Partial<AnswerDrawings>;
