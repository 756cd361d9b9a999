import { TEST_PASSWORDS } from "@/dev/test-logins";
import { createAgency } from "@/e2e/support/agency";
import { addUser, disableUser, enableUser, setPassword } from "@/host/users/user-accounts";
import { renewSignIn, signOut } from "@/store/session.thunks";

import { openTablet, pageAsking } from "../../__tests__/tablet";

let agency, login, project, tablet;
beforeEach(async () => {
  [agency, tablet] = await Promise.all([createAgency(), openTablet()]);
  [login, project] = await Promise.all([
    agency.hire("Ana"),
    agency.publish({ pages: [pageAsking("Q1")] }),
  ]);
  // With this hint, nothing is sent or updated automatically.
  tablet.device.setOnline(false);
  await tablet.signIn(login);
  await tablet.update();
});
afterEach(() => tablet.close());

const goOnline = () => tablet.network.set({});
const isLapsed = () => tablet.state().session.lapsed;

async function signInOffline(changes = {}) {
  await tablet.dispatch(signOut());
  tablet.network.set({ fault: () => "drop" });
  return tablet.signIn({ ...login, ...changes });
}

test("a known user signs in offline, and their work goes once the server has accepted them", async () => {
  expect(await signInOffline({ userName: "Ben" })).toEqual({ kind: "connection" });
  expect(await signInOffline({ userName: " ANA" })).toBeNull();
  await tablet.interview(project, { Q1: "offline" });
  expect((await tablet.update()).stop).toBe("connection");
  expect(isLapsed()).toBe(false);

  const requests = [];
  tablet.network.set({ fault: ({ url }) => void requests.push(url) });
  await tablet.send();
  expect(requests[0]).toContain("issueToken");
  expect(await agency.interviews(project)).toHaveLength(1);
  const { store, secrets } = tablet.device;
  expect([...store.values, ...secrets.values].join()).not.toContain(login.password);
});

test("after a restart the password is asked for again, and offline sign-in still works", async () => {
  await signInOffline();
  await tablet.launch();
  expect((await tablet.update()).stop).toBe("lapsed");
  expect(await tablet.dispatch(renewSignIn(login.password))).toBeNull();
  goOnline();
  expect((await tablet.update()).stop).toBeNull();
});

test("the server's refusal ends offline sign-in with that password, and a typo does not", async () => {
  await tablet.dispatch(signOut());
  expect(await tablet.signIn({ ...login, password: `${login.password} ` })).toEqual({
    kind: "refused",
    hint: "spaces",
  });
  await setPassword(agency.host, login, TEST_PASSWORDS.changed);
  expect(await signInOffline()).toBeNull();
  await tablet.interview(project, { Q1: "kept" });

  goOnline();
  await tablet.send();
  expect([isLapsed(), await agency.interviews(project)]).toEqual([true, []]);
  expect(await signInOffline()).toEqual({ kind: "connection" });

  goOnline();
  await tablet.signIn({ ...login, password: TEST_PASSWORDS.changed });
  await tablet.send();
  expect(await agency.interviews(project)).toHaveLength(1);

  await tablet.dispatch(signOut());
  await setPassword(agency.host, login, login.password);
  expect(await tablet.signIn({ ...login, password: TEST_PASSWORDS.changed })).toEqual({
    kind: "refused",
    hint: "outdated",
  });
});

test("a disabled user is told so, and can no longer sign in offline", async () => {
  await disableUser(agency.host, login);
  await tablet.update();
  expect(await signInOffline()).toEqual({ kind: "connection" });

  goOnline();
  expect(await tablet.signIn(login)).toEqual({ kind: "disabled" });
  await enableUser(agency.host, login);
  expect(await tablet.signIn(login)).toBeNull();
});

test("the demonstration renews its sign-in after a stranger deletes the shared Auth user", async () => {
  const demoLogin = { ...login, userName: "demo" };
  const { userId } = await addUser(agency.host, { ...demoLogin, role: "demo" });
  await tablet.launch({ demoLogin });
  await tablet.signIn(demoLogin);
  await agency.host.auth.deleteUser(userId);

  expect([(await tablet.update()).stop, isLapsed()]).toEqual([null, false]);
  expect((await agency.host.auth.getUser(userId)).uid).toBe(userId);
});
