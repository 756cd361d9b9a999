import { isHoldingId, originalIdOf } from "@/server/holding-ids";
import type { Owner } from "@/server/project-access";

import { describeFieldState } from "../fieldwork/field-state";
import {
  closeProject,
  listDeletedProjects,
  listProjects,
  openProject,
  retireProject,
} from "../fieldwork/published-projects";
import { print } from "../terminal/output";
import { section } from "../terminal/table";
import { openHost, type FirebaseOption } from "./open-host";

const describeExposed = (id: string) =>
  `"${id}" has "interviewers" that were added in the console, so the whole company can still read it. Publish it with "interviewers" in its file.`;

const describeMoved = (id: string, { company, licensee }: Owner) =>
  `"${id}" was moved in the console, but its id and its interviews stay with company "${company}" (licensee ${licensee}), so no device can download it. Move it back, or publish it under a new id.`;

export async function projects(options: FirebaseOption) {
  const host = await openHost(options);
  const found = await listProjects(host);
  const deleted = await listDeletedProjects(
    host,
    found.map(({ id }) => id),
  );
  const running = found.flatMap(({ id, checked, retired, completes }) => {
    if (!checked.ok) return [];
    const { title, licensee, company, version, fieldEnd, quotaTarget = "" } = checked.project;
    return [
      [
        id,
        title,
        licensee,
        company,
        version,
        retired ? "retired" : describeFieldState(checked.project),
        fieldEnd,
        completes,
        quotaTarget,
      ],
    ];
  });
  const broken = found.flatMap(({ id, checked }) =>
    checked.ok ? [] : [[id, checked.problems[0]?.message ?? ""]],
  );

  const sections = [
    ...section(
      "Projects",
      ["Id", "Title", "Licensee", "Company", "Version", "State", "Last day", "Completes", "Target"],
      running,
    ),
    ...section("Projects that devices refuse", ["Id", "First problem"], broken),
    ...section(
      'Deleted projects with interviews, which "status" and "export" still read',
      ["Id", "Title", "Licensee", "Company", "Interviews"],
      deleted
        .filter(({ id }) => !isHoldingId(id))
        .map(({ id, title = "", licensee = "", company = "", interviews }) => [
          id,
          title,
          licensee,
          company,
          interviews,
        ]),
    ),
    ...section(
      'Held interviews: "export" reads them by this id, and publishing their project takes them in',
      ["Id", "Licensee", "Company", "Interviews", "Sent for"],
      deleted.flatMap(({ id, licensee, company, interviews }) =>
        isHoldingId(id) ? [[id, licensee, company, interviews, originalIdOf(id)]] : [],
      ),
    ),
    ...found.filter(({ exposed }) => exposed).map(({ id }) => describeExposed(id)),
    ...found.flatMap(({ id, movedFrom }) => (movedFrom ? describeMoved(id, movedFrom) : [])),
  ];
  print(sections.join("\n\n") || 'No projects. Add one with "publish".');
}

export async function close(projectId: string, options: FirebaseOption) {
  await closeProject(await openHost(options), projectId);
  print(
    `Closed "${projectId}". After its next update a device starts no new interview; begun ones can still be sent.`,
  );
}

export async function open(projectId: string, options: FirebaseOption) {
  await openProject(await openHost(options), projectId);
  print(
    `Opened "${projectId}". After its next update a device can start interviews within the field period.`,
  );
}

export async function retire(projectId: string, options: FirebaseOption) {
  await retireProject(await openHost(options), projectId);
  print(
    `Retired "${projectId}". It leaves each device at its next update, once that has sent its interviews. Its data stays, and "open" brings it back.`,
  );
}
