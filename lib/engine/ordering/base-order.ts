import { groupBy } from "es-toolkit/array";
import { own } from "../records";
import type { Text } from "../schema/fields.schema";
import { shuffle, type Orderable } from "./arrange";

// Stored orders are read back with this file's functions, so their results must never change.

export interface ListedItem extends Orderable {
  readonly label?: Text;
  readonly group?: string;
}

/** How the whole list is ordered before the places of the shown items are counted in it. */
export interface BaseOrder {
  /** It is shuffled with this seed. */
  readonly seed?: number;
  /** It is sorted by its labels in this language. */
  readonly language?: string;
}

const NUMBER_WIDTH = 16;

/**
 * Close to alphabetical order, and the same on every device and on the host's computer, which
 * `Intl.Collator` is not. It touches only Latin, Greek and Cyrillic letters, which all of them know.
 */
const sortKey = (label: string) =>
  label
    .replace(/[\u00c0-\u04ff\u1e00-\u1eff]+/g, (letters) => letters.normalize("NFD"))
    .replace(/[\u0300-\u036f]/g, "")
    .replace(/[A-ZΑ-ΩА-Я]/g, (capital) => capital.toLowerCase())
    .replace(/\d+/g, (digits) => digits.padStart(NUMBER_WIDTH, "0"));

function labelIn(language: string, { label = "" }: ListedItem): string {
  if (typeof label === "string") return label;
  return own(label, language) ?? own(label, Object.keys(label).sort()[0] ?? "") ?? "";
}

function sortByLabel(all: readonly ListedItem[], language: string): ListedItem[] {
  return all
    .map((item, place) => ({ item, place, key: sortKey(labelIn(language, item)) }))
    .sort((a, b) => (a.key === b.key ? a.place - b.place : a.key < b.key ? -1 : 1))
    .map(({ item }) => item);
}

/** Each group's items stand together, as they do on the screen. */
export function inBaseOrder(all: readonly ListedItem[], { seed, language }: BaseOrder): string[] {
  const sorted = language === undefined ? all : sortByLabel(all, language);
  const ordered = seed === undefined ? sorted : shuffle(sorted, seed);
  const groups = Object.values(groupBy(ordered, ({ group = "" }) => `group ${group}`));
  return groups.flat().map(({ code }) => code);
}
