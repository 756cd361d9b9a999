import fc from "fast-check";

import { Failure } from "@/lib/api/failure";
import { draftOf, photoBytes, storeInterview } from "@/lib/db/__tests__/interview-fixtures";

import { interviewDocument } from "../outgoing-documents";
import { after, offlineRig, pass, silence } from "./offline-rig";

const rig = offlineRig();
const storeMany = (count) => Promise.all(Array.from({ length: count }, () => storeInterview(rig)));
const unsent = () => rig.interviews.overview.get().unsent;
const threePhotos = () =>
  storeInterview(rig, { photos: [100, 200, 300].map((size) => photoBytes(size)) });

describe("sending", () => {
  it("shows an error when a file is refused, and Retry resends only that file", async () => {
    const { id, media } = await threePhotos();
    rig.mediaStore.behave("refuse", media[1].id);
    await rig.sending.sendData();
    expect(await rig.interviews.get(id)).toMatchObject({
      state: "error",
      lastError: "file-refused",
      media: [{ uploaded: true }, { uploaded: false, cause: "file-refused" }, { uploaded: true }],
    });

    rig.mediaStore.behave("work");
    const states = new Set();
    rig.interviews.overview.subscribe(() => states.add(unsent()[0]?.state ?? "sent"));
    await rig.sending.retry();
    expect([...states]).toEqual(["complete", "sent"]);
    expect(rig.mediaStore.attempts.slice(3)).toEqual([media[1].id]);
    expect(rig.reply).toHaveBeenCalledTimes(1);
  });

  it("sends no file before its answers are confirmed, and nothing of a paused interview", async () => {
    await threePhotos();
    await storeInterview(rig, { outcome: null });
    rig.reply.mockRejectedValue(new Failure("refused"));
    await rig.sending.sendData();
    expect([rig.reply.mock.calls.length, rig.mediaStore.attempts]).toEqual([1, []]);
    expect(unsent()).toMatchObject([
      { state: "in_progress" },
      { cause: "answers-refused", delivery: "unsent" },
    ]);
  });

  it("names a file that has gone from the device, and still sends the others", async () => {
    const { media } = await threePhotos();
    await rig.device.files.remove(media[0].localPath);
    await rig.sending.sendData();
    expect(unsent()[0].cause).toBe("file-missing");
    expect(unsent()[0].media.map((file) => file.uploaded)).toEqual([false, true, true]);
  });

  it("does not call an interview sent when an answer names a file that it never held", async () => {
    await storeInterview(rig, { content: { mediaIds: ["photo"] } });
    await rig.sending.sendData();
    expect(unsent()).toMatchObject([{ cause: "file-missing", delivery: "confirmed" }]);
  });

  it("has several interviews in flight, and sends each once however often it is asked", async () => {
    await storeMany(30);
    rig.reply.mockImplementation(() => after(1000));
    const runs = [rig.sending.sendData(), rig.sending.sendData(), rig.sending.retry()];
    await pass(3000);
    await Promise.all(runs);
    expect([unsent(), rig.reply.mock.calls.length]).toEqual([[], 30]);
    expect(rig.afterSending.mock.calls).toEqual([[["survey"]]]);
  });

  it("lets one interview that gets no reply hold up no other", async () => {
    const [stuck] = await storeMany(30);
    rig.reply.mockImplementation(({ id }) => (id === stuck.id ? silence() : after(100)));
    void rig.sending.sendData();
    await pass(1000);
    expect(unsent()).toMatchObject([{ id: stuck.id }]);
    await pass(29_000);
    expect(unsent()).toMatchObject([{ cause: "timeout", delivery: "unconfirmed" }]);
  });

  it.each([
    ["never answers", silence],
    ["fails slowly", () => after(20_000).then(() => Promise.reject(new Failure("connection")))],
  ])("ends the run within one timeout on a network that %s", async (_, network) => {
    await storeMany(60);
    rig.reply.mockImplementation(network);
    void rig.sending.sendData();
    await pass(30_000);
    expect(rig.sending.progress.get().running).toBe(false);
    expect(unsent().filter(({ state }) => state === "error")).toHaveLength(60);
    expect(unsent()[0].delivery).toBe("unsent");
  });

  it("waits for large answers for as long as the server shows signs of life", async () => {
    const interview = await storeInterview(rig);
    rig.reply.mockImplementation(async (_, signOfLife) => {
      for (let ping = 0; ping < 9; ping++) await after(10_000).then(signOfLife);
    });
    void rig.sending.sendData();
    await pass(90_000);
    expect(await rig.stateOf(interview)).toBe("sent");
  });

  it("never rewrites a failed backlog in one go while a respondent is answering", async () => {
    await storeMany(100);
    rig.reply.mockRejectedValue(new Failure("connection"));
    await rig.sending.sendData();

    const writesAt = {};
    jest.spyOn(rig.device.store, "setItem").mockImplementation(async (key, value) => {
      writesAt[Date.now()] = (writesAt[Date.now()] ?? 0) + 1;
      rig.device.store.values.set(key, value);
    });
    rig.sending.setInterviewing(true);
    void rig.sending.sendData();
    await pass(35_000);
    expect(rig.sending.progress.get().running).toBe(false);
    expect(unsent().filter(({ state }) => state === "error")).toHaveLength(100);
    expect(Math.max(...Object.values(writesAt))).toBe(3);
  });

  it("reports a record that has become unreadable, and sends it once it is recovered", async () => {
    const [{ id }, other] = await storeMany(2);
    const { values } = rig.device.store;
    values.set(
      [...values.keys()].find((key) => key.endsWith(id)),
      "{",
    );
    await rig.sending.sendData();
    expect(rig.interviews.overview.get().damaged).toEqual([{ id, hasCopy: true }]);
    expect(await rig.stateOf(other)).toBe("sent");

    await rig.interviews.recover(id);
    await rig.sending.sendData();
    expect(await rig.stateOf({ id })).toBe("sent");
  });

  it.each([
    [false, "unsent"],
    [true, "unconfirmed"],
  ])(
    "after a failure while online was %s, knows the answers to be %s",
    async (online, delivery) => {
      await storeInterview(rig);
      rig.device.setOnline(online);
      rig.reply.mockRejectedValue(new Failure("connection"));
      await rig.sending.sendData();
      expect(unsent()).toMatchObject([{ cause: "offline", delivery }]);

      rig.device.setOnline(false);
      await rig.sending.sendData();
      rig.device.setOnline(true);
      await pass(0);
      expect(unsent()).toMatchObject([{ state: "complete", cause: null, delivery }]);
    },
  );

  it("does not report the last run again when nothing waits, or after a purge", async () => {
    for (const next of [rig.sending.sendData, rig.storage.deleteSent]) {
      await storeInterview(rig);
      await rig.sending.sendData();
      expect(rig.sending.progress.get().sent).toHaveLength(1);
      await next();
      expect(rig.sending.progress.get().sent).toEqual([]);
    }
    await storeInterview(rig);
    await rig.sending.sendData();
    expect(rig.interviews.overview.get().sent.survey).toMatchObject({ count: 1, purged: 2 });
  });

  it("sends from a device whose store is full", async () => {
    const interview = await threePhotos();
    jest.spyOn(rig.device.store, "setItem").mockRejectedValue(new Error("No space left"));
    await rig.sending.sendData();
    expect(await rig.stateOf(interview)).toBe("sent");
  });

  it("stops at sign-out without calling it an error", async () => {
    await storeMany(15);
    rig.reply.mockImplementation(silence);
    void rig.sending.sendData();
    await pass(10);
    await rig.sending.close();
    expect(unsent().map(({ state }) => state)).toEqual(Array(15).fill("complete"));
    expect(jest.getTimerCount()).toBe(0);
  });

  it("sends any text as typed, except that half an emoji becomes U+FFFD", () => {
    const unit = fc.constantFrom("\ud83d", "\ude42", "\\", "ud83d", '"', "\n", "\u0000", "é");
    const property = fc.property(fc.string({ unit }), (Q1) => {
      const { answers } = interviewDocument(draftOf({ values: { Q1 } }), {}, 0);
      expect(answers[0].value).toBe(Q1.toWellFormed());
    });
    fc.assert(property, { seed: 5, numRuns: 300 });
  });
});

