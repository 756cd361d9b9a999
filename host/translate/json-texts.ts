import { findNodeAtLocation, parseTree, type Edit, type Node } from "jsonc-parser";
import { readFile } from "node:fs/promises";

import { childAt } from "@/lib/engine/check/place";
import { isRecord } from "@/lib/engine/records";
import { firstLanguage } from "@/lib/engine/text/languages";
import { hasPipes, pipedExpressions } from "@/lib/engine/text/template";

import type { ValidFile } from "../questionnaire/check-file";
import { findTexts, type JsonPath } from "./find-texts";
import type { Change, TextEntry, TranslatableFile, Translations } from "./translation.types";

/** Such as `question Q7, option 2, label`. A question's page is left out, since it may move. */
function placeOf(definition: unknown, path: JsonPath): string {
  let [node, parts] = [definition, [] as string[]];
  for (const key of path) {
    node = childAt(node, key);
    if (key === "questions") parts = [];
    const name = childAt(node, "id") ?? childAt(node, "code") ?? Number(key) + 1;
    parts.push(typeof key === "number" ? `${parts.pop()?.replace(/s$/, "")} ${name}` : key);
  }
  return parts
    .filter((part) => part !== "params")
    .join(", ")
    .replace(/^lists, \S+/, `list ${path[1]}, item`);
}

const oneLine = (texts: Translations) =>
  `{ ${Object.entries(texts)
    .map((pair) => pair.map((part) => JSON.stringify(part)).join(": "))
    .join(", ")} }`;

/** The library's own `modify` would lay lines out anew, and `applyEdits` copies the file for each edit. */
function createEditor(source: string) {
  const edits: Edit[] = [];
  const replace = ({ offset, length }: Node, content: string) =>
    edits.push({ offset, length, content });
  const gapBefore = ({ offset }: Node) =>
    /\r?\n[ \t]*$/.exec(source.slice(Math.max(0, offset - 200), offset))?.[0] ?? " ";

  return {
    replace,
    /** On a line of its own, if its neighbour has one. */
    append(parent: Node, items: readonly string[]) {
      const last = parent.children?.at(-1);
      const content = last
        ? items.map((item) => `,${gapBefore(last)}${item}`).join("")
        : items.join(", ");
      edits.push({
        offset: last ? last.offset + last.length : parent.offset + 1,
        length: 0,
        content,
      });
    },
    /** Ahead of all other properties, where no comment can lose its subject. */
    prepend(parent: Node, lines: (gap: string) => string[]) {
      const gap = gapBefore(parent.children?.[0] ?? parent);
      edits.push({
        offset: parent.offset + 1,
        length: 0,
        content: lines(gap)
          .map((line) => `${gap}${line},`)
          .join(""),
      });
    },
    result() {
      let copied = 0;
      const pieces = edits
        .sort((a, b) => a.offset - b.offset)
        .map(({ offset, length, content }) => {
          const before = source.slice(copied, offset);
          copied = offset + length;
          return before + content;
        });
      return pieces.join("") + source.slice(copied);
    },
  };
}

export async function jsonTexts(
  file: string,
  { definition, project }: ValidFile,
): Promise<TranslatableFile> {
  const source = await readFile(file, "utf8");
  const first = firstLanguage(project);
  const piped = pipedExpressions(source).join(" ");
  const paths = new Map<TextEntry, JsonPath>();

  for (const path of findTexts(definition)) {
    const written = path.reduce<unknown>(childAt, definition);
    const [owner, key] = path.slice(-2).map(String);
    const isOnlyForConditions = owner === "attributes" && !piped.includes(key ?? "");
    const isExpression = owner === "loop" && key === "label" && !hasPipes(String(written));
    if (path[0] === "phrases" || (!isRecord(written) && (isOnlyForConditions || isExpression)))
      continue;
    const texts = Object.entries(isRecord(written) ? written : { [first]: written }).filter(
      ([, one]) => typeof one === "string",
    );
    paths.set(
      { place: placeOf(definition, path), texts: Object.fromEntries(texts) as Translations },
      path,
    );
  }

  async function merged(changes: readonly Change[], languages: readonly string[]) {
    // A space in place of the byte order mark keeps every offset.
    const root = parseTree(source.replace(/^\ufeff/, " "), [], { allowTrailingComma: true });
    const editor = createEditor(source);
    const nodeAt = (path: JsonPath) => root && findNodeAtLocation(root, path);
    const property = (key: string, json: string) => `${JSON.stringify(key)}: ${json}`;
    const newPhrases: string[] = [];

    for (const { entry, texts } of changes) {
      const node = nodeAt(paths.get(entry) ?? ["phrases", entry.phrase?.name ?? ""]);
      if (!node) newPhrases.push(property(entry.phrase?.name ?? "", oneLine(texts)));
      else if (node.type !== "object")
        editor.replace(node, oneLine({ [first]: String(node.value ?? ""), ...texts }));
      else {
        const added = Object.entries(texts).filter(([language, one]) => {
          const old = findNodeAtLocation(node, [language]);
          return !(old && editor.replace(old, JSON.stringify(one)));
        });
        editor.append(
          node,
          added.map(([language, one]) => property(language, JSON.stringify(one))),
        );
      }
    }

    const [listed, phrases] = [nodeAt(["languages"]), nodeAt(["phrases"])];
    const allLanguages = JSON.stringify(languages).replaceAll(",", ", ");
    if (listed && languages.length !== project.languages?.length)
      editor.replace(listed, allLanguages);
    if (phrases?.type === "object") editor.append(phrases, newPhrases);
    else if (phrases) editor.replace(phrases, `{ ${newPhrases.join(", ")} }`);
    if (root) {
      editor.prepend(root, (gap) => [
        ...(listed ? [] : [property("languages", allLanguages)]),
        ...(phrases || newPhrases.length === 0
          ? []
          : [property("phrases", `{${gap}  ${newPhrases.join(`,${gap}  `)}${gap}}`)]),
      ]);
    }
    return editor.result();
  }

  return { entries: [...paths.keys()], merged };
}
