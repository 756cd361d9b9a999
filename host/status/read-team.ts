import { sumBy } from "es-toolkit/math";
import pMap from "p-map";

import type { Project } from "@/lib/engine";
import { paths } from "@/lib/protocol/paths";
import { accountSchema } from "@/server/account";
import { contactsIn, type DeviceContact } from "@/server/device-reports";
import { isAssigned, isSameOwner } from "@/server/project-access";

import type { Host } from "../connection";
import { allDocuments } from "../fieldwork/all-documents";
import { countUp, type Counts } from "../maps";
import type { TeamMember } from "./field-status.types";

function unsentIn(projectId: string, contacts: readonly DeviceContact[]): TeamMember["unsent"] {
  const reports = contacts.flatMap(({ report }) => report ?? []);
  if (reports.length === 0) return null;
  const work = reports.flatMap(({ unsent }) => unsent.filter((it) => it.projectId === projectId));
  return {
    paused: sumBy(work, ({ paused }) => paused),
    waiting: sumBy(work, ({ waiting }) => waiting),
    failed: sumBy(work, ({ failed }) => failed),
  };
}

/** Everyone who has the project or ever had it, whether or not they have sent anything. */
export async function readTeam({ db }: Host, project: Project): Promise<TeamMember[]> {
  const deletions: Counts = new Map();
  const traces = db.collection(paths.deletions(project.id)).select("interviewerId");
  for await (const { data } of allDocuments(traces)) countUp(deletions, data.interviewerId);

  const { docs } = await db.collection(paths.users).where("licensee", "==", project.licensee).get();
  async function readMember(doc: (typeof docs)[number]): Promise<TeamMember[]> {
    const account = accountSchema.safeParse(doc.data()).data;
    if (!account || !isSameOwner(account, project)) return [];
    const hadIt = async () => (await db.doc(paths.grant(doc.id, project.id)).get()).exists;
    if (!isAssigned(account, project) && !(await hadIt())) return [];

    const contacts = contactsIn(await db.doc(paths.deviceReports(doc.id)).get());
    const member = {
      userId: doc.id,
      name: account.userName,
      disabled: account.disabled,
      lastContact: contacts[0]?.at ?? null,
      appVersion: contacts[0]?.report?.appVersion ?? null,
      unsent: unsentIn(project.id, contacts),
      deletions: deletions.get(doc.id) ?? 0,
    };
    return [member];
  }
  return (await pMap(docs, readMember, { concurrency: 16 })).flat();
}
