import { inMemoryPersistence } from "firebase/auth";
import { randomUUID } from "node:crypto";
import { setMaxListeners } from "node:events";
import { readFileSync } from "node:fs";
import path from "node:path";

import { emulatorBackend, EMULATORS } from "@/dev/emulator-settings";
import { startFaultyProxy } from "@/dev/faulty-proxy";
import { nodeDevice } from "@/dev/stand-ins/node-device";
import { resumeInterview, startInterview } from "@/lib/engine";
import { createRuntime } from "@/store/create-runtime";
import { markChangesSeen, updateProjects } from "@/store/projects.thunks";
import { signIn } from "@/store/session.thunks";

// Every transfer of an update listens to one signal, and Node warns above ten.
setMaxListeners(50);

export const pageAsking = (id, mediaRefs = []) => ({
  id: `page-${id}`,
  questions: [{ id, type: "open", text: `${id}?`, mediaRefs }],
});

/** The app below its screens, with a network of its own in front of the emulators. */
export async function openTablet() {
  const device = nodeDevice();
  const network = await startFaultyProxy(EMULATORS);
  const backend = {
    ...emulatorBackend(inMemoryPersistence, network.emulators),
    appName: randomUUID(),
  };
  let runtime, services, store;
  const account = () => services.account();

  async function launch({ deadlineMs = undefined, demoLogin = undefined } = {}) {
    await services?.close();
    runtime = createRuntime({ device, backend: { ...backend, deadlineMs }, demoLogin });
    ({ services, store } = runtime);
    await runtime.start();
  }

  async function play(draft, run, answers) {
    for (const [question, value] of Object.entries(answers)) {
      run.answer(question, value);
      run.next();
    }
    await account().interviews.save({ ...draft, content: run.content() }, { paused: true });
    return draft.id;
  }

  await launch();
  return {
    device,
    network,
    account,
    launch,
    /** What a new root view, or a background task, does in a runtime that is already running. */
    remount: () => runtime.start(),
    state: () => store.getState(),
    dispatch: (action) => store.dispatch(action),
    signIn: (login) => store.dispatch(signIn(login)),
    /** Update projects, and then Done in its sheet. */
    async update() {
      const ended = await store.dispatch(updateProjects());
      if (!ended.stop) await store.dispatch(markChangesSeen());
      return ended;
    },
    send: () => account().sync.sending.retry(),
    card: ({ id }) => account().projects.card(id),
    stored: (folder) => device.files.list(account().scope.path(folder)),

    /** Answers one question a page, and pauses wherever that leaves it. Returns its id. */
    async interview({ id: projectId }, answers) {
      const { projects } = account();
      const {
        id: snapshotId,
        contentHash,
        project,
      } = await projects.openVersion(projects.card(projectId).snapshot.id);
      const draft = {
        id: randomUUID(),
        projectId,
        projectTitle: project.title,
        projectVersion: project.version,
        snapshotId,
        contentHash,
        practice: false,
        startedAt: Date.now(),
        media: [],
      };
      const options = { clock: device.clock, rotationSeed: 1, today: "2027-03-15" };
      return play(draft, startInterview(project, options), answers);
    },

    async resume(id, answers) {
      const draft = await account().interviews.get(id);
      const { project } = await account().projects.openVersion(draft.snapshotId);
      return play(draft, resumeInterview(project, draft.content, device), answers);
    },

    async stimulus(snapshotId, ref) {
      const { files } = await account().projects.openVersion(snapshotId);
      return readFileSync(path.join(device.folder, files[ref]));
    },

    async close() {
      await services.close();
      await network.close();
      device.dispose();
    },
  };
}
