import type { Project } from "@/lib/engine";
import { nearMiss } from "@/lib/engine/check/near-miss";
import { DEMO_ACCOUNT } from "@/lib/protocol/demo-account";
import { nameKey } from "@/lib/protocol/login";
import { countOf } from "@/utils/format";

import type { Host } from "../connection";
import { setUpDemo } from "../demo/set-up-demo";
import { describeFieldState } from "../fieldwork/field-state";
import { publishProject, type Published } from "../publish/publish-project";
import type { ValidFile } from "../questionnaire/check-file";
import { note, oneLine, print } from "../terminal/output";
import { withProgressBar } from "../terminal/progress";
import { askNewPassword, askYesOrNo } from "../terminal/prompts";
import { describeUser, listUsers } from "../users/user-accounts";
import { openHost, type FirebaseOption } from "./open-host";

const CONTENT = {
  new: "a new project",
  changed: "its content changed",
  unchanged: "its content is as before",
};

function describe({ projectId, version, content, uploadedFiles }: Published): string {
  const uploads = uploadedFiles > 0 ? `, ${countOf(uploadedFiles, "file")} uploaded` : "";
  return `Published "${projectId}" as version ${version}: ${CONTENT[content]}${uploads}.`;
}

/** A typo in the company, the names or the dates would otherwise show only on a device in the field. */
async function noteWhyNobodyCanStart(host: Host, project: Project): Promise<void> {
  const { licensee, company, fieldStart, fieldEnd, interviewers } = project;
  const state = describeFieldState(project);
  if (state !== "open")
    note(`No interview can start today: ${state}, ${fieldStart} to ${fieldEnd}.`);
  const { users } = await listUsers(host, { licensee, company });
  if (users.length === 0)
    note(`Company "${company}" (licensee ${licensee}) has no user yet. Add one with "user add".`);
  if (interviewers?.length === 0) note('"interviewers" is empty, so nobody gets the project.');
  const names = users.map(({ userName }) => nameKey(userName));
  for (const name of interviewers ?? []) {
    if (names.includes(nameKey(name))) continue;
    const near = nearMiss(nameKey(name), names);
    const hint = near ? `Did you mean "${near}"?` : 'Add the user with "user add".';
    note(oneLine(`"interviewers" names "${name}", who is not a user of this company. ${hint}`));
  }
}

export async function publish(
  { definition, project, folder, lists }: ValidFile,
  options: FirebaseOption & { readonly yes?: boolean; readonly note?: string },
) {
  const host = await openHost(options);

  async function confirm(concerns: readonly string[]): Promise<boolean> {
    note("These changes affect fieldwork that has begun, or what its answers mean:");
    for (const concern of concerns) note(`  ${oneLine(concern)}`);
    return options.yes ?? (await askYesOrNo("Publish anyway?"));
  }

  print(
    describe(
      await withProgressBar((report) =>
        publishProject(host, { definition, folder, lists, confirm, report, note: options.note }),
      ),
    ),
  );
  await noteWhyNobodyCanStart(host, project);
}

export async function demo(options: FirebaseOption) {
  const host = await openHost(options);
  const password = await askNewPassword();
  const samples = await withProgressBar((report) => setUpDemo(host, { password, report }));
  for (const sample of samples) print(describe(sample));
  print(
    `The demonstration login is the ${describeUser(DEMO_ACCOUNT)}. It sees every project of that company.`,
  );
}
