import type { OptionView, QuestionView } from "@/lib/engine";
import { stimulusKind } from "@/lib/engine/question-types/stimuli/stimulus-files";
import { labelWithOther, rowName } from "@/lib/engine/text/answer-text";

import { cssShare } from "../../fieldwork/parts";
import { html, type Html } from "../../page/html";
import type { AnswerContext } from "./answer.types";

export interface ScaleEnds {
  readonly min: number;
  readonly max: number;
  readonly minLabel?: string;
  readonly maxLabel?: string;
}

/** Of a longer list, only what was chosen or filled in is shown. */
export const LONGEST_FULL_LIST = 25;

export const given = (text: string | number) =>
  html`<p class="given"><span class="typed">${text}</span></p>`;

export const remark = (text: string) => html`<p class="remark">${text}</p>`;

export function thumbnail(ref: string | undefined, { stimulus }: AnswerContext) {
  const address = stimulus(ref);
  return address && html`<img class="thumbnail" src="${address}" alt="" />`;
}

/** An option's picture and label, with what was typed for it. */
export function item(
  option: OptionView,
  context: AnswerContext,
  other: QuestionView["other"] = {},
) {
  const label = labelWithOther({ code: option.code, label: rowName(option) }, other);
  return html`${thumbnail(option.imageRef, context)}<bdi>${label}</bdi>`;
}

/** A questionnaire's picture, or a player for its sound or film that stands at `atMs`. */
export function stimulusView(ref: string | undefined, { stimulus }: AnswerContext, atMs = 0) {
  if (!ref) return undefined;
  const address = stimulus(ref);
  if (!address) return remark(`Not copied into this report: ${ref}`);
  const kind = stimulusKind(address);
  if (kind === "sound") return html`<audio controls preload="metadata" src="${address}"></audio>`;
  return kind === "video"
    ? html`<video controls preload="metadata" src="${address}#t=${atMs / 1000}"></video>`
    : html`<img class="stimulus" src="${address}" alt="${ref}" />`;
}

export const scaleEnd = (value: number, label?: string) =>
  html`<bdi>${value}${label && ` = ${label}`}</bdi>`;

export const scaleEnds = ({ min, max, minLabel, maxLabel }: ScaleEnds) =>
  html`<p class="ends">${scaleEnd(min, minLabel)}${scaleEnd(max, maxLabel)}</p>`;

export const track = (value: number, { min, max }: ScaleEnds) =>
  html`<span class="track" style="--at:${cssShare((value - min) / (max - min))}"></span>`;

export const slider = (value: number, scale: ScaleEnds) =>
  html`<div class="slider">${given(value)}${track(value, scale)}${scaleEnds(scale)}</div>`;

interface Amount {
  readonly name: Html;
  readonly value: number | undefined;
  readonly text?: string;
}

/** A row for each item, with its place on one scale. */
export const amounts = (rows: readonly Amount[], scale: ScaleEnds) =>
  html`<div class="amounts">
    ${rows.map(({ name, value, text }) => html`<span>${name}</span>${value === undefined ? html`<span></span>` : track(value, scale)}<b>${text ?? value ?? "–"}</b>`)}${(scale.minLabel ?? scale.maxLabel) && scaleEnds(scale)}
  </div>`;

export const tick = (isChosen: boolean, shape: "radio" | "box" = "radio") =>
  isChosen
    ? html`<i class="${shape} on" role="img" aria-label="Chosen"></i>`
    : html`<i class="${shape}"></i>`;
