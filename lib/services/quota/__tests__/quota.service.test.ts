import fc from "fast-check";

import { memoryStore } from "@/dev/stand-ins/memory-store";
import { accountScope } from "@/lib/db/account-scope";

import { createQuotaService } from "../quota.service";

const TERMS = {
  quotaTarget: 10,
  interviewerTarget: 4,
  quotas: [
    { id: "men", label: "Men", target: 2 },
    { id: "women", interviewerTarget: 1 },
  ],
};
const settle = () => new Promise(setImmediate);
const counts = ({ outcome, practice }) => outcome === "complete" && !practice;

function tally(interviews) {
  const counted = interviews.filter(counts);
  const inCell = (id) => counted.filter(({ cells }) => cells.includes(id)).length;
  return { total: counted.length, cells: { men: inCell("men"), women: inCell("women") } };
}

/** A device, and a server whose counting and whose replies each happen when the test says. */
function fieldwork() {
  const store = memoryStore();
  const world = { unsent: [], arrived: new Set(), colleagues: [], questions: [], replies: [] };
  let made = 0;
  const interview = (parts) => ({
    id: `i${++made}`,
    projectId: "p",
    outcome: "complete",
    practice: false,
    cells: [],
    delivery: "unsent",
    ...parts,
  });
  const open = () =>
    createQuotaService({
      scope: accountScope({ store }, "u"),
      clock: { now: () => 1234 },
      unsent: () => world.unsent,
      termsOf: () => TERMS,
      fetchProgress: ([asked]) => new Promise((reply) => world.questions.push({ asked, reply })),
    });
  let quotas = open();

  const steps = {
    interview: (parts) => world.unsent.push(interview(parts)),
    colleague: (parts) => world.colleagues.push(interview(parts)),
    loseReply: () =>
      world.unsent[0] &&
      world.arrived.add(Object.assign(world.unsent[0], { delivery: "unconfirmed" })),
    async dieWhileMarking() {
      if (steps.loseReply()) await quotas.noteSent(world.unsent[0]);
    },
    /** Its record is gone at once, as after "Delete sent local data". */
    async send() {
      await steps.dieWhileMarking();
      world.unsent.shift();
    },
    ask: () => void quotas.refresh(["p"]),
    count() {
      const { asked, reply } = world.questions.pop() ?? {};
      if (!asked) return;
      const mine = [...world.arrived];
      const held = mine.filter(counts).map(({ id }) => id);
      const progress = {
        projectId: "p",
        team: tally([...mine, ...world.colleagues]),
        own: tally(mine),
        countedIds: asked.unconfirmedIds.filter((id) => held.includes(id)),
      };
      world.replies.push(() => reply([progress]));
    },
    reply: () => world.replies.pop()?.(),
    async relaunch() {
      Object.assign(world, { questions: [], replies: [] });
      await (quotas = open()).load();
    },
  };
  async function play(...script) {
    for (const [step, parts] of script.map((entry) => [entry].flat())) {
      await steps[step](parts);
      await settle();
    }
  }
  return { world, store, play, steps: Object.keys(steps), progress: () => quotas.progress("p") };
}

test("shows the team as of the last sync plus newer interviews, against the newest targets", async () => {
  const { play, progress } = fieldwork();
  await play(["colleague", { cells: ["men"] }], ["colleague", { cells: ["women"] }]);
  await play("ask", "count", "reply", ["interview", { cells: ["men"] }]);
  await play(["interview", { practice: true }], ["interview", { outcome: "screened_out" }]);
  await play(["interview", { outcome: null }], ["interview", { projectId: "another" }]);

  expect(progress()).toEqual({
    asOf: 1234,
    newer: 1,
    team: { count: 3, target: 10 },
    own: { count: 1, target: 4 },
    cells: [
      {
        id: "men",
        label: "Men",
        team: { count: 2, target: 2 },
        own: { count: 1, target: null },
        full: true,
      },
      {
        id: "women",
        label: "women",
        team: { count: 1, target: null },
        own: { count: 0, target: 1 },
        full: false,
      },
    ],
    fullCells: ["men"],
  });
});

test("a full disk stops neither sending nor counting", async () => {
  const { play, progress, store } = fieldwork();
  store.setItem = () => Promise.reject(new Error("disk full"));
  await play("interview", "send");
  expect(progress().team.count).toBe(1);
});

test("however sending, counting and kills interleave, each own interview counts once", async () => {
  const parts = fc.record({
    cells: fc.subarray(["men", "women"]),
    outcome: fc.constantFrom("complete", "complete", "complete", "quota_full"),
  });
  const script = fc.array(fc.tuple(fc.constantFrom(...fieldwork().steps), parts), {
    minLength: 30,
    maxLength: 50,
  });
  const holds = fc.asyncProperty(script, async (steps) => {
    const { world, play, progress } = fieldwork();
    for (const step of steps) {
      await play(step);
      const { total, cells } = tally([...new Set([...world.arrived, ...world.unsent])]);
      const shown = progress();
      expect([shown.own.count, shown.cells[0].own.count]).toEqual([total, cells.men]);
    }
  });
  await fc.assert(holds, { seed: 20270107, numRuns: 300 });
});
