import path from "node:path";

import { countOf } from "@/utils/format";

import { DEMO_ACCOUNT, setUpDemo } from "../demo/set-up-demo";
import { publishProject, type Published } from "../publish/publish-project";
import { readJsonFile } from "../questionnaire/read-json-file";
import { requireValid } from "../questionnaire/require-valid";
import { note, oneLine, print } from "../terminal/output";
import { withProgressBar } from "../terminal/progress";
import { askNewPassword, askYesOrNo } from "../terminal/prompts";
import { describeUser } from "../users/user-accounts";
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

export async function publish(file: string, options: FirebaseOption & { readonly yes?: boolean }) {
  const definition = await readJsonFile(file);
  requireValid(definition, file);
  const host = await openHost(options);

  async function confirm(concerns: readonly string[]): Promise<boolean> {
    note("These changes affect fieldwork that has begun, or what its answers mean:");
    for (const concern of concerns) note(`  ${oneLine(concern)}`);
    return options.yes ?? (await askYesOrNo("Publish anyway?"));
  }

  const folder = path.dirname(file);
  print(
    describe(
      await withProgressBar((report) =>
        publishProject(host, { definition, folder, confirm, report }),
      ),
    ),
  );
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
