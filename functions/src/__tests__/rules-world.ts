import { initializeTestEnvironment } from "@firebase/rules-unit-testing";
import { doc, serverTimestamp, setLogLevel, writeBatch } from "firebase/firestore";
import { readFileSync } from "node:fs";
import path from "node:path";

import { EMULATORS } from "@/dev/emulator-settings";
import { madeUpInterview } from "@/dev/made-up-interviews";
import { ROOT } from "@/dev/tools/environment";

const ACME = {
  licensee: 1,
  company: "Acme",
  role: "interviewer",
  disabled: false,
  passwordVersion: 1,
};

/** Each name is also the user's id. */
export const ACCOUNTS = {
  owner: ACME,
  colleague: ACME,
  otherCompany: { ...ACME, company: "rival" },
  otherLicensee: { ...ACME, licensee: 2 },
  disabled: { ...ACME, disabled: true },
  demo: { ...ACME, role: "demo" },
};

export const interviewBy = (interviewerId, id, changes = {}) =>
  madeUpInterview({
    id,
    interviewerId,
    mediaIds: ["m1", "m2"],
    receivedAt: serverTimestamp(),
    ...changes,
  });

export const mediaBy = (interviewerId, interviewId, id, changes = {}) => ({
  formatVersion: 1,
  id,
  interviewId,
  interviewerId,
  questionId: "PHOTO",
  round: null,
  kind: "photo",
  contentType: "image/jpeg",
  sizeBytes: 10,
  remoteUrl: "https://example.test/file",
  uploaded: true,
  ...changes,
});

/** Any failure but a refusal by the rules is the test's own fault, and is thrown. */
export const isAllowed = (operation) =>
  operation.then(
    () => true,
    (error) => {
      if (error.code !== "permission-denied") throw error;
      return false;
    },
  );

/** An emulator project of its own, with the accounts above and Acme's project `survey`. */
export async function createRulesWorld(projectId) {
  setLogLevel("silent");
  const rules = readFileSync(path.join(ROOT, "firestore.rules"), "utf8");
  const environment = await initializeTestEnvironment({
    projectId,
    firestore: { rules, host: EMULATORS.host, port: EMULATORS.firestorePort },
  });

  const seed = (documents) =>
    environment.withSecurityRulesDisabled(async (context) => {
      const db = context.firestore();
      const batch = writeBatch(db);
      for (const [name, data] of Object.entries(documents)) batch.set(doc(db, name), data);
      await batch.commit();
    });

  function signIn(userId, { licensee, company, passwordVersion }) {
    const claims = { licensee, company: company.toLowerCase(), userId, passwordVersion };
    return environment.authenticatedContext(userId, claims).firestore();
  }

  await environment.clearFirestore();
  const accounts = Object.entries(ACCOUNTS);
  await seed({
    ...Object.fromEntries(accounts.map(([userId, account]) => [`users/${userId}`, account])),
    "projects/survey": { licensee: 1, company: "acme", status: "open" },
    "projects/survey/interviews/i1": interviewBy("owner", "i1"),
    "projects/survey/interviews/i1/media/m1": mediaBy("owner", "i1", "m1"),
    "projects/survey/interviews/d1": interviewBy("demo", "d1"),
    "projects/survey/interviews/d1/media/m1": mediaBy("demo", "d1", "m1"),
  });

  const as = {
    signedOut: environment.unauthenticatedContext().firestore(),
    ...Object.fromEntries(accounts.map(([userId, account]) => [userId, signIn(userId, account)])),
  };
  return { as, seed, signIn, close: () => environment.cleanup() };
}
