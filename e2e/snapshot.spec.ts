import { expect, test } from "./support/fixtures";
import {
  capturedFiles,
  expectSoundOnBothSizes,
  killAndResume,
  openReview,
  sendAndRead,
  setInFront,
  startOffline,
} from "./support/media";
import { coloursAt } from "./support/picture";

/** An EXIF block that says "turn by 90°" and holds a location tag. */
const EXIF = Buffer.from(
  [
    "ffe1 0040 457869660000 4d4d002a 00000008",
    "0002 0112 0003 00000001 00060000 8825 0004 00000001 00000026 00000000",
    "0001 0001 0002 00000002 4e000000 00000000",
  ]
    .join("")
    .replaceAll(" ", ""),
  "hex",
);

/** As a camera held upright writes it. Its left half is red, which is the top once it is turned. */
async function taggedPhoto(page, width, height) {
  const address = await page.evaluate(
    (size) => {
      const canvas = Object.assign(document.createElement("canvas"), size);
      const pen = Object.assign(canvas.getContext("2d"), { fillStyle: "red" });
      pen.fillRect(0, 0, size.width / 2, size.height);
      return canvas.toDataURL("image/jpeg");
    },
    { width, height },
  );
  const jpeg = Buffer.from(address.split(",")[1], "base64");
  return Buffer.concat([jpeg.subarray(0, 2), EXIF, jpeg.subarray(2)]);
}

async function inspect(bytes) {
  const picture = await createImageBitmap(new Blob([bytes]));
  const { width, height } = picture;
  const pen = new OffscreenCanvas(width, height).getContext("2d");
  pen.drawImage(picture, 0, 0);
  return { width, height, upright: pen.getImageData(width - 5, 5, 1, 1).data[0] > 200 };
}

async function pick(page, button, buffer) {
  const [chooser] = await Promise.all([page.waitForEvent("filechooser"), button.tap()]);
  await chooser.setFiles({ name: "photo.jpg", mimeType: "image/jpeg", buffer });
}

test("photos are stored upright, small and untagged, and an earlier one is marked @capture @layout", async ({
  page,
  app,
  agency,
}) => {
  const params = { maxPhotos: 2, allowEarlier: true };
  const project = await startOffline({ app, agency }, [
    [{ id: "shelf", type: "snapshot", params }],
  ]);
  const small = await taggedPhoto(page, 640, 480);
  await expect(app.button("Take photo")).toBeVisible();
  await expectSoundOnBothSizes(page, "the empty snapshot question");

  await pick(page, app.button("Take photo"), Buffer.from("not a picture"));
  await expect(page.getByRole("alert")).toContainText("The photo could not be kept");

  await pick(page, app.button("Choose a photo taken earlier"), small);
  await pick(page, app.button("Take another photo"), small);
  await pick(page, app.button("Retake: Photo 1"), await taggedPhoto(page, 4000, 3000));
  await app.button("Remove: Photo 2").tap({ timeout: 0 });
  await expect(app.button("Take another photo")).toHaveCount(0);
  await app.closeSheet("Remove");
  await pick(page, app.button("Choose a photo taken earlier"), small);
  await expect(app.button("Remove: Photo 2")).toBeEnabled();

  await killAndResume(page, app, project);
  await page.getByRole("button", { name: /Enlarge.*Photo 1/ }).tap();
  await app.closeSheet();
  await expectSoundOnBothSizes(page, "two photos");

  const files = await capturedFiles(page);
  await app.button("Finish").tap();
  const { value, takenEarlier } = (await sendAndRead({ app, agency }, project)).shelf;
  expect(takenEarlier).toEqual([value[1]]);
  expect(Object.keys(files)).toHaveLength(2);
  const stored = value.map((mediaId) => files[`${mediaId}.jpg`]);
  expect(
    await Promise.all(stored.map((jpeg) => page.evaluate(inspect, new Uint8Array(jpeg)))),
  ).toEqual([
    { width: 1536, height: 2048, upright: true },
    { width: 480, height: 640, upright: true },
  ]);
  for (const jpeg of stored) {
    expect(jpeg.toString("hex", 0, 2)).toBe("ffd8");
    expect(jpeg.includes("Exif")).toBe(false);
  }

  await openReview(page, app, project);
  await expect(page.getByText("Taken earlier")).toBeVisible();
  await expectSoundOnBothSizes(page, "the review of photos");
});

test("a transparent picture is stored on white @capture", async ({ page, app, agency }) => {
  await startOffline({ app, agency }, [[{ id: "logo", type: "snapshot" }]]);
  const address = await page.evaluate(() => {
    const canvas = Object.assign(document.createElement("canvas"), { width: 301, height: 200 });
    Object.assign(canvas.getContext("2d"), { fillStyle: "red" }).fillRect(0, 0, 301, 100);
    return canvas.toDataURL("image/png");
  });
  await pick(page, app.button("Take photo"), Buffer.from(address.split(",")[1], "base64"));
  await expect(app.button("Remove: Photo 1")).toBeEnabled();

  const [jpeg] = Object.values(await capturedFiles(page));
  const spots = [
    [0.9, 0.2],
    [0.9, 0.8],
  ];
  expect(await coloursAt(page, jpeg, spots)).toEqual({
    width: 301,
    height: 200,
    colours: ["f00", "fff"],
  });
});

test("check 8: with the camera denied, a required snapshot says so and blocks Next @acceptance @capture", async ({
  page,
  context,
  app,
  agency,
}) => {
  await context.grantPermissions([]);
  await startOffline({ app, agency }, [
    [{ id: "voice", type: "audio_record" }],
    [{ id: "shelf", type: "snapshot", required: true }],
    [{ id: "last", type: "open" }],
  ]);

  await expect(app.question("voice").getByText("Permission needed")).toBeVisible();
  await app.button("Next").tap();

  await expect(app.question("shelf").getByText("Permission needed")).toBeVisible();
  await expect(app.button("Open settings")).toBeVisible();
  await expectSoundOnBothSizes(page, "a denied permission");
  await app.button("Next").tap();
  await expect(app.question("shelf").getByText("Please answer this question")).toBeVisible();

  await setInFront(page, false);
  await context.grantPermissions(["camera"]);
  await setInFront(page, true);
  await expect(app.button("Take photo")).toBeVisible();
  await expect(page.getByText("Permission needed")).toHaveCount(0);
});
