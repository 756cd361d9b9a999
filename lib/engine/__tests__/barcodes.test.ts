import fc from "fast-check";

import { withCheckDigit } from "../barcodes";
import { interview, question } from "./scenario";

const asking = (formats) => interview([question("barcode", "B", { params: { formats } })]);

test.each([
  ["an EAN-13 as printed", "4 006381 333931", undefined, "4006381333931"],
  ["Arabic digits", "٤٠٠٦٣٨١٣٣٣٩٣١", undefined, "4006381333931"],
  ["a UPC-A as phones report it", "036000291452", undefined, "0036000291452"],
  ["a UPC-A as browsers report it", "0036000291452", ["upc_a"], "0036000291452"],
  ["an EAN-13 without the zero that iOS drops", "036000291452", ["ean13"], "0036000291452"],
  ["a UPC-E that ends in 1", "04252614", undefined, "0042100005264"],
  ["a UPC-E that ends in 3", "01234531", undefined, "0012300000451"],
  ["a UPC-E that ends in 4", "01234543", undefined, "0012340000053"],
  ["a UPC-E that ends in 6", "01234565", undefined, "0012345000065"],
  ["an EAN-8", "9638-5074", undefined, "96385074"],
  ["an ITF-14", "10614141000415", ["itf14"], "10614141000415"],
  ["any text of a QR code", " Seat 4-B ", ["ean13", "qr"], "Seat 4-B"],
])("takes %s", (_, typed, formats, stored) => {
  expect(asking(formats).pass({ B: typed }).sent()).toEqual({ B: stored });
  expect(asking(formats).pass({ B: stored }).sent()).toEqual({ B: stored });
});

test.each([
  ["4006381333932", /A digit is wrong/],
  ["40063813339", /number of digits \(11\)/],
  ["4OO6381333931", /only the digits/],
])("refuses %s", (typed, message) => {
  expect(asking().refusal({ B: typed })).toMatch(message);
});

test("any one mistyped digit is refused", () => {
  const slip = [fc.stringMatching(/^\d{12}$/), fc.nat(12), fc.integer({ min: 1, max: 9 })];
  const property = fc.property(...slip, (start, place, change) => {
    const digits = [...withCheckDigit(start)];
    digits[place] = String((Number(digits[place]) + change) % 10);
    expect(asking().refusal({ B: digits.join("") })).toMatch(/A digit is wrong/);
  });
  fc.assert(property, { seed: 1, numRuns: 50 });
});
