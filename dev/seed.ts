import { omit } from "es-toolkit";
import { watchFile } from "node:fs";

import { connectHost } from "@/host/connection";
import { setUpDemo } from "@/host/demo/set-up-demo";
import { messageOf } from "@/host/host-error";
import { locationOf } from "@/host/lists/read-list";
import { publishProject } from "@/host/publish/publish-project";
import { readProject, type ValidFile } from "@/host/questionnaire/check-file";
import { assignmentsBeside, sampleFile } from "@/host/samples-folder";
import { addUser } from "@/host/users/user-accounts";
import type { Project } from "@/lib/engine";
import { fileListsOf } from "@/lib/engine/lists/file-lists";
import { memoize } from "@/lib/engine/memoize";

import { EMULATOR_PROJECT_ID } from "./emulator-settings";
import { handOutAssignments } from "./hand-out-assignments";
import { DEMO_LOGIN, INTERVIEWER_LOGIN } from "./test-logins";

const emulatorHost = () => connectHost({ projectId: EMULATOR_PROJECT_ID });

/** The two test logins share the assignments that lie beside a questionnaire. */
async function shareAssignments(projectId: string, questionnaire: string) {
  const file = assignmentsBeside(questionnaire);
  const userNames = [INTERVIEWER_LOGIN.userName, DEMO_LOGIN.userName];
  if (file) await handOutAssignments(emulatorHost(), { projectId, file }, userNames);
}

export async function seedEmulators(): Promise<void> {
  const samples = await setUpDemo(emulatorHost(), { password: DEMO_LOGIN.password });
  await addUser(emulatorHost(), INTERVIEWER_LOGIN);
  for (const { projectId } of samples) await shareAssignments(projectId, sampleFile(projectId));
}

/** A host's own questionnaire, given to the whole test company so that the test logins see it. */
export async function readOwnQuestionnaire(file: string): Promise<ValidFile> {
  const valid = await readProject(file, INTERVIEWER_LOGIN);
  return {
    ...valid,
    definition: omit(valid.definition as Project, ["interviewers"]),
    project: omit(valid.project, ["interviewers"]),
  };
}

/** Publishes the file now, and again whenever it or one of its sheets is saved. */
export async function keepPublished(file: string): Promise<void> {
  const watch = memoize((saved: string) => watchFile(saved, { interval: 500 }, publishAgain));

  async function publish() {
    const valid = await readOwnQuestionnaire(file);
    watch(file);
    for (const [, list] of fileListsOf(valid.project)) watch(locationOf(list, valid.folder));
    const published = await publishProject(emulatorHost(), { ...valid, confirm: async () => true });
    if (!valid.project.assignments) return published;

    const sheet = assignmentsBeside(file);
    if (sheet) watch(sheet);
    else console.log("To try assignments, put assignments.csv or .xlsx beside the questionnaire.");
    await shareAssignments(published.projectId, file);
    return published;
  }

  function publishAgain() {
    publish().then(
      ({ version }) => console.log(`Published version ${version}. Tap Update projects to get it.`),
      (error: unknown) => console.error(messageOf(error)),
    );
  }

  await publish();
}
