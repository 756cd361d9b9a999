import { killableDevice } from "@/dev/stand-ins/killable-device";
import { nodeDevice } from "@/dev/stand-ins/node-device";

import { accountScope } from "../account-scope";
import { createInterviewRepository } from "../interview.repository";
import { draftOf, markSent, photoBytes, storeInterview } from "./interview-fixtures";

async function launch(device) {
  const interviews = createInterviewRepository(accountScope(device, "anna"), device);
  await interviews.load();
  return { device, interviews, overview: interviews.overview.get };
}

/** Kills `action` at each of its writes in turn, and checks the next launch. */
async function atEveryKill({ prepare, action, loseStore = false, check }) {
  for (let writes = 0, killed = true; killed; writes++) {
    const disk = nodeDevice();
    await prepare(await launch(disk));
    const life = killableDevice(disk, writes);
    killed = (await Promise.race([life.killed, launch(life.device).then(action)])) === "killed";
    if (loseStore) disk.store.values.clear();
    await check(await launch(disk), killed);
    disk.dispose();
  }
}

const withPhoto = (app) => storeInterview(app, { id: "one", photos: [photoBytes(100)] });

it.each([0, 1, 24, 25])("lists an interview once if killed while filing it after %i", (count) =>
  atEveryKill({
    async prepare(app) {
      for (let index = 0; index < count; index++)
        await markSent(app, (await storeInterview(app)).id);
      await withPhoto(app);
    },
    action: (app) => markSent(app, "one"),
    async check({ interviews, overview }) {
      const listed = [...overview().unsent, ...(await interviews.listSent("survey", 100))];
      expect(listed).toHaveLength(count + 1);
      expect(listed.filter(({ id }) => id === "one")).toHaveLength(1);
      expect(overview().unsent.length + (overview().sent.survey?.count ?? 0)).toBe(count + 1);
      expect((await interviews.get("one")).media).toHaveLength(1);
    },
  }),
);

it.each([false, true])("finishes a deletion that was cut off (store lost: %s)", (loseStore) =>
  atEveryKill({
    loseStore,
    prepare: withPhoto,
    action: ({ interviews }) => interviews.remove("one"),
    async check({ device, overview }) {
      expect(overview()).toEqual({ unsent: [], damaged: [], sent: {} });
      expect(await device.files.folderSize("v1")).toBe(0);
    },
  }),
);

it("falls back to the copy before one that was cut short", () =>
  atEveryKill({
    loseStore: true,
    prepare: (app) => storeInterview(app, { id: "one", outcome: null, values: { Q1: "old" } }),
    action: ({ interviews }) => interviews.save(draftOf({ id: "one", values: { Q1: "new" } })),
    async check({ interviews }, killed) {
      const { value } = (await interviews.get("one")).content.answers[0];
      expect(killed ? ["old", "new"] : ["new"]).toContain(value);
    },
  }));

it("leaves unsent work whole when a purge is cut off, and the next purge ends it", () =>
  atEveryKill({
    async prepare(app) {
      await withPhoto(app);
      await markSent(app, (await storeInterview(app, { photos: [photoBytes(50)] })).id);
    },
    action: ({ interviews }) => interviews.purgeSent(),
    async check({ device, interviews }) {
      await interviews.purgeSent();
      expect(await interviews.measure()).toMatchObject({ sentBytes: 0, sentCount: 0 });
      expect(await device.files.size((await interviews.get("one")).media[0].localPath)).toBe(100);
    },
  }));
