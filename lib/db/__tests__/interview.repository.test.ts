import { renameSync } from "node:fs";

import { nodeDevice } from "@/dev/stand-ins/node-device";
import { nodeFileStore } from "@/dev/stand-ins/node-file-store";

import { accountScope } from "../account-scope";
import { createInterviewRepository } from "../interview.repository";
import { addPhoto, draftOf, markSent, photoBytes, storeInterview } from "./interview-fixtures";

let device;
beforeEach(() => void (device = nodeDevice()));
afterEach(() => device.dispose());

async function launch(on = device, userId = "anna") {
  const interviews = createInterviewRepository(accountScope(on, userId), on);
  await interviews.load();
  return { device: on, interviews, overview: interviews.overview.get };
}

const keyOf = (id) => [...device.store.values.keys()].find((key) => key.endsWith(id));
const diskFull = () => Promise.reject(new Error("No space left"));

describe("saving", () => {
  it("keeps the last of many hasty saves, and writes no other interview", async () => {
    const app = await launch();
    await storeInterview(app);
    const writes = jest.spyOn(device.store, "setItem");
    const saves = ["a", "ab", "abc"].map((Q1) =>
      draftOf({ id: "one", outcome: null, values: { Q1 } }),
    );
    await Promise.all(saves.map((draft) => app.interviews.save(draft)));

    expect(new Set(writes.mock.calls.map(([key]) => key))).toEqual(new Set([keyOf("one")]));
    const reopened = await (await launch()).interviews.get("one");
    expect(reopened).toMatchObject({ state: "in_progress", content: saves[2].content });
  });

  it("reports a refused save, keeps what was there, and works again once there is room", async () => {
    const { interviews } = await launch();
    const draft = (Q1) => draftOf({ id: "one", outcome: null, values: { Q1 } });
    await interviews.save(draft("before"));
    jest.spyOn(device.store, "setItem").mockImplementationOnce(diskFull);

    await expect(interviews.save(draft("lost"))).rejects.toThrow("No space");
    await expect(interviews.save(draft("€".repeat(700_000)))).rejects.toThrow("larger");
    expect((await interviews.get("one")).content.answers[0].value).toBe("before");
    await interviews.save(draft("after"));
    expect((await interviews.get("one")).content.answers[0].value).toBe("after");
  });

  it("removes a retaken photo at once, and a hidden answer's photo at the end", async () => {
    const app = await launch();
    const photo = () => addPhoto(app, "one", photoBytes(100));
    const [retaken, hidden, kept] = [await photo(), await photo(), await photo()];
    const sizes = () =>
      Promise.all([retaken, hidden, kept].map((file) => device.files.size(file.localPath)));

    await app.interviews.save(draftOf({ id: "one", outcome: null, media: [retaken, hidden] }));
    await app.interviews.save(draftOf({ id: "one", outcome: null, media: [hidden] }));
    expect(await sizes()).toEqual([null, 100, 100]);

    const content = { mediaIds: [kept.id] };
    await app.interviews.save(draftOf({ id: "one", media: [hidden, kept], content }));
    expect(await sizes()).toEqual([null, null, 100]);
    expect((await app.interviews.get("one")).media).toEqual([kept]);
  });

  it("takes in only files that the server will accept", async () => {
    const app = await launch();
    const recording = await addPhoto(app, "one", Buffer.from("x"), "audio/webm;codecs=opus");
    expect(recording).toMatchObject({ kind: "audio", contentType: "audio/webm" });
    await expect(addPhoto(app, "one", Buffer.alloc(0))).rejects.toThrow("empty");
    await expect(addPhoto(app, "one", Buffer.from("x"), "text/html")).rejects.toThrow("text/html");
  });

  it("lets no late save change what has gone out, or bring back what is gone", async () => {
    const app = await launch();
    const [out, sent, deleted] = await Promise.all([1, 2, 3].map(() => storeInterview(app)));
    await app.interviews.amend(out.id, () => ({ delivery: "unconfirmed" }));
    await markSent(app, sent.id);
    await app.interviews.remove(deleted.id);
    for (const draft of [out, sent, deleted]) {
      await expect(app.interviews.save(draft)).rejects.toThrow("no longer change");
    }
  });

  it("shows one account nothing of another's", async () => {
    const { id } = await storeInterview(await launch());
    const ben = await launch(device, "ben");
    expect([ben.overview().unsent, await ben.interviews.get(id)]).toEqual([[], null]);
  });
});

