import pMap from "p-map";

import { createAgency } from "@/e2e/support/agency";

import { auditDeviceList, auditInterview, auditQuota, auditServerList } from "./audit";
import { planInterviews, workUntilSent } from "./fieldwork";
import { simulatedTablet } from "./simulated-tablet";

const PROJECT = {
  quotaTarget: 5000,
  quotas: [
    { id: "young", when: "AGE < 40", target: 2500 },
    { id: "old", when: "AGE >= 40", target: 2500 },
  ],
  pages: [{ id: "p1", questions: [{ id: "AGE", type: "numeric", text: "Age?" }] }],
};

/** Sends over bad networks from devices that keep being killed, then compares both sides. */
export async function soak({ seed, devices, interviews, deadlineMs, log = () => {} }) {
  const agency = await createAgency();
  const { id: projectId } = await agency.publish(PROJECT);

  async function equip(index) {
    const deviceName = `tablet${index + 1}`;
    const tablet = await simulatedTablet(await agency.hire(deviceName));
    await tablet.account.updates.run();
    // Otherwise the last launch, on a good network, could mend what the audit is looking for.
    await tablet.account.sync.changeSettings({ autoSend: false });
    const share = Math.ceil((interviews - index) / devices);
    return { deviceName, tablet, planned: planInterviews(seed, deviceName, share, projectId) };
  }

  const team = await pMap(Array(devices).keys(), equip, { concurrency: 4 });
  const everyones = team.flatMap(({ planned }) => planned);
  const checks = [
    [
      "each interview is on the server once",
      () => auditServerList(agency.host, projectId, everyones),
    ],
  ];

  await pMap(team, async ({ deviceName, tablet, planned }) => {
    const seen = await workUntilSent(tablet, planned, { seed, deviceName, deadlineMs });
    log(`${deviceName}: ${planned.length} interviews, ${seen.faults} faults, ${seen.kills} kills`);
    checks.push(
      ...planned.map((each) => [each.id, () => auditInterview(agency.host, tablet, each)]),
      [`${deviceName} lists each once`, () => auditDeviceList(tablet, projectId, planned)],
      [`${deviceName} quota`, () => auditQuota(tablet, projectId, everyones, seen.quotaSlips)],
    );
  });

  const failures = [];
  const run = ([name, check]) =>
    check().catch((error) => failures.push(`${name}: ${error.message}`));
  await pMap(checks, run, { concurrency: 8 });
  await Promise.all(team.map(({ tablet }) => tablet.close()));
  return { passed: checks.length - failures.length, failures };
}
