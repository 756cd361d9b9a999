import { checkbox, field, next, pause, radio, reviewFromClosing, send } from "./runner/respondent";
import { SAMPLES, valuesOf } from "./support/agency";
import { BARCODE_CAMERA_FLAG, holdUpBarcode } from "./support/barcode";
import { launchOptions } from "./support/browser";
import { expectFits } from "./support/fit";
import { expect, test } from "./support/fixtures";
import { expectSoundOnBothSizes, killAndResume, startOffline } from "./support/media";

test.use({ launchOptions: launchOptions([BARCODE_CAMERA_FLAG]) });

const UPC_A = "0036000291452";
const JUISO_BERRY = "2047100000637";
const PRICE = { code: "price", label: "Price", type: "numeric", decimals: 2, max: 99 };
const lists = { products: { file: "products.csv", code: "EAN", label: "Product" } };
const fromSheet = { optionsFrom: "products", params: { scan: true } };

test.beforeAll(() => holdUpBarcode(UPC_A));

test("a barcode, a list and a grid scan offline @assignments @layout", async ({
  page,
  context,
  app,
  agency,
}) => {
  const rowChecks = [{ rule: "option.brand != 'Dayfruit' or row.price < 5", message: "Too dear" }];
  const pages = [
    [{ id: "PACK", type: "barcode", required: true }],
    [{ id: "OFFERS", type: "multi", ...fromSheet }],
    [
      {
        id: "GRID",
        type: "matrix",
        ...fromSheet,
        params: { scan: true, columns: [PRICE] },
        rowChecks,
      },
    ],
  ];
  const project = await startOffline({ app, agency }, pages, { lists }, `${SAMPLES}/store-check`);
  const search = page.getByRole("searchbox");
  const prices = app.question("GRID").getByRole("textbox");
  async function scan(ean) {
    holdUpBarcode(ean);
    await app.button(/^Scan/).tap();
  }

  await test.step("without the camera the number is typed, and its check digit is verified", async () => {
    await context.grantPermissions([]);
    await scan(UPC_A);
    await expect(page.getByRole("dialog").getByText("Permission needed")).toBeVisible();
    await app.closeSheet();
    await field(page, "Or type the number").fill("036000291453");
    await next(page);
    await expect(page.getByText("A digit is wrong").first()).toBeVisible();
  });

  await test.step("a UPC-A is scanned as its EAN", async () => {
    await context.grantPermissions(["camera"]);
    await scan(UPC_A);
    await expect(field(page, "Or type the number")).toHaveValue(UPC_A);
    await expect(page.getByRole("dialog")).toHaveCount(0);
    await expectFits(page, "the barcode question");
    await next(page);
  });

  await test.step("a list refuses a stranger, and chooses its own product once", async () => {
    await scan(UPC_A);
    await expect(page.getByRole("dialog").getByText(`${UPC_A} is not in this list.`)).toBeVisible();
    await app.closeSheet();
    for (let times = 0; times < 2; times++) {
      await search.fill("nectar");
      await scan(JUISO_BERRY);
      await expect(search).toHaveValue("");
      await expect(page.getByRole("dialog")).toHaveCount(0);
      await expect(checkbox(page, "Juiso Berry 1 l")).toBeChecked();
    }
    await next(page);
  });

  await test.step("a grid goes to the scanned row, and filters the open ones", async () => {
    await expect(prices).toHaveCount(20);
    await scan(JUISO_BERRY);
    await expect(field(page, "Juiso Berry 1 l: Price")).toBeFocused();
    await page.keyboard.type("1,79");
    await radio(page, "Open 39").tap();
    await field(page, "Orchelle Orange 1 l: Price").fill("2");
    await expect(field(page, "Orchelle Orange 1 l: Price")).toHaveValue("2");
    await radio(page, "Open 38").tap();
    await expect(field(page, "Orchelle Orange 1 l: Price")).toHaveCount(0);
  });

  await test.step("a refused Next goes to its row, also after a restart", async () => {
    await search.fill("mango dayf");
    await expect(prices).toHaveCount(1);
    await prices.fill("9");
    await expect(page.getByText("Too dear").first()).toBeVisible();
    await expectSoundOnBothSizes(page, "the searched grid");
    await pause(page);
    await killAndResume(page, app, project);
    await expect(radio(page, "Queried 1")).toBeVisible();
    await next(page);
    await expect(field(page, "Dayfruit Mango 1 l: Price")).toBeInViewport();
    await field(page, "Dayfruit Mango 1 l: Price").fill("0.9");
    await next(page);
  });

  await reviewFromClosing(page);
  await expect(page.getByText(/^Price: /)).toHaveText([
    "Price: 2.00",
    "Price: 1.79",
    "Price: 0.90",
  ]);
  const [sent] = await send({ app, agency }, project, { depth: 3 });
  expect(valuesOf(sent)).toMatchObject({
    PACK: UPC_A,
    OFFERS: [JUISO_BERRY],
    GRID: { [JUISO_BERRY]: { price: 1.79 } },
  });
});
