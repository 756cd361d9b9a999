import { setMaxListeners } from "node:events";
import { readFileSync } from "node:fs";
import path from "node:path";

import { startFileServer } from "@/dev/file-server";
import { nodeDevice } from "@/dev/stand-ins/node-device";
import { accountScope } from "@/lib/db/account-scope";

import { createStimulusFetcher } from "../fetch-stimuli";

const VIDEO = Buffer.from(Uint32Array.from({ length: 150_000 }, (_, index) => index).buffer);

// Every transfer of an update listens to one signal, and Node warns above ten.
setMaxListeners(50);

let web, device;
beforeEach(async () => {
  web = await startFileServer();
  device = nodeDevice();
});
afterEach(async () => {
  await web.close();
  device.dispose();
});

const showing = (mediaRefs, rest = {}) => ({
  id: "p",
  pages: [{ mediaRefs, questions: [] }],
  ...rest,
});
const anUpdate = ({ signal = new AbortController().signal, deadlineMs = 3000 } = {}) =>
  createStimulusFetcher(accountScope(device, "u"), { deadlineMs }, signal);
const fetchAll = (...refs) => anUpdate()(showing(refs), () => {});
const bytesOf = (result, ref) => readFileSync(path.join(device.folder, result.paths.get(ref)));
const gets = () => web.traffic().requests.filter(({ method }) => method === "GET");
const keptFiles = () => device.files.list("v1/u/stimuli");

test.each(["etag", "date"])(
  "by its %s, a file is fetched again only when changed",
  async (validator) => {
    const poster = web.put("poster.jpg", "summer", { validator });
    const first = await fetchAll(poster);

    web.set();
    expect((await fetchAll(poster)).paths).toEqual(first.paths);
    expect(gets()).toEqual([]);

    web.put("poster.jpg", "winter", { validator });
    expect(String(bytesOf(await fetchAll(poster), poster))).toBe("winter");
    expect(String(bytesOf(first, poster))).toBe("summer");
  },
);

test("a file whose server says nothing of its version or size is always fetched, and stored once", async () => {
  const manners = { validator: "none", length: false };
  const poster = web.put("poster.jpg", "summer", manners);
  expect((await fetchAll(poster)).paths).toEqual((await fetchAll(poster)).paths);
  expect(await keptFiles()).toHaveLength(1);

  web.put("poster.jpg", "winter", manners);
  expect(String(bytesOf(await fetchAll(poster), poster))).toBe("winter");
});

test("a signed address that refuses HEAD downloads, under the extension of its content", async () => {
  const spot = web.put("get.php?id=7&sig=x", VIDEO, { head: false, contentType: "video/mp4" });
  const tune = web.put("Tune.M4A?dl=1", "tune", { contentType: "application/octet-stream" });
  const result = await fetchAll(spot, tune);
  expect(bytesOf(result, spot).equals(VIDEO)).toBe(true);
  expect([spot, tune].map((ref) => path.extname(result.paths.get(ref)))).toEqual([".mp4", ".m4a"]);
});

test("a file cut off again and again resumes where it stopped, and is written in pieces", async () => {
  const spot = web.put("spot.mp4", VIDEO);
  const append = jest.spyOn(device.files, "append");
  web.set(() => ({ after: 110_000, end: "drop" }));

  expect(bytesOf(await fetchAll(spot), spot).equals(VIDEO)).toBe(true);
  expect(gets().at(-1).headers.range).toMatch(/^bytes=[45]\d{5}-$/);
  const written = append.mock.calls.map(([, bytes]) => bytes.length);
  expect(written.reduce((a, b) => a + b)).toBe(VIDEO.length);
  expect(Math.max(...written)).toBeLessThanOrEqual(110_000);
});

async function cancelPartway(spot) {
  const controller = new AbortController();
  web.set(({ name }) => name === "spot.mp4" && { after: 200_000, end: "hang" });
  const fetching = anUpdate(controller)(showing([spot]), (meter) => {
    if (meter.read().bytesDone === 200_000) controller.abort();
  });
  await expect(fetching).rejects.toMatchObject({ kind: "cancelled" });
  web.set();
}

test("the next update carries on inside a file that was cancelled", async () => {
  const spot = web.put("spot.mp4", VIDEO);
  await cancelPartway(spot);
  expect(bytesOf(await fetchAll(spot), spot).equals(VIDEO)).toBe(true);
  expect(web.traffic().bytes).toBe(VIDEO.length - 200_000);
});

