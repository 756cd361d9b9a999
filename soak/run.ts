import { Command, InvalidArgumentError } from "commander";

import { ensureEmulators } from "@/dev/tools/emulators";
import { runScript } from "@/dev/tools/run-script";

import { soak } from "./soak";

function wholeNumber(text) {
  if (!/^\d{1,9}$/.test(text)) throw new InvalidArgumentError("It must be a whole number.");
  return Number(text);
}

const command = new Command("npm run soak --")
  .description("Sends interviews over bad networks, with kills, and compares server and devices.")
  .option("--seed <number>", "chooses the interviews, faults and kills", wholeNumber, 1)
  .option("--devices <number>", "simulated devices", wholeNumber, 20)
  .option("--interviews <number>", "interviews in all", wholeNumber, 1000)
  .parse();
const options = command.opts();
if (options.devices < 1 || options.interviews < options.devices) {
  command.error("There must be at least one device, and one interview for each.");
}

runScript(async () => {
  await ensureEmulators();
  const { passed, failures } = await soak({ ...options, log: console.log });
  failures.forEach((failure) => console.log(`FAILED ${failure}`));
  console.log(`${passed} passed, ${failures.length} failed`);
  return failures.length === 0 ? 0 : 1;
});
