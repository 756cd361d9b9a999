import { soak } from "../soak";

test("a short soak loses, doubles and falsely sends nothing, and keeps the quota exact", async () => {
  const result = await soak({ seed: 1, devices: 2, interviews: 20, deadlineMs: 3000 });
  expect(result).toEqual({ passed: 27, failures: [] });
}, 300_000);
