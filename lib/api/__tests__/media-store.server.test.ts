import { createHash } from "node:crypto";
import { readFileSync } from "node:fs";

import { fakeMediaStore } from "@/dev/fake-media-store";
import { silentAdts } from "@/dev/stand-ins/node-sensors";
import { createAgency } from "@/e2e/support/agency";
import { addUser } from "@/host/users/user-accounts";
import { photoBytes, storeInterview } from "@/lib/db/__tests__/interview-fixtures";
import { DEMO_DAILY_UPLOADS, MAX_MEDIA_BYTES } from "@/lib/protocol/media-upload";
import { paths } from "@/lib/protocol/paths";
import { bytesOnServer, simulatedTablet } from "@/soak/simulated-tablet";

let agency, anna, demo, fake;

beforeAll(async () => {
  agency = await createAgency();
  const login = await agency.hire("anna");
  const demoLogin = { ...login, userName: "demo" };
  await addUser(agency.host, { ...demoLogin, role: "demo" });
  [anna, demo] = await Promise.all([login, demoLogin].map(simulatedTablet));
  fake = fakeMediaStore(anna.disk.files);
});
afterAll(() =>
  Promise.all([anna.close(), demo.close(), fake.dispose(), agency.host.db.terminate()]),
);

const userOf = ({ account }) => account.session.userId;
const md5 = (bytes) => createHash("md5").update(bytes).digest("hex");

/** A photo on the device whose interview's answers have arrived. */
async function announcedPhoto(tablet, size = 900) {
  const bytes = photoBytes(size);
  const { id, media } = await storeInterview(tablet.account, { photos: [bytes], outcome: null });
  const [{ id: mediaId, localPath }] = media;
  const header = { id, interviewerId: userOf(tablet), mediaIds: [mediaId] };
  await agency.host.db.doc(paths.interview(agency.company, id)).set(header);
  return { bytes, mediaId, interviewId: id, upload: [id, mediaId, localPath] };
}

async function fetchAs({ account }, url, init = {}) {
  const token = await account.backend.request(async (attempt) => attempt.token);
  const headers = { Authorization: `Bearer ${token}`, "Content-Type": "application/octet-stream" };
  return fetch(url, { ...init, headers });
}

/** Posts a whole file, and gives the status or the reason for refusing it. */
async function post(tablet, { bytes, interviewId, mediaId }, changes = {}) {
  const facts = { contentType: "image/jpeg", sizeBytes: bytes.length, md5: md5(bytes), offset: 0 };
  const query = new URLSearchParams({ interviewId, mediaId, ...facts, ...changes });
  const url = `${tablet.account.backend.functionUrl("uploadMedia")}?${query}`;
  const reply = await (await fetchAs(tablet, url, { method: "POST", body: bytes })).json();
  return reply.status ?? reply.error.details.reason;
}

describe.each([
  {
    name: "real",
    store: () => anna.account.sync.mediaStore,
    setBroken: (broken) => anna.network.set(broken ? { fault: () => "drop" } : {}),
    readBack: async (url) => Buffer.from(await (await fetchAs(anna, url)).arrayBuffer()),
  },
  {
    name: "fake",
    store: () => fake,
    setBroken: (broken) => fake.behave(broken ? "fail" : "work"),
    readBack: async (url) => readFileSync(new URL(url)),
  },
])("the $name MediaStore", ({ store, setBroken, readBack }) => {
  it("stores the bytes at the address it returns, reports progress, and is safe to repeat", async () => {
    const { bytes, mediaId, upload } = await announcedPhoto(anna, 200_000);
    const onProgress = jest.fn();
    expect(await store().exists(mediaId)).toBe(false);
    const stored = await store().upload(...upload, { onProgress });

    expect(onProgress).toHaveBeenLastCalledWith(200_000);
    expect(await store().exists(mediaId)).toBe(true);
    expect(await store().upload(...upload)).toEqual(stored);
    expect(md5(await readBack(stored.remoteUrl))).toBe(md5(bytes));
  });

  it("tells a broken connection, a cancel and a missing file apart, and stores nothing", async () => {
    const { interviewId, mediaId, upload } = await announcedPhoto(anna);
    const kindOf = (...args) =>
      store()
        .upload(...args)
        .catch(({ kind }) => kind);
    setBroken(true);
    expect(await kindOf(...upload)).toBe("connection");
    setBroken(false);
    expect(await kindOf(...upload, { signal: AbortSignal.abort() })).toBe("cancelled");
    expect(await kindOf(interviewId, mediaId, "gone.jpg")).toBe("device");
    expect(await store().exists(mediaId)).toBe(false);
  });
});

