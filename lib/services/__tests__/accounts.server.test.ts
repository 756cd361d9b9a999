import { loginPageFrom } from "@/dev/faulty-proxy";
import { TEST_PASSWORDS } from "@/dev/test-logins";
import { createAgency } from "@/e2e/support/agency";
import { setPassword } from "@/host/users/user-accounts";
import { renewSignIn, signOut } from "@/store/session.thunks";

import { openTablet, pageAsking } from "./tablet";

let agency, login, tablet;
beforeEach(async () => {
  [agency, tablet] = await Promise.all([createAgency(), openTablet()]);
  login = await agency.hire("Ana");
});
afterEach(() => tablet.close());

const userDocument = () => agency.host.db.doc(`users/${tablet.account().session.userId}`);

async function withUnsentWork() {
  const project = await agency.publish({ pages: [pageAsking("Q1")] });
  await tablet.signIn(login);
  await tablet.update();
  return { project, id: await tablet.interview(project, { Q1: "Ana's respondent" }) };
}

test("only wrong login data is called wrong", async () => {
  expect(await tablet.signIn({ ...login, password: TEST_PASSWORDS.wrong })).toEqual({
    kind: "refused",
  });

  for (const fault of [() => "drop", () => "login_page", loginPageFrom("identitytoolkit")]) {
    tablet.network.set({ fault });
    expect(await tablet.signIn(login)).toEqual({ kind: "connection" });
  }
  await tablet.launch();
  expect(tablet.state().session.status).toBe("signed-out");

  tablet.network.set({});
  const asTyped = { company: ` ${login.company.toUpperCase()}`, userName: "aNA " };
  expect(await tablet.signIn({ ...login, ...asTyped })).toBeNull();
  expect(tablet.state().session.session).toMatchObject({ userName: "Ana", licensee: 1000 });
  expect([...tablet.device.store.values.values()].join()).not.toContain(login.password);

  await userDocument().update({ passwordHash: "spoilt in the console" });
  await tablet.dispatch(signOut());
  expect(await tablet.signIn(login)).toBeNull();
  expect((await tablet.update()).stop).toBe("server");
  await tablet.dispatch(signOut());
  tablet.device.secrets.values.clear();
  expect(await tablet.signIn(login)).toEqual({ kind: "server" });
});

test("weeks offline lock nobody out, and no launch waits for the network", async () => {
  const { project, id } = await withUnsentWork();
  const realNow = Date.now;
  const later = jest.spyOn(Date, "now").mockImplementation(() => realNow() + 42 * 86_400_000);
  try {
    tablet.device.setOnline(false);
    for (const fault of ["hang", "login_page", "drop"]) {
      tablet.network.set({ fault: () => fault });
      await tablet.launch();
      expect(tablet.state().projects.cards).toMatchObject([{ id: project.id }]);
      if (fault !== "hang") expect((await tablet.update()).stop).toBe("connection");
      expect(tablet.state().session).toMatchObject({ status: "signed-in", lapsed: false });
    }
    tablet.network.set({});
    await tablet.send();
  } finally {
    later.mockRestore();
  }
  expect(await tablet.account().interviews.get(id)).toMatchObject({ state: "sent" });
});

test("a changed password is asked for, and every interview is kept", async () => {
  const { project } = await withUnsentWork();
  await setPassword(agency.host, login, TEST_PASSWORDS.changed);

  expect((await tablet.update()).stop).toBe("lapsed");
  expect(tablet.state().session).toMatchObject({ status: "signed-in", lapsed: true });
  await tablet.interview(project, { Q1: "interviewing carries on" });

  expect(await tablet.dispatch(renewSignIn(login.password))).toEqual({ kind: "refused" });
  expect(await tablet.dispatch(renewSignIn(TEST_PASSWORDS.changed))).toBeNull();
  expect(tablet.state().session.lapsed).toBe(false);
  await tablet.send();
  expect(await agency.interviews(project)).toHaveLength(2);
});

test("an account disabled in the console is told so at once, and loses nothing", async () => {
  const { project } = await withUnsentWork();
  await userDocument().update({ disabled: true });
  expect((await tablet.update()).stop).toBe("account-disabled");
  expect(tablet.card(project).withdrawn).toBe(false);
  expect(tablet.state().interviews.unsent).toHaveLength(1);

  await userDocument().update({ disabled: false });
  expect((await tablet.update()).stop).toBeNull();
});

test("on a shared tablet, unsent work is neither lost, shown to the next user nor credited to them", async () => {
  const { project, id } = await withUnsentWork();
  const anas = tablet.account();
  await tablet.dispatch(signOut());
  expect(JSON.stringify(tablet.state())).not.toContain(project.id);

  await tablet.signIn(await agency.hire("Ben"));
  const ben = tablet.account().session.userId;
  expect(tablet.state().projects.cards).toEqual([]);
  await expect(anas.backend.request(async ({ token }) => token)).rejects.toMatchObject({
    kind: "lapsed",
  });
  await tablet.update();
  await tablet.interview(project, { Q1: "Ben's respondent" });
  await tablet.send();
  expect(JSON.stringify(tablet.state())).not.toContain(id);
  expect(tablet.state().session.lapsed).toBe(false);
  expect(await agency.interviews(project)).toMatchObject([{ interviewerId: ben }]);

  await tablet.dispatch(signOut());
  await tablet.signIn(login);
  await tablet.send();
  expect(await agency.interviews(project)).toMatchObject([
    { interviewerId: anas.session.userId, answers: [{ value: "Ana's respondent" }] },
    { interviewerId: ben },
  ]);
});
