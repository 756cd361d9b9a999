import type { DocumentSnapshot, Firestore } from "firebase-admin/firestore";
import { z } from "zod";

import { deviceReportSchema, type DeviceReport } from "@/lib/protocol/device-report";
import { paths } from "@/lib/protocol/paths";

const DEVICES_KEPT = 10;

/** App 1.0 sends no report, so only the time of its contact is known. */
const contactSchema = z.object({ at: z.number(), report: deviceReportSchema.nullable() });
export type DeviceContact = z.infer<typeof contactSchema>;

/** The last contact of each of a user's devices, newest first. */
export const contactsIn = (doc: DocumentSnapshot): DeviceContact[] =>
  z.array(contactSchema).catch([]).parse(doc.get("contacts"));

export function recordContact(db: Firestore, userId: string, report: DeviceReport | undefined) {
  const doc = db.doc(paths.deviceReports(userId));
  return db.runTransaction(async (transaction) => {
    const others = contactsIn(await transaction.get(doc)).filter(
      (contact) => contact.report && contact.report.deviceId !== report?.deviceId,
    );
    const contacts = [{ at: Date.now(), report: report ?? null }, ...others];
    transaction.set(doc, { contacts: contacts.slice(0, DEVICES_KEPT) });
  });
}
