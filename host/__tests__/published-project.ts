import { writeFileSync } from "node:fs";
import path from "node:path";

import { EMULATOR_PROJECT_ID } from "@/dev/emulator-settings";
import { madeUpInterview } from "@/dev/made-up-interviews";
import { host, unique } from "@/functions/src/__tests__/support";
import { contentHash } from "@/lib/engine";
import { paths } from "@/lib/protocol/paths";

import { definition } from "./questionnaires";
import { folderWith, run } from "./support";

export const tool = (args, input?) => run([...args, "--firebase", EMULATOR_PROJECT_ID], input);

export function newProject(files?) {
  const id = unique("survey");
  const folder = folderWith(files);
  const document = async () => (await host.db.doc(paths.project(id)).get()).data();
  return {
    id,
    folder,
    document,
    publish(questions, parts = {}, ...flags) {
      const file = path.join(folder, "survey.json");
      writeFileSync(file, JSON.stringify(definition(questions, { id, ...parts })));
      return tool(["publish", file, ...flags]);
    },
    async receive(parts) {
      const interview = madeUpInterview({
        projectId: id,
        contentHash: contentHash(await document()),
        ...parts,
      });
      await host.db.doc(paths.interview(id, parts.id)).set(interview);
    },
  };
}
