import { readFileSync, writeFileSync } from "node:fs";
import path from "node:path";

import { EMULATOR_PROJECT_ID } from "@/dev/emulator-settings";
import { madeUpInterview } from "@/dev/made-up-interviews";
import { host, unique } from "@/functions/src/__tests__/support";
import { checkProject, contentHash } from "@/lib/engine";
import { begin } from "@/lib/engine/__tests__/scenario";
import { paths } from "@/lib/protocol/paths";
import { archiveContent } from "@/server/archive";

import { definition, question } from "./questionnaires";
import { folderWith, readCsv, run } from "./support";

const tool = (...args) => run([...args, "--firebase", EMULATOR_PROJECT_ID]);

async function publish(questions, parts = {}, edit = (json) => json) {
  const id = unique("formats");
  const file = path.join(folderWith(), "survey.json");
  writeFileSync(file, edit(JSON.stringify(definition(questions, { id, ...parts }))));
  expect(await tool("publish", file)).toMatchObject({ exitCode: 0 });
  return (await host.db.doc(paths.project(id)).get()).data();
}

async function exportWith(document, answers, ...flags) {
  const { id: projectId } = document;
  const interview = madeUpInterview({
    id: "a",
    projectId,
    contentHash: contentHash(document),
    answers,
  });
  await host.db.doc(paths.interview(projectId, "a")).set(interview);
  const out = folderWith();
  expect(await tool("export", projectId, "--out", out, ...flags)).toMatchObject({ exitCode: 0 });
  return out;
}

test.each([
  [question("Q", "numeric", { exportLabel: "Only the host reads this" }), undefined],
  [question("Q", "numeric", { showIf: "floor(1.5) = 1" }), 2],
  [question("Q", "numeric", { text: "{{interviewer}}" }), 2],
])("publish stamps %j with format %s", async (asked, format) => {
  expect((await publish([asked])).formatVersion).toBe(format);
});

test("publish keeps every digit of a code that is written as a number", async () => {
  const asked = question("Q", "single", { options: [{ code: "LONG", label: "Pallet" }] });
  const { pages } = await publish([asked], {}, (json) =>
    json.replace('"LONG"', "340123450000000017"),
  );
  expect(pages[0].questions[0].options[0].code).toBe("340123450000000017");
});

test("the export reads a fielded questionnaire that today's check refuses", async () => {
  const document = await publish([question("Q", "numeric")]);
  document.pages[0].questions[0].params = { min: 9, max: 1 };
  expect(checkProject(document).ok).toBe(false);
  await host.db.doc(paths.project(document.id)).set(document);
  await archiveContent(host.db, document.id, document, { fielded: true });

  const out = await exportWith(document, [{ questionId: "Q", value: 5 }]);
  expect(readCsv(out, "interviews.csv")).toMatchObject([{ Q: "5" }]);
});

test("the export tells not offered from not chosen in a packed order", async () => {
  const products = Array.from({ length: 200 }, (_, at) => ({
    code: `p${at}`,
    label: "P",
    attributes: { at },
  }));
  const optionsFrom = { list: "products", where: "option.at >= 100" };
  const document = await publish([question("Q", "multi", { optionsFrom, rotate: "random" })], {
    lists: { products },
  });
  const i = begin(checkProject(document).project).give({ Q: ["p100"] });
  expect(i.entry("Q").order).toHaveProperty("steps");

  const out = await exportWith(document, i.content().answers);
  expect(readCsv(out, "interviews.csv")).toMatchObject([{ Q_p99: "", Q_p100: "1", Q_p101: "0" }]);
  const lines = await exportWith(document, i.content().answers, "--format", "jsonl");
  const [answer] = JSON.parse(readFileSync(path.join(lines, "interviews.jsonl"), "utf8")).answers;
  expect(answer.order).toEqual(i.codes());
});
