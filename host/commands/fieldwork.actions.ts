import { describeFieldState } from "../fieldwork/field-state";
import { listProjects, setStatus } from "../fieldwork/published-projects";
import { print } from "../terminal/output";
import { section } from "../terminal/table";
import { openHost, type FirebaseOption } from "./open-host";

export async function projects(options: FirebaseOption) {
  const found = await listProjects(await openHost(options));
  const running = found.flatMap(({ id, checked, completes }) => {
    if (!checked.ok) return [];
    const { title, licensee, company, version, fieldEnd, quotaTarget = "" } = checked.project;
    return [
      [
        id,
        title,
        licensee,
        company,
        version,
        describeFieldState(checked.project),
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
  ];
  print(sections.join("\n\n") || 'No projects. Add one with "publish".');
}

export async function close(projectId: string, options: FirebaseOption) {
  await setStatus(await openHost(options), projectId, "closed");
  print(
    `Closed "${projectId}". After its next update a device starts no new interview; begun ones can still be sent.`,
  );
}

export async function open(projectId: string, options: FirebaseOption) {
  await setStatus(await openHost(options), projectId, "open");
  print(
    `Opened "${projectId}". After its next update a device can start interviews within the field period.`,
  );
}
