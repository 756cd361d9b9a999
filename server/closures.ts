import type { DocumentSnapshot, Firestore } from "firebase-admin/firestore";
import { z } from "zod";

import { paths } from "@/lib/protocol/paths";
import { shortHash } from "@/utils/short-hash";

import { revisionOf } from "./grants";

interface UsersDevice {
  readonly interviewerId: string;
  readonly deviceId: string;
}

/** When one device knew that a project was closed. Times are milliseconds by the server's clock. */
const closuresSchema = z
  .object({
    ended: z.array(z.object({ from: z.number(), until: z.number() })),
    current: z.object({ from: z.number(), revision: z.string() }).nullable(),
  })
  .catch({ ended: [], current: null });
type Closures = z.infer<typeof closuresSchema>;

const nameOf = ({ interviewerId, deviceId }: UsersDevice) =>
  shortHash(`${interviewerId} ${deviceId}`);

/** Null when nothing changes. */
function afterTelling(
  { ended, current }: Closures,
  project: DocumentSnapshot,
  isOpen: boolean,
): Closures | null {
  if (isOpen) {
    const until = project.updateTime?.toMillis() ?? Date.now();
    return current && { ended: [...ended, { from: current.from, until }], current: null };
  }
  const revision = revisionOf(project);
  // A device that is told of the same revision again did not get the reply before.
  const knowsAlready = current !== null && current.revision !== revision;
  return knowsAlready ? null : { ended, current: { from: Date.now(), revision } };
}

/** Records that a device is being told of a project, if that begins or ends a closure. */
export async function recordClosure(
  db: Firestore,
  device: UsersDevice,
  project: DocumentSnapshot,
  isOpen: boolean,
): Promise<void> {
  const doc = db.collection(paths.closures(project.id)).doc(nameOf(device));
  const next = afterTelling(closuresSchema.parse((await doc.get()).data()), project, isOpen);
  if (next) await doc.set(next);
}

/** Gives a test of whether a device knew, at a given time, that the project was closed. */
export async function readClosures(db: Firestore, projectId: string) {
  const { docs } = await db.collection(paths.closures(projectId)).get();
  const byDevice = new Map(docs.map((doc) => [doc.id, closuresSchema.parse(doc.data())]));
  return (device: UsersDevice, time: number): boolean => {
    const closures = byDevice.size > 0 && byDevice.get(nameOf(device));
    if (!closures) return false;
    const { ended, current } = closures;
    return (
      time > (current?.from ?? Infinity) ||
      ended.some(({ from, until }) => time > from && time < until)
    );
  };
}
