import { existsSync } from "node:fs";
import path from "node:path";
import sharp from "sharp";

import { newProject, tool } from "../../../__tests__/published-project";
import { options, question } from "../../../__tests__/questionnaires";
import { folderWith } from "../../../__tests__/support";
import { readResults } from "./reported";

test("the results count real completes that were not rejected, with corrections applied", async () => {
  const logo = await sharp({ create: { width: 40, height: 20, channels: 3, background: "teal" } })
    .png()
    .toBuffer();
  const project = newProject({ "logo.png": logo });
  const published = await project.publish(
    [question("Q1", "single", { options: options("Tea", "Coffee") })],
    {
      theme: { logoUrl: "logo.png" },
    },
  );
  expect(published.error).toBeUndefined();
  const kinds = {
    plain: {},
    corrected: {},
    rejected: {},
    practice: { practice: true },
    broken: { outcome: "broken_off" },
    odd: { language: 7 },
  };
  for (const [id, parts] of Object.entries(kinds))
    await project.receive({ id, answers: { Q1: "1" }, ...parts });
  expect(
    (await tool(["reject", project.id, "rejected", "--reason", "Made up"])).error,
  ).toBeUndefined();
  expect(
    (await tool(["correct", project.id, "corrected", "Q1", "2", "--reason", "Slip"])).error,
  ).toBeUndefined();

  for (const flags of [[], ["--client-only"]]) {
    const folder = folderWith();
    const { out, err } = await tool(["report", project.id, "--out", folder, ...flags]);
    expect(out).toContain("Reported on 2 completes");
    expect(err).toContain("Left out 1 malformed interview");
    const { rows, document } = readResults(path.join(folder, "client/results.html"));
    expect(rows("Q1").slice(1)).toEqual(["Tea | 50% | 1 | 2*", "Coffee | 50% | 1 | 2*"]);
    expect(document.querySelector("img").getAttribute("src")).toMatch(/^data:image\/webp/);
    expect(document.querySelector(".cover").textContent).toContain("28 March 2027");
    expect(document.querySelector(".simulated")).toBeNull();
    expect(existsSync(path.join(folder, "host"))).toBe(flags.length === 0);
  }
});
