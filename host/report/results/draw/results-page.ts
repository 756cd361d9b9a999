import { sum } from "es-toolkit/math";

import { html, raw, type Html } from "../../page/html";
import { renderPage } from "../../page/page";
import { SEARCH_SCRIPT, SEARCH_STYLES } from "../../page/searchable";
import { EVERYBODY } from "../collect-results";
import type { Banner } from "../comparisons";
import { READING_NOTES, type Report } from "../report";
import type { Look, Row } from "../results.types";
import { shareOf } from "../statistics";
import { Tally } from "../tally";
import { createPictures } from "./pictures";
import { RESULTS_STYLES } from "./results-styles";
import { drawSection, type Depth, type SectionContext } from "./section";
import { comparisonTable } from "./tables";

/** The page stays under 15 MB, which most mail servers accept. Pictures get what the rest leaves. */
const MAX_BYTES = { page: 14_500_000, sections: 10_000_000 };
/** No question may have an id of this form. */
const [SAMPLE_ID, METHOD_ID] = ["__sample__", "__method__"];
const PLACE = "<!--filled in later-->";

function drawSample({ sizes, banners }: Report, look: Look): Html {
  const completes = sizes.get(EVERYBODY) ?? 0;
  const tableOf = ({ label, groups }: Banner) => ({
    label,
    rows: groups.map(({ group, letter }): Row => ({
      label: `${group.label} (${letter})`,
      format: "share",
      read: () => shareOf(sizes.get(group) ?? 0, completes),
    })),
  });
  const series = [{ label: EVERYBODY.label, tally: new Tally() }] as const;
  return html`<div class="card" id="${SAMPLE_ID}">
    <h2>The groups compared</h2>
    ${comparisonTable({ ...look, name: "The groups compared", tables: banners.map(tableOf), series })}
  </div>`;
}

/** Draws every section in full, and then cuts the largest ones down until all fit. */
function drawSections({ topics, progress }: Report, context: SectionContext): Buffer[] {
  function draw(topic: Report["topics"][number], depth: Depth) {
    // The indentation of the templates would take up much of the file.
    const markup = String(drawSection(topic, context, depth)).replace(/\n\s*/g, " ");
    // As bytes it takes half the memory that a string does.
    return { topic, markup: Buffer.from(markup), bytes: Buffer.byteLength(markup) };
  }
  const sections = topics.map((topic, at) => {
    progress?.("Drawing", at + 1, topics.length);
    return draw(topic, "splits");
  });
  let excess = sum(sections.map(({ bytes }) => bytes)) - MAX_BYTES.sections;
  for (const depth of ["totals", "heading"] as const) {
    for (const section of sections.toSorted((a, b) => b.bytes - a.bytes)) {
      if (excess <= 0) break;
      const smaller = draw(section.topic, depth);
      excess -= section.bytes - smaller.bytes;
      Object.assign(section, smaller);
    }
  }
  return sections.map(({ markup }) => markup);
}

/** The whole of results.html, and the pictures that could not be put into it. */
export async function drawResults(report: Report) {
  const { title, facts, theme, topics, banners, isSimulated } = report;
  const completes = report.sizes.get(EVERYBODY) ?? 0;
  const pictures = createPictures(report.readStimulus);
  for (const { picturesShown } of topics)
    for (const ref of picturesShown) await pictures.measure(ref);
  const context = { colors: theme.colors, pictures, completes, banners };
  const hasSample = completes > 0 && banners.length > 0;

  const link = (anchor: string, id: string, text: string) =>
    html`<li>
      <a href="#${encodeURIComponent(anchor)}"
        >${id && html`<b>${id}</b> `}<bdi>${text.slice(0, 120)}</bdi></a
      >
    </li>`;
  const contents = html`<ol>
    ${hasSample && link(SAMPLE_ID, "", "The groups compared")}
    ${topics.map(({ anchor, id, text }) => link(anchor, id, text === id ? "" : text))}
    ${link(METHOD_ID, "", "How to read this report")}
  </ol>`;
  const empty = html`<div class="card">
    <h2>No completed interviews yet</h2>
    <p class="base">The questions below will show their results once interviews have arrived.</p>
  </div>`;
  const body = html`<nav class="contents screen-only" aria-label="Contents">
      <details>
        <summary>Contents</summary>
        ${contents}
      </details>
    </nav>
    <div class="sections">
      ${completes === 0 && empty}${hasSample && drawSample(report, context)} ${raw(PLACE)}
      <div class="card method" id="${METHOD_ID}">
        <h2>How to read this report</h2>
        <dl>
          ${READING_NOTES.map(
            ([name, note]) =>
              html`<div>
                <dt>${name}</dt>
                <dd>${note}</dd>
              </div>`,
          )}
        </dl>
      </div>
    </div>
    ${raw(PLACE)}`;

  const openContents = `document.querySelector(".contents details").open = matchMedia("(min-width: 1000px)").matches;`;
  const page = renderPage({
    ...{ theme, title, facts, body, isSimulated, kind: "Results", corner: report.madeOn },
    css: SEARCH_STYLES + RESULTS_STYLES,
    script: openContents + SEARCH_SCRIPT,
  });
  const sections = Buffer.concat(drawSections(report, context));
  const { markup, missing } = await pictures.define(
    MAX_BYTES.page - Buffer.byteLength(page) - sections.length,
  );
  const [start = "", middle = "", end = ""] = page.split(PLACE);
  return {
    page: Buffer.concat([Buffer.from(start), sections, Buffer.from(middle + markup + end)]),
    missingPictures: missing,
  };
}
