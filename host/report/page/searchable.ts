import { html, raw, type Html } from "./html";

const ROWS_AT_FIRST = 20;
/** A later row holds its cells in a comment until it is shown, so that a long page opens quickly. */
const ROWS_BUILT = 1000;

export const ROWS_PLACE = "<!--rows-->";

export interface SearchableRow {
  readonly cells: Html;
  /** What the search finds beside the row's own text. */
  readonly words?: string;
  /** The filters that keep the row. */
  readonly tags?: readonly string[];
}

type Tags = SearchableRow["tags"];

function filterButtons(tagsByRow: readonly Tags[]): Html[] {
  const tags = [...new Set(tagsByRow.flatMap((tags) => tags ?? []))].sort();
  return tags.flatMap((tag) => {
    const { length } = tagsByRow.filter((tags) => tags?.includes(tag));
    return length < tagsByRow.length
      ? html`<button aria-pressed="false" value="${tag}">
          ${tag} <small>${length.toLocaleString("en")}</small>
        </button>`
      : [];
  });
}

const attributesOf = ({ words, tags }: SearchableRow, isHidden: boolean) =>
  html`data-words="${words}" data-tags="${tags?.join()}" ${isHidden && "hidden"}`;

const tableRow = (row: SearchableRow, isHidden: boolean) =>
  html`<tr ${attributesOf(row, isHidden)}>
    ${row.cells}
  </tr>`;

/** No text can end the comment, because every ">" in a text is escaped. */
const unbuiltRow = (row: SearchableRow) =>
  `<tr ${attributesOf(row, true)}><!--${row.cells}--></tr>`;

function tableAround(
  body: Html[],
  name: string,
  head: Html,
  filters: Html[],
  atFirst: number,
): Html {
  return html`<div class="searchable" data-first="${atFirst}">
    <div class="finder screen-only">
      <input type="search" placeholder="Search ${name}" aria-label="Search ${name}" />${filters}
    </div>
    <table>
      <thead>
        <tr>
          ${head}
        </tr>
      </thead>
      <tbody>
        ${body}
      </tbody>
    </table>
    <p class="found"><span role="status"></span><button hidden>Show more</button></p>
  </div>`;
}

/** A table with a search field, and a filter for each tag that some of its rows have. */
export function searchableTable(
  name: string,
  head: Html,
  rows: readonly SearchableRow[],
  atFirst: number,
): Html {
  const body = rows.map((row, at) => tableRow(row, at >= atFirst));
  return tableAround(body, name, head, filterButtons(rows.map(({ tags }) => tags)), atFirst);
}

/**
 * A searchable table that may be too long to hold in memory. `table` has `ROWS_PLACE` where its
 * rows belong, and `rows` draws them one at a time.
 */
export function longTable<Item>(
  name: string,
  head: Html,
  items: readonly Item[],
  rowOf: (item: Item) => SearchableRow,
) {
  function* rows() {
    for (const [at, item] of items.entries()) {
      const row = rowOf(item);
      yield at < ROWS_BUILT ? String(tableRow(row, at >= ROWS_AT_FIRST)) : unbuiltRow(row);
    }
  }
  const filters = filterButtons(items.map((item) => rowOf(item).tags));
  return {
    table: tableAround([raw(ROWS_PLACE)], name, head, filters, ROWS_AT_FIRST),
    rows: rows(),
  };
}

export const SEARCH_SCRIPT = String.raw`
for (const list of document.querySelectorAll(".searchable")) {
  const fold = (text) => text.normalize("NFKD").replace(/\p{M}/gu, "").toUpperCase();
  const rows = [...list.querySelectorAll("tbody tr")];
  const filters = [...list.querySelectorAll("[aria-pressed]")];
  const field = list.querySelector("input");
  const [status, more] = list.querySelector(".found").children;
  const texts = [];
  let limit;

  const decoder = document.createElement("textarea");
  const textIn = (row) => {
    if (row.firstElementChild) return row.textContent;
    const escaped = row.firstChild.data.replace(/<[^>]*>/g, "");
    if (!escaped.includes("&")) return escaped;
    decoder.innerHTML = escaped;
    return decoder.textContent;
  };

  const show = (count) => {
    limit = count;
    const words = fold(field.value).split(/\s+/).filter(Boolean);
    const tags = filters.filter((it) => it.ariaPressed === "true").map((it) => it.value);
    const textOf = (row, at) => (texts[at] ??= fold(textIn(row) + " " + row.dataset.words));
    let found = 0;
    rows.forEach((row, at) => {
      const fits = tags.every((tag) => row.dataset.tags.split(",").includes(tag)) &&
        words.every((word) => textOf(row, at).includes(word));
      row.toggleAttribute("hidden", !fits || ++found > limit);
      if (!row.hidden && !row.firstElementChild) row.innerHTML = row.firstChild.data;
    });
    more.hidden = found <= limit;
    status.textContent = found === 0
      ? "Nothing fits. Try fewer words or filters."
      : [Math.min(found, limit), found].map((it) => it.toLocaleString("en")).join(" of ") + " shown";
  };

  field.oninput = () => show(Number(list.dataset.first));
  more.onclick = () => show(limit * 5);
  for (const filter of filters) filter.onclick = () => {
    filter.ariaPressed = String(filter.ariaPressed !== "true");
    field.oninput();
  };
  // After Back, the browser has put the last search into the field again by this time.
  addEventListener("pageshow", () => setTimeout(() => show(limit)));
  field.oninput();
}`;

export const SEARCH_STYLES = `
.finder { display: flex; flex-wrap: wrap; gap: 8px; margin-top: 16px; }
.finder input { flex: 1 1 260px; }
.finder button { border-radius: 99px; color: inherit; font-weight: 400; }
.finder small { font-size: inherit; font-weight: 700; }
.finder [aria-pressed="true"] { background: var(--fill); border-color: var(--fill); color: var(--on-fill); }
.searchable table { margin-top: 12px; }
.searchable bdi { overflow-wrap: anywhere; }
.found { display: flex; align-items: center; justify-content: space-between; gap: 16px; margin-top: 12px; color: var(--muted); font-size: 13px; }
@media screen and (max-width: 700px) {
  .searchable thead, .searchable td:empty { display: none; }
  .searchable :is(table, tbody) { display: block; }
  .searchable tr { display: flex; flex-wrap: wrap; align-items: center; gap: 4px 14px; padding-block: 12px; border-bottom: 1px solid var(--rule); }
  .searchable :is(th, td) { min-width: 0; padding: 0; border: 0; }
  .searchable th { width: 100%; }
}
`;
