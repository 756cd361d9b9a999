import { memoryStore } from "@/dev/stand-ins/memory-store";

import { NewerRecordError, recordKind, storedRecord } from "../record";

const splitName = ({ name }) => ({ names: name.split(" ") });
const countNames = ({ names }) => ({ names, count: names.length });
const [first, second, third] = [[], [splitName], [splitName, countNames]].map(recordKind);

it("brings a record of any earlier version up to date", () => {
  const current = { names: ["Ada", "King"], count: 2 };
  const texts = [
    first.encode({ name: "Ada King" }),
    second.encode({ names: ["Ada", "King"] }),
    third.encode(current),
  ];
  for (const text of texts) expect(third.decode(text)).toEqual({ status: "ok", record: current });
});

it.each([
  ["missing", null],
  ["damaged", ""],
  ["damaged", "null"],
  ["damaged", '{"formatVersion":2,"record":{"na'],
  ["damaged", '{"formatVersion":2}'],
  ["damaged", '{"formatVersion":"2","record":{}}'],
  ["damaged", first.encode({ name: 7 })],
  ["newer", third.encode({ names: [], count: 0 })],
  ["newer", '{"formatVersion":3,"packed":"AAAA"}'],
])("reads as %s: %s", (status, text) => {
  expect(second.decode(text)).toEqual({ status, record: null });
});

it("replaces a damaged record, and neither replaces nor removes a newer one", async () => {
  const store = memoryStore(new Map([["person", "{cut"]]));
  await storedRecord(second, store, "person").write({ names: ["Ada"] });

  const inOlderApp = storedRecord(first, store, "person");
  await expect(inOlderApp.write({ name: "Bo" })).rejects.toThrow(NewerRecordError);
  await inOlderApp.remove();
  expect((await storedRecord(second, store, "person").read()).record).toEqual({ names: ["Ada"] });
});