test("a server that ignores ranges starts the file afresh", async () => {
  const spot = web.put("spot.mp4", VIDEO, { ranges: false });
  await cancelPartway(spot);
  expect(bytesOf(await fetchAll(spot), spot).equals(VIDEO)).toBe(true);
});

test("a file that is replaced between two of its parts is never spliced", async () => {
  const spot = web.put("spot.mp4", VIDEO);
  const recut = Buffer.from(VIDEO).reverse();
  web.set(({ method }) => {
    if (method !== "GET" || gets().length > 1) return;
    web.put("spot.mp4", recut);
    return { after: 200_000, end: "drop" };
  });
  expect(bytesOf(await fetchAll(spot), spot).equals(recut)).toBe(true);
});

test.each([
  ["web-page", "a Wi-Fi login page", "x", {}, () => "login_page"],
  [
    "web-page",
    "a login page that appears midway",
    "x",
    {},
    ({ method }) => method === "GET" && "login_page",
  ],
  ["web-page", "a page that calls itself a picture", "\n<!DOCTYPE html><p>Log in", {}],
  ["missing", "a 404", "x", {}, () => ({ status: 404 })],
  ["forbidden", "a 403", "x", {}, () => ({ status: 403 })],
  ["server", "a 503", "x", {}, () => ({ status: 503 })],
  ["connection", "a broken connection", "x", {}, () => "drop"],
  [
    "connection",
    "a download that never gets further",
    VIDEO,
    { ranges: false },
    () => ({ after: 9, end: "drop" }),
  ],
  ["damaged", "an empty file", "", {}],
  ["too-large", "a file over 100 MB", "x", { length: 110_000_000 }],
])("says %s of %s, and keeps nothing", async (trouble, _what, content, manners, ...fault) => {
  const ref = web.put("poster.jpg", content, manners);
  web.set(...fault);
  expect((await fetchAll(ref)).problem).toEqual({ kind: "file", ref, trouble });
  expect(await keptFiles()).toEqual([]);
});

test("an http:// file that the system blocks gets that as its cause, and is not tried again", async () => {
  const blocked = jest.spyOn(global, "fetch").mockRejectedValue(new TypeError("fetch failed"));
  try {
    expect((await fetchAll("http://files.invalid/a.jpg")).problem.trouble).toBe("not-https");
    expect(blocked).toHaveBeenCalledTimes(1);
    expect((await fetchAll("https://files.invalid/a.jpg")).problem.trouble).toBe("connection");
  } finally {
    blocked.mockRestore();
  }
});

test("a silent server is given up on once, not once for each of its files", async () => {
  const refs = Array.from({ length: 100 }, (_, index) => web.put(`${index}.jpg`, "x"));
  web.set(() => "hang");
  const { problem } = await anUpdate({ deadlineMs: 200 })(showing(refs), () => {});
  expect(problem).toMatchObject({ trouble: "connection" });
  expect(web.traffic().requests.length).toBeLessThanOrEqual(32);
});

test("a font that fails holds nothing back, but a logo does", async () => {
  const [poster, gone] = [web.put("poster.jpg", "x"), web.url("gone")];
  const withFont = await anUpdate()(showing([poster], { theme: { fontUrl: gone } }), () => {});
  expect(withFont.problem).toBeNull();
  expect([...withFont.paths.keys()]).toEqual([poster]);

  const withLogo = await anUpdate()(showing([poster], { theme: { logoUrl: gone } }), () => {});
  expect(withLogo.problem).toMatchObject({ trouble: "missing" });
});

test("projects share a download, and the free space, which is checked first", async () => {
  const [shared, other] = [web.put("a.mp4", VIDEO), web.put("b.mp4", VIDEO)];
  device.files.freeBytes = async () =>
    50_000_000 + 1.5 * VIDEO.length - (await device.files.folderSize("v1"));
  const fetchStimuli = anUpdate();
  const together = ["p", "q"].map((id) => fetchStimuli(showing([shared], { id }), () => {}));
  expect((await Promise.all(together)).map(({ problem }) => problem)).toEqual([null, null]);

  const { problem } = await fetchStimuli(showing([other], { id: "r" }), () => {});
  expect(problem.kind).toBe("no-space");
  expect(problem.missingBytes).toBeGreaterThanOrEqual(VIDEO.length / 2);
  expect(gets().map(({ name }) => name)).toEqual(["a.mp4"]);
});
