import { FieldPath, type Query } from "firebase-admin/firestore";

import { fold } from "@/lib/engine/text/folding";
import { documentIdSchema } from "@/lib/protocol/ids";
import { paths } from "@/lib/protocol/paths";

import type { Host } from "../connection";
import { allDocuments } from "../fieldwork/all-documents";
import { HostError } from "../host-error";
import { entryOf } from "../maps";

const LISTED_MATCHES = 6;
const NAMING_FIELDS = ["label", "assignment.id", "assignment.label"];

const labelKey = (label: string) => fold(label).replace(/\s+/g, " ").trim();

/**
 * Returns a function that gives the id of the one interview with this id, start of an id or label.
 * It also finds erased interviews, so that an erasure can be run again.
 */
export function createInterviewFinder({ db }: Host, projectId: string) {
  const collections = [paths.interviews, paths.erasures].map((at) => db.collection(at(projectId)));

  async function idsWhere(narrow: (all: Query) => Query): Promise<string[]> {
    const queries = collections.map((all) => narrow(all).select().limit(LISTED_MATCHES).get());
    return (await Promise.all(queries)).flatMap(({ docs }) => docs.map(({ id }) => id));
  }

  async function readLabels(): Promise<Map<string, string[]>> {
    const ids = new Map<string, string[]>();
    for (const all of collections) {
      for await (const { id, data } of allDocuments(all.select("label")))
        if (typeof data.label === "string") entryOf(ids, labelKey(data.label), () => []).push(id);
    }
    return ids;
  }
  let labels: ReturnType<typeof readLabels> | undefined;

  async function matchesOf(name: string): Promise<string[]> {
    const id = FieldPath.documentId();
    const byId = documentIdSchema.safeParse(name).success
      ? await idsWhere((all) => all.where(id, ">=", name).where(id, "<", `${name}\uf8ff`))
      : [];
    if (byId.includes(name)) return [name];
    const named = NAMING_FIELDS.map((field) => idsWhere((all) => all.where(field, "==", name)));
    const found = new Set([...byId, ...(await Promise.all(named)).flat()]);
    // Reading every label costs a read for each interview, so it is the last resort.
    return found.size > 0
      ? [...found]
      : ((await (labels ??= readLabels())).get(labelKey(name)) ?? []);
  }

  return async (typed: string): Promise<string> => {
    const name = typed.trim();
    const matches = name === "" ? [] : await matchesOf(name);
    const [id, another] = matches;
    if (id === undefined) throw new HostError(`No interview has the id or the label "${name}".`);
    if (another === undefined) return id;
    throw new HostError(`"${name}" fits several interviews. Use an id: ${matches.join(", ")}`);
  };
}