describe("start-up", () => {
  it("restores a running interview as of its last page turn, which never waited for the copy", async () => {
    const { interviews } = await launch();
    const { writeText } = device.files;
    let letThrough;
    const slowDisk = new Promise((resolve) => (letThrough = resolve));
    const writes = jest
      .spyOn(device.files, "writeText")
      .mockImplementation((...file) => slowDisk.then(() => writeText(...file)));
    for (const [Q1, currentPageId] of Object.entries({ a: "p1", b: "p2", c: "p3", d: "p3" })) {
      await interviews.save(
        draftOf({ id: "one", outcome: null, values: { Q1 }, content: { currentPageId } }),
      );
    }
    letThrough();
    await new Promise(setImmediate);
    expect(writes).toHaveBeenCalledTimes(2);

    device.store.values.clear();
    const { content } = await (await launch()).interviews.get("one");
    expect(content).toMatchObject({ currentPageId: "p3", answers: [{ value: "c" }] });
  });

  it("reports a newer app's interview, and does not replace it with an older copy", async () => {
    const { id } = await storeInterview(await launch());
    const newer = JSON.stringify({ formatVersion: 99, record: {} });
    device.store.values.set(keyOf(id), newer);
    const { interviews, overview } = await launch();
    await interviews.recover(id);
    expect(overview().damaged).toEqual([{ id, hasCopy: false, newer: true }]);
    expect(device.store.values.get(keyOf(id))).toBe(newer);
  });

  it("opens 299 of 300, and reports the damaged one and leaves it in place", async () => {
    const app = await launch();
    await device.store.setItem("a project", "p".repeat(900_000));
    const drafts = await Promise.all(Array.from({ length: 300 }, () => storeInterview(app)));
    const { id } = drafts[150];
    const cutShort = device.store.values.get(keyOf(id)).slice(0, 200);
    device.store.values.set(keyOf(id), cutShort);

    const { interviews, overview } = await launch();
    expect(overview().unsent).toHaveLength(299);
    expect(overview().damaged).toEqual([{ id, hasCopy: true }]);
    expect((await interviews.versionsInUse()).complete).toBe(false);
    await interviews.purgeSent();
    expect(device.store.values.get(keyOf(id))).toBe(cutShort);

    await interviews.recover(id);
    expect([overview().unsent.length, overview().damaged]).toEqual([300, []]);
  });

  it("restores paused and complete interviews to an emptied store, but no deleted or sent one", async () => {
    const app = await launch();
    const paused = await storeInterview(app, { outcome: null });
    const complete = await storeInterview(app, { photos: [photoBytes(100)] });
    await app.interviews.remove((await storeInterview(app)).id);
    await markSent(app, (await storeInterview(app)).id);
    device.store.values.clear();

    const { interviews, overview } = await launch();
    expect(overview().unsent).toMatchObject([
      { id: complete.id, state: "complete" },
      { id: paused.id, state: "in_progress" },
    ]);
    expect(await interviews.get(complete.id)).toMatchObject(complete);
    expect(await device.files.size(complete.media[0].localPath)).toBe(100);
  });

  it("finds photos after the documents folder has moved", async () => {
    const { id } = await storeInterview(await launch(), { photos: [photoBytes(100)] });
    await device.files.writeText("moved/placeholder", "");
    renameSync(`${device.folder}/v1`, `${device.folder}/moved/v1`);
    const moved = { ...device, files: nodeFileStore(`${device.folder}/moved`) };
    const { media } = await (await launch(moved)).interviews.get(id);
    expect(await moved.files.size(media[0].localPath)).toBe(100);
  });
});

describe("sent interviews", () => {
  it("leave the store, are not read at launch, and are listed newest first by project", async () => {
    const app = await launch();
    const ids = Array.from({ length: 60 }, (_, index) => `sent-${index}`);
    for (const id of ids) await markSent(app, (await storeInterview(app, { id })).id);
    await markSent(
      app,
      (await storeInterview(app, { projectId: "constructor", snapshotId: "other" })).id,
    );
    expect(device.store.values.size).toBe(1);

    const reads = jest.spyOn(device.files, "readText");
    const { interviews, overview } = await launch();
    expect(reads).not.toHaveBeenCalled();
    expect(overview().sent).toMatchObject({ survey: { count: 60 }, constructor: { count: 1 } });
    for (const limit of [1, 10, 11, 35, 60, 100]) {
      const listed = await interviews.listSent("survey", limit);
      expect(listed.map(({ id }) => id)).toEqual(ids.slice(-limit).reverse());
    }
    expect((await interviews.get("sent-3")).state).toBe("sent");
    expect((await interviews.versionsInUse()).ids).toEqual(new Set(["snapshot-1", "other"]));
  });

  it("are purged with their files, which frees what was measured and nothing unsent", async () => {
    const app = await launch();
    const sent = await storeInterview(app, { photos: [photoBytes(40_000)] });
    const unsent = await storeInterview(app, { photos: [photoBytes(9000)] });
    await markSent(app, sent.id);
    const [measured, before] = [
      await app.interviews.measure(),
      await device.files.folderSize("v1"),
    ];
    expect(measured.sentCount).toBe(1);

    await app.interviews.purgeSent();
    expect(before - (await device.files.folderSize("v1"))).toBe(measured.sentBytes);
    expect(await app.interviews.measure()).toEqual({ ...measured, sentBytes: 0, sentCount: 0 });
    expect(await app.interviews.get(sent.id)).toBeNull();
    expect(await app.interviews.get(unsent.id)).toMatchObject(unsent);
    expect(app.overview().sent.survey).toMatchObject({ count: 0, lastSentAt: expect.any(Number) });
  });

  it("can be marked, listed and purged on a full disk", async () => {
    const app = await launch();
    const { id, media } = await storeInterview(app, { photos: [photoBytes(100)] });
    const { setItem } = device.store;
    const untilFreed = async (...args) =>
      (await device.files.size(media[0].localPath)) ? diskFull() : setItem(...args);
    jest.spyOn(device.store, "setItem").mockImplementation(untilFreed);
    jest.spyOn(device.files, "writeText").mockImplementation(diskFull);

    await markSent(app, id);
    expect(app.overview()).toMatchObject({ unsent: [], sent: { survey: { count: 1 } } });
    expect(await app.interviews.listSent("survey", 10)).toMatchObject([{ id }]);
    await app.interviews.purgeSent();
    expect([await device.files.folderSize("v1"), keyOf(id)]).toEqual([0, undefined]);
  });
});
