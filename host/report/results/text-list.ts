import { countUp, type Counts } from "../../maps";

/** What a text or a tag takes in the page beside its own letters. */
const MARKUP_BYTES = { text: 130, group: 12 };

interface ListedText {
  readonly text: string;
  /** The row, loop item or part of a picture that it tells of. */
  readonly about: string;
  count: number;
  readonly groups: Counts;
}

const bytesInPage = (text: string) =>
  Buffer.byteLength(text) + 6 * (text.match(/[&<>"'\n]/g)?.length ?? 0);

/** Equal texts are listed once. When `room` bytes are used up, further texts are only counted. */
export function createTextList(room: number) {
  const texts = new Map<string, ListedText>();
  let leftOut = 0;

  function add(text: string, about: string, groups: readonly string[]): void {
    const key = `${about}\n${text}`;
    let listed = texts.get(key);
    if (!listed) {
      const bytes = MARKUP_BYTES.text + bytesInPage(key);
      if (bytes > room) return void leftOut++;
      room -= bytes;
      texts.set(key, (listed = { text, about, count: 0, groups: new Map() }));
    }
    listed.count++;
    for (const group of groups) {
      if (!listed.groups.has(group)) room -= MARKUP_BYTES.group + bytesInPage(group);
      countUp(listed.groups, group);
    }
  }

  const result = () => ({ texts: [...texts.values()].sort((a, b) => b.count - a.count), leftOut });
  return { add, result };
}

export type TextList = ReturnType<typeof createTextList>;
