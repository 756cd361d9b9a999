import { setTimeout as sleep } from "node:timers/promises";

import { photoBytes, storeInterview } from "@/lib/db/__tests__/interview-fixtures";
import { countsTowardQuota } from "@/lib/engine";
import { visitOutcomes } from "@/lib/engine/assignments/visit-outcomes";
import { createRandom, seedFor } from "@/lib/engine/ordering/random";

const BREAKS = ["drop", "cut_request", "lose_reply", "cut_reply", "login_page"];
const TEXTS = ["Größe ✓", "مرحبا", "=1+1", 'a "quoted"\nline', "🙂".repeat(40), "x".repeat(3000)];
const OUTCOMES = ["complete", "complete", "complete", "complete", "screened_out", "broken_off"];
const HOST_ACTIONS = ["disable", "close", "delete", "republish"];
const LARGE_EVERY = 25;
const MOST_LAUNCHES = 200;

export const CELLS = ["young", "old"];

function randomFor(seed, purpose) {
  const random = createRandom(seedFor(seed, purpose));
  const below = (limit) => random.int(0, limit - 1);
  return {
    below,
    oneIn: (odds) => below(odds) === 0,
    pick: random.pick,
  };
}

export const photosOf = ({ id, photoSizes }) =>
  photoSizes.map((size, index) => photoBytes(size, `${id}/${index}`));

/** 500 KB that compress so little that they need several parts. */
const largeText = (seed) => photoBytes(250_000, seed).toString("hex");

/**
 * Plans the answers of one device's respondents. The device and the server are later compared with
 * them.
 */
export function planInterviews(seed, deviceName, count, projectId) {
  const { below, oneIn, pick } = randomFor(seed, `${deviceName}/plan`);
  const photoSize = () => (oneIn(12) ? 130_000 + below(200_000) : 500 + below(20_000));
  return Array.from({ length: count }, (_, index) => ({
    id: `${deviceName}-${index}`,
    projectId,
    outcome: pick(OUTCOMES),
    practice: oneIn(15),
    values: {
      AGE: 18 + below(60),
      SAID: index % LARGE_EVERY === 1 ? largeText(`${deviceName}/${index}`) : pick(TEXTS),
      SPOTS: [{ x: below(1000) / 1000, y: 0.5 }],
    },
    content: { cells: [pick(CELLS)] },
    photoSizes: Array.from({ length: oneIn(5) ? 2 + below(2) : 1 }, photoSize),
  }));
}

/** One visit for each interview. Its note names it, since the device chooses its id. */
export function planVisits(seed, deviceName, planned) {
  const { pick } = randomFor(seed, `${deviceName}/visits`);
  return planned.map(({ id, projectId }) => {
    const outcome = pick(visitOutcomes(undefined));
    const appointmentAt = outcome.appointment ? new Date("2099-03-28T14:05Z") : undefined;
    return { projectId, assignmentId: `${deviceName}/store`, outcome, appointmentAt, note: id };
  });
}

async function hasLogged({ assignments, sync }, { projectId, note }) {
  const { events } = await assignments.load(projectId);
  const waiting = sync.outbox.state.get().waiting.map(({ document }) => document);
  return [...events.values(), ...waiting].some((visit) => visit.note === note);
}

function badNetwork(seed, deviceName, tally) {
  const { below, oneIn, pick } = randomFor(seed, `${deviceName}/network`);
  return {
    async fault() {
      const fault = oneIn(400) ? pick(["hang", "hang_reply"]) : oneIn(8) ? pick(BREAKS) : undefined;
      if (oneIn(10)) await sleep(below(400));
      if (fault) tally.faults += 1;
      return fault;
    },
  };
}

/** Works and sends in turns, launch after launch, until all is sent. Returns what it saw. */
export async function workUntilSent(tablet, planned, settings) {
  const { seed, deviceName, deadlineMs, login, hostDoes, visits } = settings;
  const { below, oneIn } = randomFor(seed, `${deviceName}/day`);
  const tally = { faults: 0, kills: 0, hostActions: 0, quotaSlips: [] };
  const { projectId } = planned[0];
  let stored = 0;
  let logged = 0;

  function checkOwnQuota() {
    const expected = planned.slice(0, stored).filter(countsTowardQuota).length;
    const shown = tablet.account.quotas.progress(projectId).own.count;
    if (shown !== expected) tally.quotaSlips.push(`showed ${shown} for ${expected}`);
  }

  async function oneLaunch() {
    const { account } = tablet;
    // The app can be killed after a save and before its confirmation.
    if (stored < planned.length && (await account.interviews.get(planned[stored].id))) stored += 1;
    checkOwnQuota();
    for (const { photoSizes, ...parts } of planned.slice(stored, stored + 3 + below(10))) {
      await storeInterview(account, { ...parts, photos: photosOf({ ...parts, photoSizes }) });
      stored += 1;
    }
    if (logged < visits.length && (await hasLogged(account, visits[logged]))) logged += 1;
    for (; logged < stored; logged += 1) await account.visits.log(visits[logged]);
    // Unsent work keeps a deleted project on the device, and with it the count that is checked.
    if (oneIn(2) && account.interviews.overview.get().unsent.length > 0)
      await account.updates.run();
    const sending = account.sync.sending.sendData();
    if (oneIn(3)) await (await tablet.remount()).sync.sending.sendData();
    await sending;
    if (account.backend.lapsed.get()) await tablet.signIn(login).catch(() => undefined);
    checkOwnQuota();
    const unsent = [
      ...account.interviews.overview.get().unsent,
      ...account.sync.outbox.state.get().waiting,
    ];
    return stored === planned.length && unsent.length === 0;
  }

  tablet.network.set(badNetwork(seed, deviceName, tally));
  for (let launch = 0; launch < MOST_LAUNCHES; launch++) {
    const action =
      (launch === 0 || oneIn(2)) && HOST_ACTIONS[tally.hostActions++ % HOST_ACTIONS.length];
    if (action) await hostDoes(action, login);
    const writesUntilKill = oneIn(3) ? Infinity : below(120);
    const opened = await tablet.relaunch({ writesUntilKill, deadlineMs });
    const result = opened === "killed" ? opened : await tablet.unlessKilled(oneLaunch());
    if (action === "disable") await hostDoes("enable", login);
    if (result === "killed") tally.kills += 1;
    else if (result) break;
  }
  tablet.network.set({});
  await tablet.relaunch();
  await tablet.signIn(login);
  return tally;
}
