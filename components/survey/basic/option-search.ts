import type { OptionView } from "@/lib/engine";
import { fold } from "@/lib/engine/text/folding";

const IGNORED = /[\s\p{P}\p{M}]+/gu;

/** Decomposed, so that a Korean syllable already matches while it is being typed. */
const searchText = (text: string) => fold(text).normalize("NFD").replace(IGNORED, "");

/** A list's options outlive its searches, so each label is folded only once. */
const searchTexts = new WeakMap<OptionView, string>();

function searchTextOf(option: OptionView): string {
  let text = searchTexts.get(option);
  if (text === undefined) {
    text = searchText(option.label);
    searchTexts.set(option, text);
  }
  return text;
}

/**
 * Finds the options that hold every typed word, whatever their spaces and punctuation. Those that
 * begin with the first word come first.
 */
export function createOptionSearch(options: readonly OptionView[]) {
  let texts: readonly string[] | undefined;
  return (typed: string): readonly OptionView[] => {
    const [first, ...more] = typed.split(/\s+/).map(searchText).filter(Boolean);
    if (first === undefined) return options;
    const known = (texts ??= options.map(searchTextOf));
    const leading: OptionView[] = [];
    const others: OptionView[] = [];
    options.forEach((option, index) => {
      const text = known[index] ?? "";
      const place = text.indexOf(first);
      if (place >= 0 && more.every((word) => text.includes(word))) {
        (place === 0 ? leading : others).push(option);
      }
    });
    return leading.concat(others);
  };
}