describe("deleting", () => {
  it("takes a queued interview out of the run, so that none of it goes out", async () => {
    const last = (await storeMany(11)).at(-1);
    rig.reply.mockImplementation(() => after(1000));
    void rig.sending.sendData();
    await pass(10);
    expect(await rig.storage.deleteUnsent(rig.interviews.summary(last.id))).toBe("deleted");
    await pass(5000);
    expect(rig.reply.mock.calls.map(([{ id }]) => id)).not.toContain(last.id);
    expect([await rig.stateOf(last), rig.sending.progress.get().running]).toEqual([
      undefined,
      false,
    ]);
  });

  it("asks again if sending began meanwhile, then stops the upload and deletes", async () => {
    const { id } = await threePhotos();
    const asFirstShown = rig.interviews.summary(id);
    rig.mediaStore.behave({ slowMs: 60_000 });
    const run = rig.sending.sendData();
    await pass(10);

    expect(await rig.storage.deleteUnsent(asFirstShown)).toBe("reached_server");
    expect(await rig.storage.deleteUnsent(rig.interviews.summary(id))).toBe("deleted");
    await run;
    expect(rig.mediaStore.attempts).toHaveLength(1);
    await rig.sending.sendData();
    expect((await rig.storage.measure()).totalBytes).toBe(0);
  });

  it("keeps an interview that was sent while the question was open", async () => {
    const shown = rig.interviews.summary((await storeInterview(rig)).id);
    await rig.sending.sendData();
    expect(await rig.storage.deleteUnsent(shown)).toBe("already_sent");
    expect(await rig.stateOf(shown)).toBe("sent");
  });

  it("purges sent data and keeps whole the interview that lacks a photo on the server", async () => {
    const [lacking, whole] = [await threePhotos(), await threePhotos()];
    rig.mediaStore.behave("fail", lacking.media[2].id);
    await rig.sending.sendData();
    await rig.storage.deleteSent();
    const sizes = ({ media }) =>
      Promise.all(media.map((file) => rig.device.files.size(file.localPath)));
    expect([await rig.stateOf(lacking), await sizes(lacking)]).toEqual(["error", [100, 200, 300]]);
    expect([await rig.stateOf(whole), await sizes(whole)]).toEqual([undefined, [null, null, null]]);
  });
});
