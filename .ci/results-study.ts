// The made-up study of check-results.ts: routing, rotation, "don't know", loops and two versions.
import { range } from "es-toolkit/math";

import { randomInterview } from "@/dev/made-up-interviews";
import { withListedOrders } from "@/host/fieldwork/listed-orders";
import { requireValid } from "@/host/questionnaire/require-valid";

const items = (...labels: string[]) => labels.map((label, at) => ({ code: at + 1, label }));
const page = (id: string, type: string, parts: object = {}) => ({
  id: `on_${id}`,
  questions: [{ id, type, text: id, dontKnow: true, ...parts }],
});

/** The second version adds a brand. */
function version(number: number) {
  const brands = items("Alba", "Brio", "Cora", ...(number === 2 ? ["Dune"] : []));
  const ofBrands = { optionsFrom: "brands", rotate: "random" };
  const agreement = [
    ...items("Not at all", "Hardly", "Partly", "Mostly", "Fully"),
    { code: 9, label: "Does not apply", exclusive: true },
  ];
  const project = requireValid({
    ...{ id: "study", licensee: 1, company: "acme", title: "Study", version: number },
    ...{ fieldStart: "2027-01-01", fieldEnd: "2027-12-31", lists: { brands } },
    variables: [
      { id: "SCORE", value: "SPEND / 2" },
      { id: "HEAVY", value: "if(SPEND > 50, 1, 2)", labels: items("Heavy", "Light") },
    ],
    blocks: [
      { id: "each", pages: ["on_RATE"], loop: { over: "KNOWN", rotate: "random" } },
      { id: "trips", pages: ["on_KM"], loop: { open: true, min: 1, max: 3 } },
    ],
    pages: [
      page("REGION", "single", { options: items("North", "South", "West", "Islands") }),
      page("KNOWN", "multi", ofBrands),
      page("USED", "multi", { optionsFrom: "KNOWN", rotate: "random" }),
      page("BEST", "single", { ...ofBrands, noAnswer: true }),
      page("RATE", "scale"),
      page("SPEND", "numeric", { showIf: "KNOWN = 1", params: { min: 0, max: 90 } }),
      page("NPS", "scale", { params: { display: "nps" } }),
      page("AGREE", "matrix", {
        options: items("Cheap", "Tasty"),
        rotate: "random",
        rotateColumns: "flip",
        params: { columns: agreement },
      }),
      page("IMAGE", "matrix", {
        options: items("Modern", "Honest"),
        columnsFrom: "KNOWN",
        params: { multiple: true },
      }),
      page("ORDER", "ranking", ofBrands),
      page("POINTS", "point_allocation", { optionsFrom: "KNOWN" }),
      page("TRADE", "best_worst", { options: items("Price", "Taste", "Size", "Pack", "Origin") }),
      page("KM", "numeric", { params: { min: 1, max: 40 } }),
    ],
  });
  return { contentHash: `v${number}`, project };
}

export const VERSIONS = [version(2), version(1)] as const;

/** The region is made to follow some answers, so that there are differences to find. */
function regionOf(answers: readonly { questionId: string; value: unknown }[], seed: number) {
  const valueOf = (id: string) => answers.find(({ questionId }) => questionId === id)?.value;
  const leanings = [
    Number(valueOf("NPS")) > 6,
    Number(valueOf("RATE")) > 3,
    Number(valueOf("SPEND")) > 50,
    valueOf("BEST") === "2",
  ];
  if (seed % 23 === 0) return "4";
  return String(1 + (seed % 5 < 3 ? seed % 3 : Math.min(2, leanings.filter(Boolean).length)));
}

export const INTERVIEWS = range(1, 701).map((seed) => {
  const { project, contentHash } = VERSIONS[seed % 2 === 0 ? 0 : 1];
  const interview = randomInterview(project, seed);
  const answers = interview.answers.map((answer) => ({
    ...withListedOrders(answer, project),
    ...(answer.questionId === "REGION" &&
      answer.value !== null && { value: regionOf(interview.answers, seed) }),
  }));
  return {
    ...interview,
    answers,
    contentHash,
    projectVersion: project.version,
    interviewer: "anna",
  };
});

export interface Case {
  /** The way to a row of tables.xlsx. */
  readonly row: [title: string, ...labels: string[]];
  /** What that row is the mean of, in PSPP's syntax. */
  readonly value: string;
  readonly where?: string;
  readonly isShare?: boolean;
  readonly decimals?: number;
  readonly table?: string;
}

const mean = (row: Case["row"], value: string, more?: Partial<Case>): Case => ({
  row,
  value,
  ...more,
});
const share = (row: Case["row"], test: string, where?: string): Case => ({
  row,
  value: `(${test})`,
  where,
  isShare: true,
});

export const CASES = [
  share(["KNOWN.", "Alba"], "KNOWN_1 = 1"),
  share(["KNOWN.", "Dune"], "KNOWN_4 = 1"),
  share(["USED.", "Brio"], "USED_2 = 1"),
  share(["BEST.", "Brio"], "BEST = 2"),
  share(["BEST.", "Dune"], "BEST = 4", "project_version = 2"),
  share(["BEST.", "Don't know"], `VALUELABEL(BEST) = "Don't know"`),
  mean(["RATE. RATE – Alba", "Mean"], "RATE_1"),
  mean(["RATE. RATE – Dune", "Mean"], "RATE_4"),
  share(["RATE. RATE – Brio", "Top two (4–5)"], "RATE_2 >= 4"),
  share(["RATE. RATE – Cora", "2"], "RATE_3 = 2"),
  mean(["SPEND.", "Mean"], "SPEND"),
  share(["SPEND.", "20–29"], "TRUNC(SPEND / 10) = 2"),
  mean(["NPS.", "Mean"], "NPS"),
  share(["NPS.", "Detractors (0–6)"], "NPS <= 6"),
  mean(["NPS.", "Net promoter score"], "100 * (NPS >= 9) - 100 * (NPS <= 6)", { decimals: 0 }),
  share(["AGREE.", "Tasty", "Mostly"], "AGREE_2 = 4"),
  share(["AGREE.", "Cheap", "Mostly + Fully"], "RANGE(AGREE_1, 4, 5)"),
  mean(["AGREE.", "Tasty", "Mean (1 to 5)"], "AGREE_2", { where: "AGREE_2 <> 9" }),
  share(["IMAGE.", "Honest", "Cora"], "IMAGE_2_3 = 1"),
  mean(["ORDER.", "Mean rank, 1 is best", "Dune"], "ORDER_4"),
  share(["ORDER.", "Ranked first", "Alba"], "ORDER_1 = 1"),
  mean(["POINTS.", "Brio", "Mean"], "POINTS_2"),
  mean(["TRADE.", "Best minus worst", "Taste"], "TRADE_2"),
  mean(["KM.", "Mean"], "KM", { table: "trips_rounds" }),
  mean(["SCORE.", "Mean"], "SCORE"),
  share(["HEAVY.", "Heavy"], "HEAVY = 1"),
];
