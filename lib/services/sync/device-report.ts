import { readDeviceId } from "@/lib/db/device-id.repository";
import type { InterviewState, InterviewSummary } from "@/lib/db/interview.types";
import type { DeviceCore } from "@/lib/device/device.types";
import { MAX_REPORTED_PROJECTS, type DeviceReport } from "@/lib/protocol/device-report";

export async function deviceReport(
  device: DeviceCore,
  unsent: readonly InterviewSummary[],
): Promise<DeviceReport> {
  const real = unsent.filter(({ practice }) => !practice);
  const projectIds = [...new Set(real.map(({ projectId }) => projectId))];
  const work = projectIds.slice(0, MAX_REPORTED_PROJECTS).map((projectId) => {
    const count = (state: InterviewState) =>
      real.filter((each) => each.projectId === projectId && each.state === state).length;
    return {
      projectId,
      paused: count("in_progress"),
      waiting: count("complete"),
      failed: count("error"),
    };
  });
  return { deviceId: await readDeviceId(device), appVersion: device.appVersion, unsent: work };
}
