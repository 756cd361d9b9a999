import { watchFile } from "node:fs";
import path from "node:path";

import { connectHost } from "@/host/connection";
import { setUpDemo } from "@/host/demo/set-up-demo";
import { messageOf } from "@/host/host-error";
import { publishProject } from "@/host/publish/publish-project";
import { readJsonFile } from "@/host/questionnaire/read-json-file";
import { requireValid } from "@/host/questionnaire/require-valid";
import { addUser } from "@/host/users/user-accounts";

import { EMULATOR_PROJECT_ID } from "./emulator-settings";
import { DEMO_LOGIN, INTERVIEWER_LOGIN } from "./test-logins";

const emulatorHost = () => connectHost({ projectId: EMULATOR_PROJECT_ID });

export async function seedEmulators(): Promise<void> {
  await setUpDemo(emulatorHost(), { password: DEMO_LOGIN.password });
  await addUser(emulatorHost(), INTERVIEWER_LOGIN);
}

/** A host's own questionnaire, moved to the test company so that the test logins see it. */
export async function readOwnQuestionnaire(file: string): Promise<object> {
  const definition = await readJsonFile(file);
  requireValid(definition, file);
  const { licensee, company } = INTERVIEWER_LOGIN;
  return Object.assign({}, definition, { licensee, company });
}

/** Publishes the file now, and again whenever it is saved. */
export async function keepPublished(file: string): Promise<void> {
  const publish = async () =>
    publishProject(emulatorHost(), {
      definition: await readOwnQuestionnaire(file),
      folder: path.dirname(file),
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
