import { z } from "zod";
import { flag } from "../../schema/fields.schema";
import { defineQuestionType, YES_NO_LABELS } from "../toolkit";
import { checkStimuli } from "./stimulus-files";

export const mediaPlay = defineQuestionType({
  description: "Plays the sound or video in mediaRefs, and keeps how much of it was played.",
  params: z.strictObject({
    mustFinish: flag("Next is refused until it has been played to the end."),
    maxPlays: z.int().min(1).optional().describe("How often it can be played."),
    soundOnly: flag("Says that an address with no file ending is a sound, not a video."),
  }),
  resolve: (params) => params,
  value: z.strictObject({
    playedMs: z.number().min(0),
    plays: z.int().min(0),
    finished: z.boolean(),
  }),
  kind: { fields: ["playedMs", "plays", "finished"] },
  measured: true,
  needs: { media: 1 },
  checkDefinition: ({ mediaRefs }) => checkStimuli(mediaRefs, ["sound", "video"]),
  check({ plays, finished }, { params: { mustFinish, maxPlays = Infinity } }) {
    if (plays > maxPlays) return { phrase: "invalidAnswer" };
    return mustFinish && !finished ? { phrase: "playToEnd" } : null;
  },
  unanswered({ params, required }) {
    if (params.mustFinish) return { phrase: "playToEnd" };
    return required ? { phrase: "playFirst" } : null;
  },
  random({ params: { maxPlays = 2 } }, random) {
    const plays = random.int(1, maxPlays);
    return { playedMs: plays * random.int(5_000, 30_000), plays, finished: true };
  },
  exportColumns: () => [
    { name: "playedMs", label: "Time played in ms", kind: "number", read: (play) => play.playedMs },
    { name: "plays", label: "Times played", kind: "number", read: (play) => play.plays },
    {
      name: "finished",
      label: "Played to the end",
      kind: "number",
      valueLabels: YES_NO_LABELS,
      read: (play) => Number(play.finished),
    },
  ],
  summary: () => [
    {
      kind: "measures",
      measures: [
        {
          code: "finished",
          label: "Played to the end",
          isShare: true,
          read: (play) => Number(play.finished),
        },
        { code: "time", label: "Time played", unit: "s", read: (play) => play.playedMs / 1000 },
        { code: "plays", label: "Times played", read: (play) => play.plays },
      ],
    },
  ],
});
