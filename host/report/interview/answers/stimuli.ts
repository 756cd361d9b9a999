import { round } from "es-toolkit/math";

import { tileOrder } from "@/lib/engine/question-types/stimuli/ad-puzzle";
import {
  meanRating,
  ratingsOf,
  type RatingSample,
} from "@/lib/engine/question-types/stimuli/video-rating";
import { countOf } from "@/utils/format";

import { duration } from "../../fieldwork/words";
import { html, type Html } from "../../page/html";
import type { AnswerDrawings } from "./answer.types";
import { board, placeStyle } from "./marks";
import {
  amounts,
  given,
  remark,
  scaleEnd,
  slider,
  stimulusView,
  thumbnail,
  type ScaleEnds,
} from "./parts";

const beside = (stimulus: Html | undefined, ...findings: (Html | false)[]) =>
  html`<div class="beside">
    <div>${stimulus}</div>
    <div>${findings}</div>
  </div>`;

function recognition(recognized: boolean, timingMs: number | undefined) {
  if (!recognized) return given("Not recognised");
  return given(timingMs === undefined ? "Recognised" : `Recognised after ${duration(timingMs)}`);
}

/** A plain line, since a report may have thousands and a chart takes milliseconds to lay out. */
function ratingCurve(
  samples: readonly RatingSample[],
  { min, max, minLabel, maxLabel }: ScaleEnds,
) {
  const endMs = samples.at(-1)?.t || 1;
  const points = samples.flatMap(({ t, value }) =>
    value === null ? [] : `${round(t / endMs, 4)},${round((max - value) / (max - min), 4)}`,
  );
  return html`<div class="rating-curve">
    <p class="ends">${scaleEnd(max, maxLabel)}</p>
    <svg
      viewBox="0 0 1 1"
      preserveAspectRatio="none"
      role="img"
      aria-label="The rating along the film"
    >
      <polyline points="${points.join(" ")}" />
    </svg>
    <p class="ends">${scaleEnd(min, minLabel)}<bdi>${duration(endMs)}</bdi></p>
  </div>`;
}

export const stimulusAnswers = {
  media_play: ({ playedMs, plays, finished }, { mediaRefs }, context) =>
    beside(
      stimulusView(mediaRefs[0], context),
      given(finished ? "Played to the end" : "Not played to the end"),
      remark(`Started ${countOf(plays, "time")}, and played for ${duration(playedMs)} in all`),
    ),

  tachistoscope: ({ shownMs }, { mediaRefs, params }, context) =>
    beside(
      stimulusView(mediaRefs[0], context),
      given(`Shown for ${Math.round(shownMs)} ms`),
      remark(`The questionnaire asks for ${params.durationMs} ms`),
    ),

  ad_puzzle({ recognized, tilesShown, tilesTotal }, question, context) {
    const { rows, cols } = question.params;
    const covered = tileOrder(question.seed, rows * cols)
      .slice(tilesShown)
      .map((tile) => ({
        x: (tile % cols) / cols,
        y: Math.floor(tile / cols) / rows,
        width: 1 / cols,
        height: 1 / rows,
      }))
      .map((place) => html`<span class="cover-tile" style="${placeStyle(place)}"></span>`);
    return beside(
      board(question.mediaRefs[0], covered, context),
      recognition(recognized, question.timingMs),
      remark(`${tilesShown} of ${countOf(tilesTotal, "tile")} uncovered`),
    );
  },

  ad_recognition: ({ recognized }, { mediaRefs, timingMs }, context) =>
    beside(
      stimulusView(mediaRefs[0], context, timingMs),
      recognition(recognized, timingMs),
      timingMs !== undefined && remark("The film stands at that moment"),
    ),

  video_rating(samples, { mediaRefs, params, viewings = 1 }, context) {
    const ratings = ratingsOf(samples);
    return beside(
      stimulusView(mediaRefs[0], context),
      given(ratings.length > 0 ? `Mean rating ${meanRating(ratings)}` : "Not rated"),
      ratingCurve(samples, params),
      viewings > 1 && remark(`Watched ${viewings} times. This is the last rating.`),
    );
  },

  rotate360: ({ rating, framesSeen }, { mediaRefs, params }, context) =>
    beside(
      stimulusView(mediaRefs[0], context),
      slider(rating, params),
      remark(`Saw ${framesSeen} of ${countOf(mediaRefs.length, "view")}`),
    ),

  flip_page(times, { mediaRefs }, context) {
    const pages = mediaRefs.map((ref, at) => {
      const ms = times.find(({ page }) => page === at + 1)?.ms;
      return {
        name: html`${thumbnail(ref, context)}Page ${at + 1}`,
        value: ms,
        text: ms === undefined ? "not seen" : duration(ms),
      };
    });
    return amounts(pages, { min: 0, max: Math.max(...pages.map(({ value }) => value ?? 0)) });
  },
} satisfies Partial<AnswerDrawings>;
