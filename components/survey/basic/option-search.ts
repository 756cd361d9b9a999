import { chunk } from "es-toolkit/array";
import { once } from "es-toolkit/function";

import type { OptionView } from "@/lib/engine";
import { typedDigits } from "@/lib/engine/barcodes";
import { findByBarcode } from "@/lib/engine/lists/find-item";
import { memoizeWeakly } from "@/lib/engine/memoize";
import { fold } from "@/lib/engine/text/folding";

const IGNORED = /[\s\p{P}\p{M}]+/gu;
/** Stands before each label in a block's text. */
const MARK = "\0";
const BLOCK_SIZE = 1000;
const REMEMBERED_MISSES = 4;
const SHORTEST_BARCODE = 8;
/** Nobody scrolls through more, so a longer list gets its search without being asked. */
const LONGEST_PLAIN_LIST = 60;

interface Searchable {
  readonly options: readonly OptionView[];
  readonly params: { readonly search?: boolean; readonly scan?: boolean };
}

export const hasSearch = ({ options, params }: Searchable) =>
  params.scan || (params.search ?? options.length > LONGEST_PLAIN_LIST);

/** Decomposed, so that a Korean syllable already matches while it is being typed. */
const searchText = (text: string) => fold(text).normalize("NFD").replace(IGNORED, "");

/** A phone interprets JavaScript, but it folds and searches one long text natively. */
function foldBlock(options: readonly OptionView[]) {
  const text = searchText(options.map(({ label }) => MARK + label.replaceAll(MARK, "")).join(""));
  const byStart = new Map<number, OptionView>();
  let start = -1;
  for (const option of options) byStart.set((start = text.indexOf(MARK, start + 1)), option);
  /** What the text lacks. As the interviewer types on, the block need not be searched again. */
  const misses: string[] = [];
  return { text, byStart, misses };
}

const blocksOf = memoizeWeakly((options: readonly OptionView[]) =>
  chunk(options, BLOCK_SIZE).map((part) => once(() => foldBlock(part))),
);

/** The options that hold every word. Each word skips ahead to the next option that holds it. */
function* holding({ text, byStart, misses }: ReturnType<typeof foldBlock>, words: string[]) {
  if (misses.some((miss) => words.some((word) => word.includes(miss)))) return;
  for (let start = 0, agreed = 0, turn = 0; start >= 0; turn++) {
    const word = words[turn % words.length] ?? "";
    const found = text.indexOf(word, start);
    if (found < 0) {
      if (start === 0 && misses.push(word) > REMEMBERED_MISSES) misses.shift();
      return;
    }
    const foundStart = text.lastIndexOf(MARK, found);
    agreed = foundStart === start ? agreed + 1 : 1;
    start = foundStart;
    if (agreed < words.length) continue;
    const option = byStart.get(start);
    if (option) yield option;
    start = text.indexOf(MARK, start + 1);
    agreed = 0;
  }
}

function* matching(options: readonly OptionView[], typed: string): Generator<OptionView> {
  const [first, ...more] = typed.replaceAll(MARK, "").split(/\s+/).map(searchText).filter(Boolean);
  if (first === undefined) return yield* options;
  const digits = typedDigits(typed) ?? "";
  const product = digits.length >= SHORTEST_BARCODE && findByBarcode(options, digits);
  if (product) return yield product;
  for (const start of [MARK, ""])
    for (const block of blocksOf(options)) yield* holding(block(), [start + first, ...more]);
}

/**
 * The first options that hold every typed word, whatever their spaces and punctuation. Those that
 * begin with the first word come first. A whole barcode finds its product.
 */
export function searchOptions(
  options: readonly OptionView[],
  typed: string,
  limit = Infinity,
  accepts: (option: OptionView) => boolean = () => true,
): OptionView[] {
  const found = new Set<OptionView>();
  for (const option of matching(options, typed)) {
    if (accepts(option) && found.add(option).size >= limit) break;
  }
  return [...found];
}

/** Folds a long list bit by bit before anybody types. It returns the way to stop. */
export function prepareSearch(options: readonly OptionView[]): () => void {
  const waiting = [...blocksOf(options)];
  let timer = setTimeout(function foldNext() {
    if (waiting.shift()?.()) timer = setTimeout(foldNext);
  });
  return () => clearTimeout(timer);
}
