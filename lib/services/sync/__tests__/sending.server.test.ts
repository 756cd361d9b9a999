import { loginPageFrom } from "@/dev/faulty-proxy";
import { createAgency } from "@/e2e/support/agency";
import { addUser } from "@/host/users/user-accounts";
import { ANSWERED_AT, photoBytes, storeInterview } from "@/lib/db/__tests__/interview-fixtures";
import { interviewDocumentSchema, mediaDocumentSchema } from "@/lib/protocol/interview-document";
import { paths } from "@/lib/protocol/paths";
import { bytesOnServer, simulatedTablet } from "@/soak/simulated-tablet";

const PAGES = [{ id: "p1", questions: [{ id: "Q1", type: "open", text: "Why?" }] }];

let agency, login, tablet, project;
let projects = 0;

beforeAll(async () => {
  agency = await createAgency();
  login = await agency.hire();
  tablet = await simulatedTablet(login);
  await tablet.account.sync.changeSettings({ autoSend: false });
});
beforeEach(async () => {
  project = await agency.publish({ id: `survey${++projects}`, pages: PAGES });
  tablet.network.set({});
  await tablet.relaunch();
});
afterAll(() => Promise.all([tablet.close(), agency.host.db.terminate()]));

const store = (parts = {}) => storeInterview(tablet.account, { projectId: project.id, ...parts });
const sendData = () => tablet.account.sync.sending.sendData();
const retry = () => tablet.account.sync.sending.retry();
const onDevice = ({ id }) => tablet.account.interviews.get(id);
const arrived = ({ id }) => bytesOnServer(agency.host, tablet.account.session.userId, id);

/** Applies `fault` to each request, and returns their addresses as they come. */
function watchRequests(fault = () => undefined) {
  const urls = [];
  tablet.network.set({ fault: (request) => (urls.push(request.url), fault(request)) });
  return urls;
}

it("stores the documents as laid down, in a closed project too", async () => {
  await agency.projectDocument(project).update({ status: "closed" });
  const draft = await store({ values: { Q1: "Größe 🙂", Q2: null }, photos: [photoBytes(900)] });
  await sendData();

  const [stored] = await agency.interviews(project);
  expect(interviewDocumentSchema.strict().parse(stored)).toMatchObject({
    id: draft.id,
    interviewerId: tablet.account.session.userId,
    deviceId: tablet.account.sync.deviceId,
    startedAt: new Date(draft.startedAt),
    mediaIds: [draft.media[0].id],
    answers: [
      {
        interviewId: draft.id,
        questionId: "Q1",
        value: "Größe 🙂",
        answeredAt: new Date(ANSWERED_AT),
      },
      { questionId: "Q2", value: null },
    ],
  });
  const { state, media } = await onDevice(draft);
  const record = await agency.host.db
    .doc(paths.mediaRecord(project.id, draft.id, media[0].id))
    .get();
  const { remoteUrl } = media[0];
  expect(mediaDocumentSchema.strict().parse(record.data())).toMatchObject({
    sizeBytes: 900,
    remoteUrl,
  });
  expect(state).toBe("sent");
});

it("counts once an interview that the server stored without replying in time", async () => {
  await tablet.relaunch({ deadlineMs: 3000 });
  const draft = await store();
  watchRequests(() => "hang_reply");
  await sendData();
  expect(await onDevice(draft)).toMatchObject({ state: "error", cause: "timeout" });

  tablet.network.set({});
  await tablet.relaunch();
  const quota = () => tablet.account.quotas.progress(project.id).team.count;
  await tablet.account.quotas.refresh([project.id]);
  expect(quota()).toBe(1);
  await retry();
  expect([(await onDevice(draft)).state, quota()]).toEqual(["sent", 1]);
  expect(await agency.interviews(project)).toHaveLength(1);
});

it("finishes an interview after a kill between its answers and its media", async () => {
  const photo = photoBytes(900);
  const draft = await store({ photos: [photo] });
  watchRequests(({ url }) => (url.includes("uploadMedia") ? (tablet.kill(), "drop") : undefined));
  expect(await tablet.unlessKilled(sendData())).toBe("killed");

  await tablet.relaunch();
  expect((await onDevice(draft)).state).toBe("complete");
  await expect(tablet.account.interviews.save(draft)).rejects.toThrow("no longer change");
  const [before] = await agency.interviews(project);
  tablet.network.set({});
  await sendData();
  expect((await onDevice(draft)).state).toBe("sent");
  expect(await agency.interviews(project)).toEqual([before]);
  expect(photo.equals(await arrived(draft.media[0]))).toBe(true);
});

it("resends only the second of three files, from where it was cut short", async () => {
  const photos = [900, 250_000, 900].map((size) => photoBytes(size));
  const draft = await store({ photos });
  const second = draft.media[1].id;
  const exist = () =>
    Promise.all(draft.media.map(({ id }) => tablet.account.sync.mediaStore.exists(id)));
  watchRequests(({ url }) => (/offset=[1-9]/.test(url) ? "cut_request" : undefined));
  await sendData();
  expect([(await onDevice(draft)).state, await exist()]).toEqual(["error", [true, false, true]]);

  const urls = watchRequests();
  await retry();
  expect(urls.filter((url) => url.includes("uploadMedia") && !url.includes(second))).toEqual([]);
  expect(tablet.network.traffic().bytesUp).toBeLessThan(170_000);
  expect((await onDevice(draft)).state).toBe("sent");
  for (const [index, photo] of photos.entries()) {
    expect(photo.equals(await arrived(draft.media[index]))).toBe(true);
  }
});

// The Firestore SDK reports a page of HTML as a network failure.
it.each([
  [":commit", "offline"],
  ["uploadMedia", "web-page"],
])("marks nothing sent when a login page answers %s", async (call, lastError) => {
  const draft = await store({ photos: [photoBytes(900)] });
  watchRequests(loginPageFrom(call));
  await sendData();
  expect(await onDevice(draft)).toMatchObject({
    state: "error",
    lastError,
    media: [{ remoteUrl: null, uploaded: false }],
  });
  tablet.network.set({});
  await sendData();
  expect((await onDevice(draft)).state).toBe("sent");
});

it("calls a photo that a power cut has emptied missing, not refused", async () => {
  const draft = await store({ photos: [photoBytes(900)] });
  await tablet.disk.files.writeText(draft.media[0].localPath, "");
  await sendData();
  expect(await onDevice(draft)).toMatchObject({ cause: "file-missing", delivery: "confirmed" });
});

it("names a refusal by the rules, and sends the other interviews", async () => {
  const [malformed, own] = [await store({ projectVersion: 1.5 }), await store()];
  await sendData();
  expect((await onDevice(own)).state).toBe("sent");
  expect(await onDevice(malformed)).toMatchObject({ cause: "answers-refused", delivery: "unsent" });
});

it("sends for a demonstration account, and none of the last user's work with it", async () => {
  const left = await store();
  const demo = { ...login, userName: "demo" };
  await addUser(agency.host, { ...demo, role: "demo" });
  await tablet.signIn(demo);
  const draft = await store({ photos: [photoBytes(900)] });
  await retry();
  expect((await onDevice(draft)).state).toBe("sent");
  expect(await agency.interviews(project)).toMatchObject([{ id: draft.id }]);
  await tablet.signIn(login);
  expect((await onDevice(left)).state).toBe("complete");
});
