import { soak } from "../soak";

test("a short soak loses, doubles and falsely sends nothing, and keeps the quota exact", async () => {
  const result = await soak({ seed: 1, devices: 3, interviews: 24, deadlineMs: 5000 });
  expect(result).toEqual({ passed: 31, failures: [] });
});
