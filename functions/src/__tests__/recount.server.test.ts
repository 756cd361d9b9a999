import { EMULATOR_PROJECT_ID } from "@/dev/emulator-settings";
import { madeUpInterview } from "@/dev/made-up-interviews";
import { createAgency } from "@/e2e/support/agency";
import { checkDocument, requireProjectDocument } from "@/host/fieldwork/published-projects";
import { readFieldStatus } from "@/host/status/read-field-status";
import { contentHash } from "@/lib/engine";
import { paths } from "@/lib/protocol/paths";
import { openRecounter, readRecounts } from "@/server/recount";
import { NOT_REVIEWED } from "@/server/recount-record";

import { call, host, signedInUser, unique } from "./support";

const pages = [{ id: "p", questions: [{ id: "AGE", type: "numeric", text: "Age?" }] }];
const under = (age) => [{ id: "young", when: `AGE < ${age}`, target: 3, interviewerTarget: 2 }];

let agency, anna;
beforeAll(async () => {
  agency = await createAgency();
  anna = await signedInUser({ licensee: agency.licensee, company: agency.company });
});

async function startFieldwork(quotas) {
  const project = await agency.publish({ id: unique("survey"), pages, quotas });
  const projectId = project.id;
  const firstHash = contentHash((await agency.projectDocument(project).get()).data());
  const interview = (id) => host.db.doc(paths.interview(projectId, id));
  return {
    project,
    interview,
    publish: (quotas) => agency.publish({ id: projectId, pages, quotas }),
    /** Every interview ran on the first version. */
    receive: (id, AGE, changes = {}) =>
      interview(id).set(
        madeUpInterview({
          ...{ id, projectId, contentHash: firstHash, interviewerId: anna.userId },
          ...{ answers: { AGE }, receivedAt: new Date(), ...changes },
        }),
      ),
    async review(id, review) {
      const { recordFor } = await openRecounter(host.db, projectId);
      const record = await recordFor((await interview(id).get()).data(), {
        ...NOT_REVIEWED,
        ...review,
      });
      await host.db.doc(paths.recount(projectId, id)).set(record);
    },
    async counts() {
      const projects = [{ projectId, unconfirmedIds: [] }];
      const { result } = await call("projectProgress", { projects }, anna.idToken);
      const [{ team, own }] = result.projects;
      return { total: team.total, young: team.cells.young, own: own.cells.young };
    },
  };
}

test("a new or changed cell counts the interviews that are there, and those that arrive later", async () => {
  const field = await startFieldwork([]);
  await Promise.all([
    field.receive("a", 20),
    field.receive("b", 30),
    field.receive("c", 25, { interviewerId: "ben" }),
    field.receive("old", 70),
    field.receive("practice", 20, { practice: true }),
    field.receive("screened", 20, { outcome: "screened_out" }),
    field.receive("malformed", 20, { utcOffsetMin: 1e15 }),
  ]);
  const sent = await field.interview("a").get();

  await field.publish(under(35));
  expect(await field.counts()).toEqual({ total: 5, young: 3, own: 2 });

  await field.receive("late", 22);
  const { project } = checkDocument(await requireProjectDocument(host, field.project.id));
  expect((await readFieldStatus(host, project)).byCell.get("young")).toBe(4);
  await field.receive("later", 23);
  expect(await Promise.all([field.counts(), field.counts()])).toMatchObject([
    { young: 5 },
    { young: 5 },
  ]);

  await agency.projectDocument(field.project).update({ quotas: under(23) });
  expect(await field.counts()).toEqual({ total: 7, young: 2, own: 2 });
  await field.interview("late").delete();
  expect(await field.counts()).toEqual({ total: 6, young: 1, own: 1 });
  expect((await field.interview("a").get()).updateTime).toEqual(sent.updateTime);
});

test("a review changes the counts, and holds when the cells change afterwards", async () => {
  const field = await startFieldwork(under(35));
  await Promise.all(["a", "b", "c"].map((id) => field.receive(id, 20, { cells: ["young"] })));
  expect(await field.counts()).toEqual({ total: 3, young: 3, own: 3 });
  expect((await host.db.collection(paths.recounts(field.project.id)).get()).size).toBe(0);

  const answers = [{ questionId: "AGE", value: 40, answeredAt: "2027-03-28T12:00:00.000Z" }];
  await field.review("a", { rejected: true });
  await field.review("b", {
    corrected: { outcome: "complete", answers, variables: {}, cells: [] },
  });
  expect(await field.counts()).toEqual({ total: 2, young: 1, own: 1 });

  await field.publish(under(30));
  expect(await field.counts()).toEqual({ total: 2, young: 1, own: 1 });
  await field.publish(under(45));
  expect(await field.counts()).toEqual({ total: 2, young: 2, own: 2 });
  await field.review("a", {});
  expect(await field.counts()).toEqual({ total: 3, young: 3, own: 3 });
});

test("a rejected interview that is deleted in the console is taken off only once", async () => {
  const field = await startFieldwork(under(35));
  await Promise.all(["a", "b", "c"].map((id) => field.receive(id, 20, { cells: ["young"] })));
  await field.review("a", { rejected: true });
  await field.interview("a").delete();
  await readRecounts(host.db, field.project.id);
  expect(await field.counts()).toEqual({ total: 2, young: 2, own: 2 });
});

test("a recount that is cut off after 10 s still answers, and the next call carries on", async () => {
  const field = await startFieldwork([]);
  await Promise.all(Array.from({ length: 60 }, (_, at) => field.receive(`i${at}`, 20)));
  await agency.projectDocument(field.project).update({ quotas: under(35) });

  // The function runs in this process, so that its time can run out as its first page is written.
  process.env.GCLOUD_PROJECT = EMULATOR_PROJECT_ID;
  const { db } = await import("../admin");
  const { projectProgress } = await import("../projects/project-progress");
  const time = new AbortController();
  const timeout = jest.spyOn(AbortSignal, "timeout").mockReturnValueOnce(time.signal);
  jest.spyOn(db, "bulkWriter").mockImplementationOnce(() => (time.abort(), db.bulkWriter()));
  const reply = await projectProgress.run({
    auth: { token: await host.auth.verifyIdToken(anna.idToken) },
    data: { projects: [{ projectId: field.project.id, unconfirmedIds: [] }] },
  });
  await db.terminate();
  expect(timeout.mock.calls[0]).toEqual([10_000]);
  timeout.mockRestore();

  expect(reply.projects[0].team).toEqual({ total: 60, cells: { young: 50 } });
  expect(await field.counts()).toEqual({ total: 60, young: 60, own: 60 });
});
