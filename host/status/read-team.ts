import { sumBy } from "es-toolkit/math";
import pMap from "p-map";

import type { Project } from "@/lib/engine";
import { paths } from "@/lib/protocol/paths";
import { contactsIn, type DeviceContact } from "@/server/device-reports";
import { isAssigned } from "@/server/project-access";

import type { Host } from "../connection";
import { allDocuments } from "../fieldwork/all-documents";
import { countUp, type Counts } from "../maps";
import { companyUsers } from "../users/company-users";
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
export async function readTeam(host: Host, project: Project): Promise<TeamMember[]> {
  const { db } = host;
  const deletions: Counts = new Map();
  const traces = db.collection(paths.deletions(project.id)).select("interviewerId");
  for await (const { data } of allDocuments(traces)) countUp(deletions, data.interviewerId);

  const users = await companyUsers(host, project);
  async function readMember(account: (typeof users)[number]): Promise<TeamMember[]> {
    const { userId } = account;
    const hadIt = async () => (await db.doc(paths.grant(userId, project.id)).get()).exists;
    if (!isAssigned(account, project) && !(await hadIt())) return [];

    const contacts = contactsIn(await db.doc(paths.deviceReports(userId)).get());
    const member = {
      userId,
      name: account.userName,
      disabled: account.disabled,
      lastContact: contacts[0]?.at ?? null,
      appVersion: contacts[0]?.report?.appVersion ?? null,
      unsent: unsentIn(project.id, contacts),
      deletions: deletions.get(userId) ?? 0,
    };
    return [member];
  }
  return (await pMap(users, readMember, { concurrency: 16 })).flat();
}
