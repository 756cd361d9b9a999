import pMap from "p-map";

import { createAgency } from "@/e2e/support/agency";

import { auditDeviceList, auditInterview, auditQuota, auditServerList, auditVisits } from "./audit";
import { planInterviews, planVisits, workUntilSent } from "./fieldwork";
import { meddlingHost } from "./meddling-host";
import { simulatedTablet } from "./simulated-tablet";

const PROJECT = {
  quotaTarget: 5000,
  assignments: {},
  quotas: [
    { id: "young", when: "AGE < 40", target: 2500 },
    { id: "old", when: "AGE >= 40", target: 2500 },
  ],
  pages: [{ id: "p1", questions: [{ id: "AGE", type: "numeric", text: "Age?" }] }],
};

/** Sends over bad networks from devices that keep being killed, then compares both sides. */
export async function soak({ seed, devices, interviews, deadlineMs, log = () => {} }) {
  const agency = await createAgency();
  const project = await agency.publish(PROJECT);
  const projectId = project.id;
  const hostDoes = meddlingHost(agency, project);

  async function setUpDevice(index) {
    const deviceName = `tablet${index + 1}`;
    const login = await agency.hire(deviceName);
    const tablet = await simulatedTablet(login);
    await tablet.account.updates.run();
    // Otherwise the last launch, on a good network, could fix what the audit is looking for.
    await tablet.account.sync.changeSettings({ autoSend: false });
    const share = Math.ceil((interviews - index) / devices);
    const planned = planInterviews(seed, deviceName, share, projectId);
    return { deviceName, login, tablet, planned, visits: planVisits(seed, deviceName, planned) };
  }

  const team = await pMap(Array(devices).keys(), setUpDevice, { concurrency: 4 });
  await agency.assign(
    project,
    team.map(({ deviceName: interviewer }) => ({
      id: `${interviewer}/store`,
      label: "Store",
      interviewer,
    })),
  );
  const everyones = team.flatMap(({ planned }) => planned);
  const checks = [
    [
      "each interview is on the server once",
      () => auditServerList(agency.host, projectId, everyones),
    ],
  ];

  await pMap(team, async ({ deviceName, login, tablet, planned, visits }) => {
    const seen = await workUntilSent(tablet, planned, {
      seed,
      deviceName,
      deadlineMs,
      login,
      hostDoes,
      visits,
    });
    log(
      `${deviceName}: ${planned.length} interviews and visits, ${seen.faults} faults, ${seen.kills} kills, ${seen.hostActions} host actions`,
    );
    checks.push(
      ...planned.map((each) => [each.id, () => auditInterview(agency.host, tablet, each)]),
      [`${deviceName} lists each once`, () => auditDeviceList(tablet, projectId, planned)],
      [`${deviceName} visits`, () => auditVisits(agency.host, tablet, visits)],
      [`${deviceName} quota`, () => auditQuota(tablet, projectId, everyones, seen.quotaSlips)],
    );
  });

  await hostDoes("republish");
  await pMap(team, ({ tablet }) => tablet.account.updates.run(), { concurrency: 4 });

  const failures = [];
  const run = ([name, check]) =>
    check().catch((error) => failures.push(`${name}: ${error.message}`));
  await pMap(checks, run, { concurrency: 8 });
  await Promise.all(team.map(({ tablet }) => tablet.close()));
  return { passed: checks.length - failures.length, failures };
}
