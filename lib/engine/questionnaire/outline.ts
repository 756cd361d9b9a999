import type { Block } from "../schema/block.schema";
import type { Page } from "../schema/page.schema";
import type { Project } from "../schema/project.schema";

const USUAL_ROUNDS = 3;

interface PartBase {
  /** Its id. */
  readonly code: string;
  readonly anchor: boolean | undefined;
  parent: BlockPart | undefined;
  /** Its first and last page, by their place in the file. */
  first: number;
  last: number;
  /** About how many pages a respondent sees of it, for the progress bar. */
  weight: number;
}

export interface PagePart extends PartBase {
  readonly kind: "page";
  readonly page: Page;
  /** Set on the page of cards that a roster has besides the pages in the file. */
  readonly roster?: BlockPart;
}

export interface BlockPart extends PartBase {
  readonly kind: "block";
  readonly block: Block;
  readonly parts: Part[];
  /** The blocks that repeat its pages, outermost first. A loop is the last of its own. */
  loops: readonly BlockPart[];
}

export type Part = PagePart | BlockPart;

/** The pages and blocks as a tree. */
export interface Outline {
  readonly parts: readonly Part[];
  readonly pages: readonly PagePart[];
  readonly pagesById: ReadonlyMap<string, PagePart>;
  readonly blocksById: ReadonlyMap<string, BlockPart>;
}

/** The blocks around a part, innermost first. */
export function blocksAround(part: Part): BlockPart[] {
  const blocks: BlockPart[] = [];
  for (let outer = part.parent; outer; outer = outer.parent) blocks.push(outer);
  return blocks;
}

export function loopAround(part: Part): BlockPart | undefined {
  return part.parent?.loops.at(-1);
}

export const isRoster = ({ block }: BlockPart) => block.loop?.open === true;

export function rosterPageOf(roster: BlockPart): PagePart {
  const { code, anchor, parent, first, last } = roster;
  const { title, text, instruction } = roster.block.loop ?? {};
  const page = { id: code, title, text, instruction, questions: [] };
  return { kind: "page", page, roster, code, anchor, parent, first, last, weight: 1 };
}

export const isWithin = (inner: Part, outer: Part) =>
  outer.first <= inner.first && inner.last <= outer.last;

export const totalWeight = (parts: readonly Part[]) =>
  parts.reduce((total, part) => total + part.weight, 0);

function expectedRounds({ loop }: Block): number {
  if (!loop) return 1;
  const picked = typeof loop.over === "object" ? loop.over.pick : undefined;
  return typeof loop.times === "number"
    ? loop.times || 1
    : (picked ?? Math.min(loop.max ?? USUAL_ROUNDS, USUAL_ROUNDS));
}

function measure(part: Part): void {
  if (part.kind === "page") return;
  const { parts, block } = part;
  part.loops = [...(part.parent?.loops ?? []), ...(block.loop ? [part] : [])];
  parts.forEach(measure);
  parts.sort((a, b) => a.first - b.first);
  part.first = parts[0]?.first ?? -1;
  part.last = parts.reduce((last, inner) => Math.max(last, inner.last), -1);
  const share = Math.min(1, (block.pick ?? Infinity) / parts.length);
  part.weight = totalWeight(parts) * share * expectedRounds(block);
}

/** Ignores what `check` reports: unknown parts, parts in two blocks, and blocks in a circle. */
function adopt(parent: BlockPart, part: Part | undefined): void {
  if (!part || part.parent || part === parent) return;
  if (blocksAround(parent).some((outer) => outer === part)) return;
  part.parent = parent;
  parent.parts.push(part);
}

export function createOutline(project: Project): Outline {
  const pages = project.pages.map((page, at): PagePart => ({
    kind: "page",
    page,
    code: page.id,
    anchor: page.anchor,
    parent: undefined,
    first: at,
    last: at,
    weight: 1,
  }));
  const blocks = (project.blocks ?? []).map((block): BlockPart => ({
    kind: "block",
    block,
    parts: [],
    loops: [],
    code: block.id,
    anchor: block.anchor,
    parent: undefined,
    first: -1,
    last: -1,
    weight: 0,
  }));
  const pagesById = new Map<string, PagePart>();
  for (const part of pages) pagesById.set(part.code, part);
  const blocksById = new Map(blocks.map((part) => [part.code, part]));
  if (blocks.length === 0) return { parts: pages, pages, pagesById, blocksById };

  for (const parent of blocks) {
    for (const id of parent.block.pages ?? []) adopt(parent, pagesById.get(id));
    for (const id of parent.block.blocks ?? []) adopt(parent, blocksById.get(id));
  }
  const parts = [...pages, ...blocks].filter((part) => !part.parent);
  parts.forEach(measure);
  return { parts: parts.sort((a, b) => a.first - b.first), pages, pagesById, blocksById };
}

/** Where a page and its block share a name, the name means the block. */
export const findPart = (outline: Outline, id: string): Part | undefined =>
  outline.blocksById.get(id) ?? outline.pagesById.get(id);
