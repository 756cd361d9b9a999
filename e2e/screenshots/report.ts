import { chromium } from "@playwright/test";
import { clamp, mapValues } from "es-toolkit";
import { mkdtempSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";

import { createRandom } from "@/lib/engine";

import { launchOptions, PHONE } from "../support/browser";
import { sampleResults } from "../support/results";

const VIEWS = [
  { viewport: PHONE, at: "" },
  { viewport: { width: 1180, height: 844 }, at: "#WORLDS" },
  { viewport: PHONE, at: "#POSITION" },
];

const [HEADLIGHT, WHEEL, ROOF, TAIL, SILL] = [
  { x: 0.9, y: 0.53 },
  { x: 0.76, y: 0.64 },
  { x: 0.45, y: 0.3 },
  { x: 0.1, y: 0.48 },
  { x: 0.5, y: 0.66 },
];
const MARKED = [
  [HEADLIGHT, HEADLIGHT, WHEEL, ROOF],
  [TAIL, TAIL, SILL],
];
const PLACED = [
  { x: 0.28, y: 0.74 },
  { x: 0.64, y: 0.58 },
  { x: 0.72, y: 0.24 },
  { x: 0.27, y: 0.36 },
];

/** Random marks cover a picture evenly, which those of people never do. This gathers them in a few places. */
function withOpinions(random) {
  const near = (spot, reach) =>
    mapValues(spot, (at) => clamp(at + reach * (random.fraction() - random.fraction()), 0, 1));
  const pens = new Set();
  const opinions = {
    EXTERIOR: (marks) =>
      marks.map(({ code }) => ({
        code,
        ...near(random.pick(MARKED[[...pens.add(code)].indexOf(code)]), 0.11),
      })),
    POSITION: (spots) =>
      Object.fromEntries(
        Object.keys(spots)
          .sort()
          .map((code, at) => [code, near(PLACED[at], 0.28)]),
      ),
    WORLDS(places) {
      const cars = [...new Set(Object.values(places).flat())].sort();
      return Object.fromEntries(
        Object.keys(places)
          .sort()
          .map((place, at) => [
            place,
            random.int(0, 2) > 0 ? [cars[at % cars.length]] : places[place],
          ]),
      );
    },
  };
  const adjusted = ({ questionId, value }) => (value && opinions[questionId]?.(value)) ?? value;
  return (content) => ({
    ...content,
    answers: content.answers.map((answer) => ({ ...answer, value: adjusted(answer) })),
  });
}

/** The car clinic's simulated results, on two phones and a desktop. */
export async function reportPictures() {
  const folder = mkdtempSync(path.join(tmpdir(), "fieldlark-report-"));
  const browser = await chromium.launch(launchOptions());
  try {
    const address = await sampleResults("car-clinic", 160, folder, {
      adjust: withOpinions(createRandom(1)),
    });
    const pictures = [];
    for (const { viewport, at } of VIEWS) {
      const page = await browser.newPage({ viewport, deviceScaleFactor: 2 });
      await page.goto(address + at);
      pictures.push(await page.screenshot());
    }
    return pictures;
  } finally {
    await browser.close();
    rmSync(folder, { recursive: true });
  }
}
