import { lightFormat } from "date-fns/lightFormat";

import type { ProjectCard } from "@/lib/db/project.types";
import { fieldState } from "@/lib/engine";

export type StartBlock =
  | { readonly kind: "withdrawn" | "closed" | "not-downloaded" }
  | { readonly kind: "not-started" | "ended"; readonly day: string };

/** Why no new interview can start at `now`, or null when one can. Days are the device's own. */
export function startBlock(
  { withdrawn, terms, snapshot }: ProjectCard,
  now: number,
): StartBlock | null {
  if (withdrawn) return { kind: "withdrawn" };
  if (!terms) return { kind: "not-downloaded" };
  const state = fieldState(terms, lightFormat(now, "yyyy-MM-dd"));
  if (state === "closed") return { kind: "closed" };
  if (state === "ended") return { kind: "ended", day: terms.fieldEnd };
  if (!snapshot) return { kind: "not-downloaded" };
  return state === "not_started" ? { kind: "not-started", day: terms.fieldStart } : null;
}