describe("uploadMedia", () => {
  it("takes a file only from the owner of an interview that lists it, and serves only them", async () => {
    const photo = await announcedPhoto(anna);
    const colleague = await simulatedTablet(await agency.hire("ben"));
    expect(await post(colleague, photo)).toBe("not-found");
    expect(await post(anna, photo, { mediaId: "unlisted" })).toBe("not-found");

    const { remoteUrl } = await anna.account.sync.mediaStore.upload(...photo.upload);
    const replies = [fetchAs(anna, remoteUrl), fetchAs(colleague, remoteUrl), fetch(remoteUrl)];
    expect((await Promise.all(replies)).map(({ status }) => status)).toEqual([200, 404, 401]);
    await colleague.close();
  });

  it("takes an ADTS recording that was cut short, but only from its owner", async () => {
    const recording = { ...(await announcedPhoto(anna)), bytes: silentAdts(2000).subarray(0, -3) };
    const adts = { contentType: "audio/aac" };
    expect(await post(demo, recording, adts)).toBe("not-found");
    expect(await post(anna, { ...recording, bytes: photoBytes(900) }, adts)).toBe("file-kind");
    expect(await post(anna, recording, adts)).toBe("complete");
  });

  it("refuses a wrong size, kind, id or checksum, and never replaces a stored file", async () => {
    const photo = await announcedPhoto(anna);
    expect(await post(anna, photo, { sizeBytes: MAX_MEDIA_BYTES + 1 })).toBe("file-too-large");
    expect(await post(anna, photo, { contentType: "text/html" })).toBe("file-kind");
    expect(await post(anna, { ...photo, bytes: Buffer.from("<html></html>") })).toBe("file-kind");
    expect(await post(anna, photo, { mediaId: "a/b" })).toBe("bad-request");
    expect(await post(anna, photo, { md5: md5("other") })).toBe("file-damaged");
    expect(await anna.account.sync.mediaStore.exists(photo.mediaId)).toBe(false);

    expect(await post(anna, photo)).toBe("complete");
    expect(await post(anna, { ...photo, bytes: photoBytes(900) })).toBe("file-conflict");
    expect(md5(await bytesOnServer(agency.host, userOf(anna), photo.mediaId))).toBe(
      md5(photo.bytes),
    );
  });

  it("gives the demonstration account no file back, and charges its day with the bytes stored", async () => {
    const [first, second] = [await announcedPhoto(demo), await announcedPhoto(demo)];
    const { remoteUrl } = await demo.account.sync.mediaStore.upload(...first.upload);
    expect((await fetchAs(demo, remoteUrl)).status).toBe(404);

    const claim = { sizeBytes: MAX_MEDIA_BYTES };
    const [unsent, begun] = [await announcedPhoto(demo), await announcedPhoto(demo, 100)];
    expect(await post(demo, { ...unsent, bytes: Buffer.alloc(0) }, claim)).toBe("partial");
    expect([await post(demo, begun, claim), await post(demo, begun, claim)]).toEqual([
      "partial",
      "partial",
    ]);

    const allowance = agency.host.db.doc(paths.fileAllowance(userOf(demo)));
    expect((await allowance.get()).data()).toMatchObject({ bytes: 1000, files: 2 });
    await allowance.update({ bytes: DEMO_DAILY_UPLOADS.bytes - 899 });
    expect([await post(demo, second), await post(demo, first)]).toEqual(["daily-cap", "complete"]);
    await allowance.update({ day: "2020-01-01" });
    expect(await post(demo, second)).toBe("complete");
  });
});
