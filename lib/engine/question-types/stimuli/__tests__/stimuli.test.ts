import fc from "fast-check";

import { checkProject, createRandom, describeProject } from "@/lib/engine";

import { ask, definitionOf } from "../../touch/__tests__/one-question";
import { stimuliTypes } from "..";
import { tileOrder } from "../ad-puzzle";
import { addLeafTime } from "../flip-page";
import { sampleUpTo } from "../video-rating";

const FILES = {
  media_play: ["jingle.mp3"],
  tachistoscope: ["poster.jpg"],
  ad_puzzle: ["https://example.com/poster.PNG?size=large.mp4"],
  ad_recognition: ["https://example.com/spots/7"],
  video_rating: ["spot.mp4"],
  rotate360: ["1.jpg", "2.jpg", "3.jpg"],
  flip_page: ["1.jpg", "2.jpg", "3.jpg"],
};
const asking = (type, changes = {}) => ask(type, { mediaRefs: FILES[type], ...changes });
const checking = (type, changes = {}) =>
  checkProject(definitionOf(type, { mediaRefs: FILES[type], ...changes }));
const curve = (...values) => values.map((value, at) => ({ t: at * 500, value }));

describe.each(Object.keys(stimuliTypes))("%s with no params", (type) => {
  it("sends any of its random answers", () => {
    for (let seed = 0; seed < 10; seed++) {
      const { view, give } = asking(type);
      const value = stimuliTypes[type].random(view(), createRandom(seed));
      expect(give(value)).toEqual({ sent: value });
    }
  });

  it("blocks Next while required, until it is recorded as unplayable", () => {
    const { run, next } = asking(type);
    expect(next()).toEqual({ refused: expect.stringMatching(/^Please/) });
    run.setMissing("Q", "unplayable");
    expect(next()).toEqual({ sent: null });
  });
});

it.each([
  ["tachistoscope", { params: { durationMs: 99 } }, /durationMs.*100/],
  ["tachistoscope", { params: { durationMs: 10_001 } }, /durationMs.*10,?000/],
  ["tachistoscope", { mediaRefs: [] }, /mediaRefs/],
  [
    "tachistoscope",
    { mediaRefs: ["a.jpg", "b.jpg"] },
    /has 2 files, but this type takes at most 1/,
  ],
  [
    "ad_recognition",
    { mediaRefs: ["poster.jpg"] },
    /poster.jpg is a picture, but this type needs a video/,
  ],
  ["video_rating", { params: { min: 5, max: 5 } }, /min 5 is not below max 5/],
  ["media_play", { params: { maxPlays: 0 } }, /maxPlays/],
])("refuses a %s with %j", (type, changes, cause) => {
  expect(checking(type, changes)).toMatchObject({
    ok: false,
    problems: [{ message: expect.stringMatching(cause) }],
  });
});

it.each([
  ["media_play", { mustFinish: true }, null, "Please play it to the end"],
  [
    "media_play",
    { mustFinish: true },
    { playedMs: 900, plays: 1, finished: false },
    "Please play it to the end",
  ],
  [
    "flip_page",
    { mustFinish: true },
    [{ page: 2, ms: 900 }],
    "Please leaf through to the last page",
  ],
  ["rotate360", { max: 5 }, { rating: 6, framesSeen: 2 }, "Enter a number from 0 to 5"],
  ["video_rating", {}, [{ t: 500, value: 1 }], "This answer does not fit the question"],
])("an optional %s with %j refuses %j", (type, params, value, refused) => {
  expect(asking(type, { params, required: false }).give(value)).toEqual({ refused });
});

it("does not take an untouched slider for a required video's rating, but takes 0", () => {
  expect(asking("video_rating").give(curve(null, null))).toHaveProperty("refused");
  expect(asking("video_rating").give(curve(null, 0))).toHaveProperty("sent");
});

it("samples the slider as it stood at each 500 ms, however the video stalls or jumps", () => {
  const step = fc.record({ ms: fc.oneof(fc.constant(0), fc.nat(3000)), value: fc.nat(10) });
  fc.assert(
    fc.property(fc.array(step, { minLength: 1 }), (steps) => {
      const moves = [];
      let samples = [];
      let position = 0;
      for (const { ms, value } of steps) {
        position += ms;
        samples = sampleUpTo(samples, position, moves.at(-1)?.value ?? null);
        moves.push({ position, value });
      }
      const expected = [];
      for (let t = 0; t <= position; t += 500) {
        expected.push({ t, value: moves.findLast((move) => move.position < t)?.value ?? null });
      }
      expect(samples).toEqual(expected);
    }),
    { seed: 6 },
  );
});

it("uncovers every tile once, in an order that follows from the seed", () => {
  const order = tileOrder(7, 12);
  expect([...order].sort((a, b) => a - b)).toEqual([...Array(12).keys()]);
  expect(tileOrder(7, 12)).toEqual(order);
  expect(tileOrder(8, 12)).not.toEqual(order);
});

it("adds a second look at a page to its time", () => {
  const times = addLeafTime(addLeafTime(addLeafTime([], 1, 700), 2, 300.4), 1, 50);
  expect(times).toEqual([
    { page: 1, ms: 750 },
    { page: 2, ms: 300 },
  ]);
});

it.each([
  [
    "media_play",
    { playedMs: 900, plays: 1, finished: false },
    {},
    { playedMs: 900, plays: 1, finished: 0 },
  ],
  ["ad_recognition", { recognized: false }, {}, { recognized: 0, timingMs: null }],
  [
    "ad_puzzle",
    { recognized: true, tilesShown: 3, tilesTotal: 16 },
    { timingMs: 2400 },
    { recognized: 1, timingMs: 2400, tilesShown: 3, tilesTotal: 16 },
  ],
  ["video_rating", curve(null, 0, 5), { viewings: 2 }, { mean: 2.5, min: 0, max: 5, viewings: 2 }],
  ["video_rating", curve(null), {}, { mean: null, min: null, max: null, viewings: null }],
  ["flip_page", [{ page: 1, ms: 750 }], {}, { 1: 750, 2: null, 3: null }],
])("exports a %s of %j", (type, value, details, cells) => {
  const [{ exportColumns }] = describeProject(checking(type).project).questions;
  expect(
    Object.fromEntries(exportColumns.map(({ name, read }) => [name, read(value, details)])),
  ).toEqual(cells);
});
