import { watchFile } from "node:fs";

import { connectHost } from "@/host/connection";
import { setUpDemo } from "@/host/demo/set-up-demo";
import { messageOf } from "@/host/host-error";
import { publishProject } from "@/host/publish/publish-project";
import { readProject } from "@/host/questionnaire/check-file";
import { addUser } from "@/host/users/user-accounts";

import { EMULATOR_PROJECT_ID } from "./emulator-settings";
import { DEMO_LOGIN, INTERVIEWER_LOGIN } from "./test-logins";

const emulatorHost = () => connectHost({ projectId: EMULATOR_PROJECT_ID });

export async function seedEmulators(): Promise<void> {
  await setUpDemo(emulatorHost(), { password: DEMO_LOGIN.password });
  await addUser(emulatorHost(), INTERVIEWER_LOGIN);
}

/** A host's own questionnaire, moved to the test company so that the test logins see it. */
export const readOwnQuestionnaire = (file: string) => readProject(file, INTERVIEWER_LOGIN);

/** Publishes the file now, and again whenever it is saved. */
export async function keepPublished(file: string): Promise<void> {
  const publish = async () =>
    publishProject(emulatorHost(), {
      ...(await readOwnQuestionnaire(file)),
      confirm: async () => true,
    });
  await publish();
  watchFile(file, { interval: 500 }, () => {
    publish().then(
      ({ version }) => console.log(`Published version ${version}. Tap Update projects to get it.`),
      (error: unknown) => console.error(messageOf(error)),
    );
  });
}
