import { nameKey } from "@/lib/protocol/login";
import { shortHash } from "@/utils/short-hash";

import type { Owner } from "./project-access";

const SUFFIX = /\.held-[0-9a-f]{12}$/;
/** With the suffix, this is the longest id. */
const LONGEST_STEM = 282;

/** The id under which a company's interviews are kept while the project itself cannot take them. */
export function holdingIdOf({ licensee, company }: Owner, projectId: string): string {
  const hash = shortHash(JSON.stringify([licensee, nameKey(company), projectId]));
  return `${projectId.slice(0, LONGEST_STEM)}.held-${hash.slice(0, 12)}`;
}

export const isHoldingId = (id: string) => SUFFIX.test(id);

/** The id by which devices know the project. */
export const originalIdOf = (id: string) => id.replace(SUFFIX, "");
