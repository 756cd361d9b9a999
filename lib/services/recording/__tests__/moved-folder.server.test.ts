import { randomBytes } from "node:crypto";
import { mkdirSync, readFileSync, renameSync, writeFileSync } from "node:fs";
import path from "node:path";
import { pathToFileURL } from "node:url";

import { nodeFileStore } from "@/dev/stand-ins/node-file-store";
import { createAgency } from "@/e2e/support/agency";
import { openTablet } from "@/lib/services/__tests__/tablet";
import { bytesOnServer } from "@/soak/simulated-tablet";

const JPEG_START = "ffd8ffe0";
const M4A_START = "0000001c66747970";

const questions = [
  { id: "photo", type: "snapshot", text: "The shelf" },
  { id: "voice", type: "audio_record", text: "Why?" },
];

let agency, tablet;
beforeAll(async () => void ([agency, tablet] = await Promise.all([createAgency(), openTablet()])));
afterAll(() => Promise.all([tablet.close(), agency.host.db.terminate()]));

function inCache(name, bytes) {
  const file = path.join(tablet.device.folder, name);
  writeFileSync(file, bytes);
  return pathToFileURL(file).href;
}

it("opens and sends photos and recordings after the documents folder has moved", async () => {
  const project = await agency.publish({ pages: [{ id: "p1", questions }] });
  await tablet.signIn(await agency.hire());
  await tablet.update();
  const captured = [JPEG_START, M4A_START].map((start) =>
    Buffer.concat([Buffer.from(start, "hex"), randomBytes(3000)]),
  );

  const { id, live } = await tablet.account().runner.start({ projectId: project.id });
  const photo = { sourceUri: inCache("a.jpg", captured[0]), contentType: "image/jpeg" };
  const voice = { sourceUri: inCache("b.m4a", captured[1]), contentType: "audio/mp4" };
  await live.attach("photo", photo, (mediaId) => ({ value: [mediaId] }));
  await live.attach("voice", voice, (mediaId) => ({ value: [{ mediaId, durationMs: 900 }] }));
  await live.next();
  await live.saved();

  const moved = path.join(tablet.device.folder, "after-update");
  mkdirSync(moved);
  renameSync(path.join(tablet.device.folder, "v1"), path.join(moved, "v1"));
  tablet.device.files = nodeFileStore(moved);
  await tablet.launch();

  const { media } = await tablet.account().runner.review(id);
  expect(Object.values(media).map(({ uri }) => readFileSync(new URL(uri)))).toEqual(captured);

  await tablet.account().sync.sending.sendData();
  const { userId } = tablet.account().session;
  const arrived = Object.keys(media).map((mediaId) => bytesOnServer(agency.host, userId, mediaId));
  expect(await Promise.all(arrived)).toEqual(captured);
});
