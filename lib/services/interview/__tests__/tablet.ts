import { writeFileSync } from "node:fs";
import path from "node:path";
import { pathToFileURL } from "node:url";

import { nodeDevice } from "@/dev/stand-ins/node-device";
import { accountScope } from "@/lib/db/account-scope";
import { createInterviewRepository } from "@/lib/db/interview.repository";
import { checkProject } from "@/lib/engine";

import { createRunnerService } from "../runner.service";

export const yesNo = (id, more = {}) => ({
  id,
  type: "single",
  text: id,
  options: [
    { code: "1", label: "Yes" },
    { code: "2", label: "No" },
  ],
  ...more,
});

export const onePerPage = (...questions) =>
  questions.map((question, index) => ({ id: `p${index + 1}`, questions: [question] }));

const devices = [];
afterEach(() => devices.splice(0).forEach((device) => device.dispose()));

/** A device with one downloaded project. Each `launch` knows only what reached the disk. */
export function tabletWith(definition, { files = {} } = {}) {
  const time = { now: Date.parse("2027-03-28T10:00:00") };
  const device = { ...nodeDevice(), clock: { now: () => time.now, monotonic: () => time.now } };
  devices.push(device);
  const disk = { full: false, writes: 0, slow: undefined };
  const { setItem } = device.store;
  device.store.setItem = async (key, value) => {
    await disk.slow;
    if (disk.full) throw new Error("database or disk is full");
    disk.writes++;
    return setItem(key, value);
  };

  const scope = accountScope(device, "user");
  const snapshots = new Map();
  const fullCells = [];
  const card = { id: "survey", title: "Survey", withdrawn: false };

  function download(fields) {
    const period = { fieldStart: "2027-01-01", fieldEnd: "2027-12-31" };
    const checked = checkProject({ ...card, licensee: 1, company: "agency", ...period, ...fields });
    if (!checked.ok) throw new Error(checked.problems[0].message);
    const { project } = checked;
    const id = `snapshot-${project.version}`;
    snapshots.set(id, { id, contentHash: id, project, files });
    Object.assign(card, { terms: project, snapshot: { id, version: project.version } });
  }
  download(definition);

  async function launch() {
    const interviews = createInterviewRepository(scope, device);
    await interviews.load();
    const projects = { card: () => card, openVersion: async (id) => snapshots.get(id) };
    const runner = createRunnerService({
      device,
      scope,
      interviews,
      projects,
      fullCells: () => fullCells,
    });
    return { runner, interviews };
  }

  return {
    device,
    disk,
    time,
    fullCells,
    download,
    launch,
    start: async (options) => (await launch()).runner.start({ projectId: card.id, ...options }),
    resume: async (id) => (await launch()).runner.resume(id),
    stored: async (id) => (await launch()).interviews.get(id),
    photo(bytes = "a photo") {
      const file = path.join(device.folder, `${device.randomId()}.jpg`);
      writeFileSync(file, bytes);
      return { sourceUri: pathToFileURL(file).href, contentType: "image/jpeg" };
    },
  };
}

export const pageId = (live) => live.state.get().page.id;

export const valuesOf = ({ content }) =>
  Object.fromEntries(content.answers.map(({ questionId, value }) => [questionId, value]));

/** Answers one question a page, with Next after each. */
export async function answerPages(live, answers) {
  for (const [id, value] of Object.entries(answers)) {
    live.answer(id, value);
    await live.next();
  }
  await live.saved();
}
