import { randomBytes } from "node:crypto";

import { madeUpInterview } from "@/dev/made-up-interviews";
import { contentHash } from "@/lib/engine/questionnaire/content-hash";
import { paths } from "@/lib/protocol/paths";
import { MAX_FILE_PART_BYTES, projectFileQuery } from "@/lib/protocol/project-file";
import { createChunkStore, MAX_APPEND_BYTES } from "@/server/chunk-store";

import { call, factsOf, functionUrl, host, signedInUser, unique } from "./support";

let anna, rival;
beforeAll(async () => {
  anna = await signedInUser();
  rival = await signedInUser({ company: anna.login.company, licensee: 8, role: "demo" });
});

async function typeProject(fields = {}) {
  const projectId = unique("project");
  const document = {
    licensee: 7,
    company: anna.login.company,
    version: 1,
    pages: [{ id: "p1" }],
    ...fields,
  };
  await host.db.doc(paths.project(projectId)).set(document);
  return { projectId, document };
}

async function progress(user, projectIds, unconfirmedIds = []) {
  const projects = projectIds.map((projectId) => ({ projectId, unconfirmedIds }));
  return (await call("projectProgress", { projects }, user.idToken)).result.projects;
}

describe("projectProgress", () => {
  test("archives a console edit that kept its version, beside what ran before", async () => {
    const { projectId, document } = await typeProject();
    const [first] = await progress(anna, [projectId]);
    await host.db.doc(paths.project(projectId)).update({ pages: [{ id: "edited" }] });
    const [second] = await progress(anna, [projectId]);
    await host.db.doc(paths.project(projectId)).update({ status: "closed" });
    const [third] = await progress(anna, [projectId]);

    const { docs } = await host.db.collection(paths.archive(projectId)).get();
    expect(Object.fromEntries(docs.map((copy) => [copy.id, copy.get("pages")]))).toEqual({
      [contentHash(document)]: [{ id: "p1" }],
      [second.contentHash]: [{ id: "edited" }],
    });
    expect([first.contentHash, third.contentHash]).toEqual([
      contentHash(document),
      second.contentHash,
    ]);
  });

  test("counts completes for the team and the caller, and says which unconfirmed ones it holds", async () => {
    const { projectId } = await typeProject({
      quotas: [{ id: "young", interviewerTarget: 5 }, { id: 2 }, "mistyped"],
    });
    const interviews = [
      { id: "mine", cells: ["young", "2"] },
      { id: "colleague's", cells: ["young"], interviewerId: "ben" },
      { id: "practice", cells: ["young"], practice: true },
      { id: "screened", cells: ["young"], outcome: "screened_out" },
    ];
    for (const interview of interviews) {
      await host.db
        .doc(paths.interview(projectId, interview.id))
        .set(madeUpInterview({ interviewerId: anna.userId, ...interview }));
    }

    const [counts] = await progress(
      anna,
      [projectId],
      [...interviews.map(({ id }) => id), "unsent"],
    );

    expect(counts).toMatchObject({
      team: { total: 2, cells: { young: 2, 2: 1 } },
      countedIds: ["mine"],
    });
    expect(counts.own).toEqual({ total: 1, cells: { young: 1 } });
  });

  test("leaves out a project that is gone or another licensee's, and refuses a path as an id", async () => {
    const { projectId } = await typeProject({ pages: "broken", quotas: 5 });

    expect(await progress(anna, [unique("gone"), projectId])).toMatchObject([{ projectId }]);
    expect(await progress(rival, [projectId])).toEqual([]);
    const request = { projects: [{ projectId: `${projectId}/interviews/i1`, unconfirmedIds: [] }] };
    expect((await call("projectProgress", request, anna.idToken)).error.details.reason).toBe(
      "bad-request",
    );
  });

  test("renews the demonstration account's allowance once a day", async () => {
    const allowance = host.db.doc(paths.interviewAllowance(rival.userId));
    await allowance.set({ day: "2020-01-01", count: 1000 });
    await progress(rival, []);
    expect((await allowance.get()).get("count")).toBe(0);

    await allowance.update({ count: 5 });
    await progress(rival, []);
    expect((await allowance.get()).get("count")).toBe(5);
  });
});

describe("projectFile", () => {
  const [VIDEO, UNFINISHED] = ["a".repeat(64), "b".repeat(64)];
  const bytes = randomBytes(MAX_FILE_PART_BYTES + 1000);
  let projectId;

  beforeAll(async () => {
    ({ projectId } = await typeProject());
    const store = createChunkStore(host.db);
    const facts = factsOf(bytes, "video/mp4");
    for (let at = 0; at < bytes.length; at += MAX_APPEND_BYTES) {
      await store.append(
        paths.publishedFile(projectId, VIDEO),
        facts,
        at,
        bytes.subarray(at, at + MAX_APPEND_BYTES),
      );
    }
    await store.append(paths.publishedFile(projectId, UNFINISHED), facts, 0, bytes.subarray(0, 10));
  });

  const get = ({ idToken }, range, sha256 = VIDEO) =>
    fetch(functionUrl("projectFile") + projectFileQuery(projectId, sha256), {
      headers: { Authorization: `Bearer ${idToken}`, Range: `bytes=${range}` },
    });

  test("serves a file in capped parts that resume anywhere", async () => {
    const first = await get(anna, "0-");
    const start = Buffer.from(await first.arrayBuffer());
    const rest = Buffer.from(await (await get(anna, `${start.length}-`)).arrayBuffer());
    const middle = Buffer.from(await (await get(anna, "262000-263000")).arrayBuffer());

    expect([
      first.status,
      first.headers.get("Content-Type"),
      first.headers.get("Content-Range"),
    ]).toEqual([206, "video/mp4", `bytes 0-${MAX_FILE_PART_BYTES - 1}/${bytes.length}`]);
    expect(Buffer.concat([start, rest]).equals(bytes)).toBe(true);
    expect(middle.equals(bytes.subarray(262_000, 263_001))).toBe(true);
    expect((await get(anna, `${bytes.length}-`)).status).toBe(416);
  });

  test("serves no stranger, and no file that is not whole", async () => {
    expect((await get({ idToken: "forged" }, "0-9")).status).toBe(401);
    expect((await get(rival, "0-9")).status).toBe(404);
    expect((await get(anna, "0-9", UNFINISHED)).status).toBe(404);
  });
});
