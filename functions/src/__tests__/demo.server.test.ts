import { createAgency } from "@/e2e/support/agency";
import { addUser } from "@/host/users/user-accounts";
import { photoBytes, storeInterview } from "@/lib/db/__tests__/interview-fixtures";
import { paths } from "@/lib/protocol/paths";
import { DEMO_DAILY_DOCUMENTS } from "@/lib/protocol/sent-documents";
import { pageAsking } from "@/lib/services/__tests__/tablet";
import { bytesOnServer, simulatedTablet } from "@/soak/simulated-tablet";

let agency, db, project, userId, visitor, other;

beforeAll(async () => {
  agency = await createAgency();
  ({ db } = agency.host);
  project = await agency.publish({ pages: [pageAsking("Q1")] });
  const login = { ...(await agency.hire()), userName: "demo" };
  ({ userId } = await addUser(agency.host, { ...login, role: "demo" }));
  [visitor, other] = await Promise.all([login, login].map(simulatedTablet));
});
afterAll(() => Promise.all([visitor.close(), other.close(), db.terminate()]));

const store = (parts) => storeInterview(visitor.account, { projectId: project.id, ...parts });
const sendData = () => visitor.account.sync.sending.sendData();

async function countOn({ account }) {
  await account.quotas.refresh([project.id]);
  return account.quotas.progress(project.id).team.count;
}

test("each device counts its own interviews, and what was sent goes after a week", async () => {
  const withPhoto = () => store({ photos: [photoBytes(900)] });
  const [old, recent, deleted] = [await withPhoto(), await withPhoto(), await store()];
  await visitor.account.sync.storage.deleteUnsent(visitor.account.interviews.summary(deleted.id));
  await sendData();
  expect([await countOn(visitor), await countOn(other)]).toEqual([2, 0]);

  const receivedAt = new Date(Date.now() - 8 * 24 * 3_600_000);
  const trace = db.collection(paths.deletions(project.id)).doc(deleted.id);
  await db.doc(paths.interview(project.id, old.id)).update({ receivedAt });
  await trace.update({ receivedAt });
  expect(await countOn(visitor)).toBe(2);

  const isStored = async ({ media }) => !!(await bytesOnServer(agency.host, userId, media[0].id));
  const left = await db.collection(paths.interviews(project.id)).listDocuments();
  expect(left.map(({ id }) => id)).toEqual([recent.id]);
  expect([await isStored(old), await isStored(recent)]).toEqual([false, true]);
  expect((await trace.get()).exists).toBe(false);
});

test("an interview that goes in parts counts toward the day's cap", async () => {
  await countOn(visitor);
  await db.doc(paths.interviewAllowance(userId)).update({ count: DEMO_DAILY_DOCUMENTS - 1 });
  for (const causes of [[], ["daily-cap"]]) {
    await store({ values: { Q1: "long ".repeat(20_000) } });
    await sendData();
    expect(visitor.account.interviews.overview.get().unsent.map(({ cause }) => cause)).toEqual(
      causes,
    );
  }
});
