import { stringify } from "csv-stringify/sync";
import { randomBytes } from "node:crypto";
import { mkdtempSync, rmSync, writeFileSync } from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";

import { EMULATOR_PROJECT_ID } from "@/dev/emulator-settings";
import { handOutAssignments } from "@/dev/hand-out-assignments";
import { addTestUser } from "@/dev/test-accounts";
import { TEST_PASSWORDS } from "@/dev/test-logins";
import { pointAtEmulators, ROOT } from "@/dev/tools/environment";
import { planAssignments, saveAssignments } from "@/host/assignments/plan-assignments";
import { connectHost } from "@/host/connection";
import { publishProject } from "@/host/publish/publish-project";
import { isWorkbook, readQuestionnaire } from "@/host/questionnaire/read-questionnaire";
import { assignmentsBeside, sampleFile } from "@/host/samples-folder";
import { convertForm } from "@/host/xlsform/convert-form";

export const SAMPLES = path.join(ROOT, "samples");

/** Playwright cannot load the converter by `import()`, as `readQuestionnaire` does. */
export async function readSample(name) {
  const file = sampleFile(name);
  return (await (isWorkbook(file) ? convertForm : readQuestionnaire)(file)).definition;
}

let sharedHost;

/** The host's side of a test: a company of its own, so that tests never meet. */
export async function createAgency() {
  pointAtEmulators();
  const host = await (sharedHost ??= connectHost({ projectId: EMULATOR_PROJECT_ID }));
  const owner = { licensee: 1000, company: `agency-${randomBytes(5).toString("hex")}` };

  /** Fills in what a definition leaves out. The same `id` again publishes a new version. */
  async function publish({ id = "survey", ...parts }, folder = SAMPLES) {
    const definition = {
      title: "Test survey",
      version: 1,
      status: "open",
      fieldStart: "2020-01-01",
      fieldEnd: "2099-12-31",
      ...parts,
      ...owner,
      id: id.endsWith(owner.company) ? id : `${id}-${owner.company}`,
    };
    await publishProject(host, { definition, folder, confirm: async () => true });
    return definition;
  }

  return {
    ...owner,
    host,
    publish,
    async publishSample(name, changes = {}) {
      const folder = path.join(SAMPLES, name);
      const sample = await readSample(name);
      return publish({ ...sample, ...changes }, folder);
    },
    /** Loads a sheet of assignments with these rows. */
    async assign(project, rows) {
      const file = path.join(mkdtempSync(path.join(tmpdir(), "fieldlark-sheet-")), "list.csv");
      const columns = [...new Set(rows.flatMap(Object.keys))];
      writeFileSync(file, stringify(rows, { header: true, columns }));
      await saveAssignments(host, await planAssignments(host, { projectId: project.id, file }));
      rmSync(path.dirname(file), { recursive: true });
    },
    /** Gives one user all assignments of a sample, if it has any. */
    async assignSample(name, project, { userName }) {
      const file = assignmentsBeside(sampleFile(name));
      if (file) await handOutAssignments(host, { projectId: project.id, file }, [userName]);
    },
    /** To time a sign-in, hand in the real `addUser`. */
    async hire(userName = "interviewer", add = addTestUser) {
      const login = { ...owner, userName, password: TEST_PASSWORDS.first };
      await add(host, login);
      return login;
    },
    projectDocument: (project) => host.db.doc(`projects/${project.id}`),
    /** The project's interviews in Firestore, oldest first. */
    async interviews(project) {
      const found = host.db.collection(`projects/${project.id}/interviews`).orderBy("startedAt");
      return (await found.get()).docs.map((document) => document.data());
    },
  };
}

/** `{ Q1: value }` of a stored interview. In a loop the key is `Q1@round`. */
export function valuesOf(interview) {
  return Object.fromEntries(
    interview.answers.map(({ questionId, round, value }) => [
      round ? `${questionId}@${round}` : questionId,
      value,
    ]),
  );
}
