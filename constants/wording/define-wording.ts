import type { Message, Slots } from "@/lib/engine/text/catalogue.types";
import { createTranslators } from "@/lib/engine/text/translator";
import { appLocale, formatNumber } from "@/utils/app-language";

interface MessageGroup {
  readonly [name: string]: Message | MessageGroup;
}

type SlotsIn<Text> = Text extends `${string}{${infer Name}}${infer Rest}`
  ? Name | SlotsIn<Rest>
  : never;

type SlotsOf<English> = English extends string
  ? SlotsIn<English>
  : "count" | SlotsIn<English[keyof English]>;

type Worded<Names extends string> = [Names] extends [never]
  ? string
  : (slots: {
      readonly [Name in Names]: Name extends "count" ? number : string | number;
    }) => string;

type Wording<Group> = {
  readonly [Name in keyof Group]: Group[Name] extends { readonly en: infer English }
    ? Worded<SlotsOf<English>>
    : Wording<Group[Name]>;
};

const isMessage = (entry: Message | MessageGroup): entry is Message => "en" in entry;

const hasSlots = ({ en }: Message) => typeof en !== "string" || en.includes("{");

const withNumbersFormatted = (slots: Slots): Slots =>
  Object.fromEntries(
    Object.entries(slots).map(([name, value]) => [
      name,
      typeof value === "number" ? formatNumber(value) : value,
    ]),
  );

/**
 * Turns messages into texts for the interviewer's screens. A message with slots becomes a function.
 * Each text is in the app's language at the moment it is read, so never keep one in a constant.
 */
export function defineWording<const Group extends MessageGroup>(messages: Group): Wording<Group> {
  const catalogue: Record<string, Message> = {};
  const translators = createTranslators(catalogue);

  function word(key: string, slots?: Slots) {
    const count = typeof slots?.count === "number" ? slots.count : undefined;
    return translators(appLocale.get().language)(key, slots && withNumbersFormatted(slots), count);
  }

  function define(group: MessageGroup, prefix: string): object {
    const wording = {};
    for (const [name, entry] of Object.entries(group)) {
      const key = prefix + name;
      if (isMessage(entry)) catalogue[key] = entry;
      const property = !isMessage(entry)
        ? { value: define(entry, `${key}.`) }
        : hasSlots(entry)
          ? { value: (slots: Slots) => word(key, slots) }
          : { get: () => word(key) };
      Object.defineProperty(wording, name, { ...property, enumerable: true });
    }
    return wording;
  }

  return define(messages, "") as Wording<Group>;
}
