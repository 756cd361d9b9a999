import { rmSync } from "node:fs";
import path from "node:path";

import { createAgency } from "@/e2e/support/agency";
import { functionUrl, signedInUser } from "@/functions/src/__tests__/support";
import { tool } from "@/host/__tests__/published-project";
import { definition, question } from "@/host/__tests__/questionnaires";
import { folderWith, readCsv } from "@/host/__tests__/support";
import { projectFileQuery } from "@/lib/protocol/project-file";
import { shortHash } from "@/utils/short-hash";

import { openTablet } from "../../__tests__/tablet";

let agency, tablet;
beforeEach(async () => {
  [agency, tablet] = await Promise.all([createAgency(), openTablet()]);
  await tablet.signIn(await agency.hire("anna"));
});
afterEach(() => tablet.close());

const sheet = (word) => {
  const rows = Array.from(
    { length: 3000 },
    (_, at) => `p${at},${word} ${at},${at},${shortHash(word + at)}`,
  );
  return ["code,label,size,batch", ...rows].join("\n");
};

function publish(products, parts = {}) {
  const { pages } = definition([
    question("P", "single", { optionsFrom: "products", rotate: "random" }),
    question("N", "numeric", { params: { max: "P.size" } }),
  ]);
  const lists = { products: { file: "products.csv" }, brands: { file: "brands.csv" } };
  const folder = folderWith({ "products.csv": products, "brands.csv": "code,label\n1,Acme" });
  return agency.publish({ pages, lists, ...parts }, folder);
}

/** Updates, and gives the number of requests for files. */
async function filesAskedFor(faultOf = () => undefined) {
  let count = 0;
  tablet.network.set({
    fault: ({ url }) => (url.includes("projectFile") ? faultOf(++count) : undefined),
  });
  const { projects } = await tablet.update();
  expect(projects.map(({ outcome }) => outcome.problem)).toEqual([null]);
  return count;
}

test("a list survives a cut download, is fetched only when it changed, and stays with its interviews", async () => {
  const project = await publish(sheet("Juice"));
  expect(await filesAskedFor((count) => (count <= 2 ? "cut_reply" : undefined))).toBe(4);
  const paused = await tablet.interview(project, { P: "p70" });

  await publish(sheet("Juice").replaceAll(",", ";"));
  expect(await filesAskedFor()).toBe(0);
  expect(tablet.card(project).snapshot.version).toBe(1);

  const quotas = [{ id: "small", when: "P.size < 50" }];
  await publish(sheet("Nectar").replace(/^p7.*\n/gm, ""), { quotas });
  expect(await filesAskedFor()).toBe(1);
  expect(await tablet.stored("lists/rows")).toHaveLength(3);
  await tablet.launch();
  await tablet.resume(paused, { N: 5 });
  await tablet.send();

  const correct = (...args) =>
    tool([
      "correct",
      project.id,
      paused,
      ...args,
      "--reason",
      "Slip",
      "--reviewer",
      "Hana",
      "--yes",
    ]);
  expect((await correct("N", "71")).error).toContain("70");
  expect((await correct("P", "Juice 7")).error).toBeUndefined();
  const out = folderWith();
  await tool(["export", project.id, "--out", out]);
  expect(readCsv(out, "interviews.csv")).toMatchObject([{ P: "p7", N: "5", quota_cells: "small" }]);
  expect(JSON.stringify(readCsv(out, "codebook.csv"))).toContain("Juice 7");

  await tablet.account().sync.storage.deleteSent();
  await tablet.launch();
  await tablet.update();
  expect(await tablet.stored("lists/rows")).toHaveLength(2);
});

test("a list that was lost on the device comes back with the next update", async () => {
  const project = await publish(sheet("Juice"));
  await tablet.update();
  rmSync(path.join(tablet.device.folder, tablet.account().scope.path("lists")), {
    recursive: true,
  });
  await expect(tablet.interview(project, {})).rejects.toThrow("cannot be read");
  await tablet.update();
  const id = await tablet.interview(project, { P: "p1", N: 1 });
  expect((await tablet.account().interviews.get(id)).content.outcome).toBe("complete");
});

test("an assignment's rows reach its owner alone, and its interview keeps them", async () => {
  const lists = { products: { file: "products.csv", assignmentColumn: "store" } };
  // More than 50 rows are stored as places in the list, which the export must read in the same rows.
  const teas = (size) => Array.from({ length: 60 }, (_, at) => `S-1,t${at},Tea,${size}`);
  const prices = (size) => ["store,code,label,size", "S2,b,Cola,2", "S3,c,Secret,3", ...teas(size)];
  const publishPrices = (size) => publish(prices(size).join("\n"), { lists, assignments: {} });
  const project = await publishPrices(5);
  const ben = await signedInUser({
    licensee: agency.licensee,
    company: agency.company,
    userName: "ben",
  });
  function assign(first) {
    const owners = Object.entries({ "S-1": first, S2: "anna", S3: "ben", S4: "anna" });
    return agency.assign(
      project,
      owners.map(([id, interviewer]) => ({ id, label: id, interviewer })),
    );
  }
  async function servedToBen(...ids) {
    const { sha256 } = (await agency.projectDocument(project).get()).get("listFiles.products");
    const headers = { Authorization: `Bearer ${ben.idToken}` };
    const get = (id) =>
      fetch(functionUrl("projectFile") + projectFileQuery(project.id, sha256, id), { headers });
    return (await Promise.all(ids.map(get))).map(({ ok }) => ok);
  }

  await assign("anna");
  expect([await filesAskedFor(), await filesAskedFor()]).toEqual([2, 0]);
  expect(await servedToBen("S3", "S-1", undefined)).toEqual([true, false, false]);
  const { runner } = tablet.account();
  const begun = await runner.start({ projectId: project.id, assignmentId: "S-1" });
  const shown = begun.live.state.get().page.questions[0].options.map(({ code }) => code);
  expect(shown).toHaveLength(60);
  begun.live.answer("P", "t7");
  await begun.live.next();
  await begun.live.pause();

  await publishPrices(1);
  expect(await filesAskedFor()).toBe(1);
  await assign("ben");
  expect(await filesAskedFor()).toBe(0);
  expect(await servedToBen("S-1")).toEqual([true]);

  await tablet.launch();
  const { live } = await tablet.account().runner.resume(begun.id);
  live.answer("N", 5);
  await live.next();
  await live.saved();
  expect(live.state.get().ending).toMatchObject({ outcome: "complete" });
  await tablet.send();
  const out = folderWith();
  await tool(["export", project.id, "--out", out]);
  expect(readCsv(out, "interviews.csv")).toMatchObject([{ P: "t7", N: "5" }]);
  expect(JSON.stringify(readCsv(out, "answer_details.csv")[0]).match(/\bt\d+\b/g)).toEqual(shown);
});
