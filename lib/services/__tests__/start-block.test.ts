import { startBlock } from "../start-block";

const terms = { status: "open", fieldStart: "2027-03-10", fieldEnd: "2027-03-28" };
const card = { withdrawn: false, snapshot: { id: "s" }, terms };
const at = (localTime, changes = {}) => startBlock({ ...card, ...changes }, Date.parse(localTime));

test("the field period is whole calendar days on the device, both ends included", () => {
  expect(at("2027-03-09T23:59:59")).toEqual({ kind: "not-started", day: "2027-03-10" });
  expect(at("2027-03-10T00:00:00")).toBeNull();
  expect(at("2027-03-28T23:59:59")).toBeNull();
  expect(at("2027-03-29T00:00:00")).toEqual({ kind: "ended", day: "2027-03-28" });
});

test.each([
  ["closed", { terms: { ...terms, status: "closed" } }],
  ["withdrawn", { withdrawn: true }],
  ["not-downloaded", { snapshot: null }],
  ["not-downloaded", { snapshot: null, terms: null }],
])("says %s", (kind, changes) => {
  expect(at("2027-03-15T12:00:00", changes)).toEqual({ kind });
});

test("a newer version that failed does not stop the last good one", () => {
  expect(at("2027-03-15T12:00:00", { problem: { kind: "needs-newer-app" } })).toBeNull();
});
