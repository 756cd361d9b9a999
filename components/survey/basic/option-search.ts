import type { OptionView } from "@/lib/engine";
import { withLatinDigits } from "@/lib/engine/question-types/basic/typed-number";

/** Case, accents and punctuation do not count, so "cote d ivoire" finds "Côte d'Ivoire". */
const plain = (text: string) =>
  withLatinDigits(text)
    .toLowerCase()
    .normalize("NFD")
    .replace(/[\p{M}\p{P}]/gu, "")
    .replaceAll("ß", "ss");

/** Finds the options that hold every typed word. Those that begin with the first come first. */
export function createOptionSearch(options: readonly OptionView[]) {
  const entries = options.map((option) => ({ option, text: plain(option.label) }));
  return (typed: string): readonly OptionView[] => {
    const [first, ...more] = plain(typed).split(/\s+/).filter(Boolean);
    if (first === undefined) return options;
    const leading: OptionView[] = [];
    const others: OptionView[] = [];
    for (const { option, text } of entries) {
      const place = text.indexOf(first);
      if (place >= 0 && more.every((word) => text.includes(word))) {
        (place === 0 ? leading : others).push(option);
      }
    }
    return leading.concat(others);
  };
}
