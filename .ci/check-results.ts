// Writes a report and an SPSS export of the same interviews, and has GNU PSPP work out the report's
// bases, percentages, means, intervals and letters again from that export.
import assert from "node:assert/strict";
import { readFileSync, rmSync } from "node:fs";
import path from "node:path";

import { readCrossTables } from "@/dev/read-cross-tables";
import { writeDataSet } from "@/host/export/data-set";
import { createLayout } from "@/host/export/layout";
import { collectResults } from "@/host/report/results/collect-results";
import { writeResults } from "@/host/report/results/write-results";

import { pspp, scratch } from "./pspp";
import { CASES, INTERVIEWS, VERSIONS, type Case } from "./results-study";

/** The regions by their codes. The fourth is rare, so its bases are too small for a test. */
const REGIONS = [1, 2, 3, 4];
const CRITICAL_CHI_SQUARE = 3.841459;
const PAIRS = REGIONS.flatMap((a) => REGIONS.filter((b) => b > a).map((b) => [a, b] as const));

/** What PSPP finds for everybody, and then for each region. */
function recompute({ value, where = "1 = 1", isShare, table = "interviews" }: Case) {
  const among = (condition: string, command: string) =>
    `TEMPORARY.\nSELECT IF (${condition}).\n${command}.`;
  const regions = table === "interviews" ? REGIONS : [];
  const pairs = table === "interviews" ? PAIRS : [];
  const rows = pspp(
    path.join(scratch, `${table}.sav`),
    [
      `SET FORMAT=F24.10.\nIF (${where}) x = ${value}.\nFORMATS x (F24.10).`,
      ...["1 = 1", ...regions.map((code) => `REGION = ${code}`)].map((group) =>
        among(group, "T-TEST /TESTVAL=0 /VARIABLES=x"),
      ),
      ...pairs.map(([a, b]) =>
        among(
          `ANY(REGION, ${a}, ${b})`,
          isShare
            ? "CROSSTABS REGION BY x /STATISTICS=CHISQ /CELLS=NONE"
            : `T-TEST /GROUPS=REGION(${a}, ${b}) /VARIABLES=x`,
        ),
      ),
    ].join("\n"),
  );
  const after = (label: string) =>
    rows.flatMap((row) =>
      row.includes(label)
        ? [
            row
              .slice(row.indexOf(label) + 1)
              .filter(Boolean)
              .map(Number),
          ]
        : [],
    );

  const described = after("x");
  const columns = [0, ...regions].map((at) => {
    const [base = NaN, mean = NaN, deviation] = described[2 * at] ?? [];
    const [from, to] = described[2 * at + 1]?.slice(-2) ?? [];
    return { base, mean, deviation, from, to, letters: new Array<string>() };
  });
  const tests = after(isShare ? "Pearson Chi-Square" : "Equal variances not assumed");
  assert.equal(tests.length, pairs.length);
  pairs.forEach((pair, at) => {
    const [low = 0, high = 0] = pair.toSorted(
      (a, b) => (columns[a]?.mean ?? 0) - (columns[b]?.mean ?? 0),
    );
    const [statistic = 0, , significance = 1] = tests[at] ?? [];
    // PSPP rounds a significance to three decimals, which cannot decide a close case.
    const differs = isShare ? statistic > CRITICAL_CHI_SQUARE : significance < 0.05;
    if (differs && pair.every((code) => (columns[code]?.base ?? 0) >= 30))
      columns[high]?.letters.push("ABCD".charAt(low - 1));
  });
  return columns;
}

async function check() {
  const results = collectResults(VERSIONS, ["REGION"]);
  await writeDataSet(
    { layout: createLayout(VERSIONS), format: "sav", folder: scratch },
    async (writer) => {
      for (const interview of INTERVIEWS) {
        results.add(interview);
        assert.deepEqual(await writer.add(interview, null), []);
      }
    },
  );
  await writeResults(results, {
    project: VERSIONS[0].project,
    folder: scratch,
    readStimulus: async () => null,
  });
  const rowAt = await readCrossTables(path.join(scratch, "client", "tables.xlsx"));
  const sections = readFileSync(path.join(scratch, "client", "results.html"), "utf8").split(
    "<section",
  );

  let letters = 0;
  for (const one of CASES) {
    const ours = rowAt(...one.row);
    const section =
      sections.find((markup) => markup.includes(` id="${one.row[0].split(".")[0]}"`)) ?? "";
    recompute(one).forEach((theirs, at) => {
      const place = `${one.row.join(" > ")}, column ${at + 1}`;
      function isNear(what: string, cells: readonly unknown[] | undefined, expected = NaN) {
        assert.ok(
          Math.abs(Number(cells?.[at]) - expected) < 1e-6,
          `${place}: ${what} is ${cells?.[at]}, PSPP has ${expected}`,
        );
      }
      isNear("the base", ours.bases, theirs.base);
      isNear("the figure", ours.values, theirs.mean);
      if ("counts" in ours) isNear("the count", ours.counts, theirs.mean * theirs.base);
      else {
        isNear("the deviation", ours.deviations, theirs.deviation);
        isNear("the interval's start", ours.from, theirs.from);
        isNear("the interval's end", ours.to, theirs.to);
      }
      assert.equal(ours.letters?.[at] ?? "", theirs.letters.sort().join(" "), `${place}: letters`);
      assert.equal(ours.marks?.[at] ?? "", theirs.base < 30 ? "*" : "", `${place}: mark`);
      letters += theirs.letters.length;

      const shown = one.isShare
        ? `${Math.round(theirs.mean * 100)}%`
        : theirs.mean.toFixed(one.decimals ?? 2).replace("-", "−");
      if (at === 0)
        assert.ok(section.includes(`<b>${shown}</b>`), `${place}: the page lacks ${shown}`);
    });
  }
  assert.ok(letters >= 10, "The study has too few differences to check the tests.");
  console.log(
    `PSPP agrees with ${CASES.length} rows of the report, and with their ${letters} letters.`,
  );
}

void check().finally(() => rmSync(scratch, { recursive: true }));
