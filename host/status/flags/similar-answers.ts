import { median, range } from "es-toolkit/math";

import type { Project } from "@/lib/engine";
import { fractionFor } from "@/lib/engine/ordering/random";

import { entryOf } from "../../maps";
import type { Detector } from "../field-status.types";
import { printOf, type AnswerPrint } from "./answer-prints";

const LEAST_ITEMS = 8;
const LEAST_SHARE = 0.85;
/** Among all pairs of an honest project, chance should reach the bar once in this many projects. */
const ODDS_AGAINST_CHANCE = 100;

// Comparing all pairs would take hours. Instead, each round groups the interviews that agree on a
// random handful of items, and compares the neighbours within each group.
const ROUNDS = 30;
const ITEMS_IN_ROUND = 10;
const NEIGHBOURS = 3;

/** The places in the first print at which both have the same answer. */
function agreements(first: AnswerPrint, second: AnswerPrint): number[] {
  const places: number[] = [];
  let other = 0;
  first.items.forEach((item, at) => {
    while ((second.items[other] ?? Infinity) < item) other++;
    if (first.answers[at] === second.answers[other]) places.push(at);
  });
  return places;
}

const sumOf = (hashes: Int32Array) => hashes.reduce((sum, hash) => sum + hash, 0);

/** Returns a function that gives the chance that another respondent gives the same answer. */
function answerChances(prints: readonly AnswerPrint[]) {
  const [asked, given] = [new Map<number, number>(), new Map<number, number>()];
  const countUp = (counts: Map<number, number>) => (hash: number) =>
    counts.set(hash, (counts.get(hash) ?? 0) + 1);
  // Exact copies count once, or many of them would make their answers look common.
  for (const print of new Map(prints.map((each) => [sumOf(each.answers), each])).values()) {
    print.items.forEach(countUp(asked));
    print.answers.forEach(countUp(given));
  }
  // With no other interviews to go by, an answer is taken to be one of three.
  return (item = 0, answer = 0) => (given.get(answer) ?? 1) / ((asked.get(item) ?? 1) + 2);
}

function* candidatePairs(prints: readonly AnswerPrint[]) {
  const share = Math.min(0.5, ITEMS_IN_ROUND / median(prints.map(({ items }) => items.length)));
  const roundsByItem = new Map<number, number[]>();
  const roundsOf = (item: number) =>
    entryOf(roundsByItem, item, () =>
      range(ROUNDS).filter((round) => fractionFor(item, `${round}`) < share),
    );
  const signatures = prints.map(({ items, answers }) => {
    const sums = new Float64Array(ROUNDS);
    items.forEach((item, at) => {
      for (const round of roundsOf(item)) sums[round] = (sums[round] ?? 0) + (answers[at] ?? 0);
    });
    return sums;
  });

  for (let round = 0; round < ROUNDS; round++) {
    const groups = new Map<number | undefined, AnswerPrint[]>();
    for (const [at, print] of prints.entries()) {
      const group = entryOf(groups, signatures[at]?.[round], () => []);
      for (const neighbour of group.slice(-NEIGHBOURS)) yield [neighbour, print] as const;
      group.push(print);
    }
  }
}

/** The number of ways to choose which answers differ, as a logarithm. */
function logWays(items: number, differing: number): number {
  let ways = 0;
  for (let chosen = 1; chosen <= differing; chosen++)
    ways += Math.log((items - chosen + 1) / chosen);
  return ways;
}

/** Flags two interviews that share nearly all answers, unless those are common enough for chance. */
export function createSimilarityDetector(project: Project): Detector {
  const prints: AnswerPrint[] = [];
  return {
    add(interview) {
      const print = printOf(project, interview);
      if (print.items.length >= LEAST_ITEMS) prints.push(print);
    },

    *flags() {
      const chanceOf = answerChances(prints);
      const bar = -Math.log((ODDS_AGAINST_CHANCE * prints.length * (prints.length - 1)) / 2);
      const flagged = new Set<AnswerPrint>();
      for (const [first, second] of candidatePairs(prints)) {
        if (flagged.has(first) && flagged.has(second)) continue;
        const same = agreements(first, second);
        const items = Math.max(first.items.length, second.items.length);
        if (same.length < LEAST_SHARE * items) continue;
        const logChance = same.reduce(
          (sum, at) => sum + Math.log(chanceOf(first.items[at], first.answers[at])),
          logWays(items, items - same.length),
        );
        if (logChance > bar) continue;

        flagged.add(first).add(second);
        const flagFor = ({ id }: AnswerPrint) => ({
          code: "similar_answers",
          why: `${same.length} of ${items} answers are the same as in ${id}`,
        });
        yield [first.id, flagFor(second)];
        yield [second.id, flagFor(first)];
      }
    },
  };
}
