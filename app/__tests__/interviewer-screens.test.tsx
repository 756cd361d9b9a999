import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";
import { Animated, RefreshControl, Switch } from "react-native";

import { OpeningState } from "@/components/runner/opening-state";
import { TEST_PASSWORDS } from "@/dev/test-logins";
import { markSent, storeInterview } from "@/lib/db/__tests__/interview-fixtures";

import InterviewsScreen from "../interviews-screen";
import ProjectScreen from "../project-screen";
import ProjectsScreen from "../projects-screen";
import SettingsScreen from "../settings-screen";
import SignInScreen from "../sign-in-screen";
import { offlineTablet, projectCard } from "./offline-tablet";

// Swiping and fading are tested in the browser.
jest.mock("react-native-gesture-handler/ReanimatedSwipeable", () => (props) => props.children);
jest
  .spyOn(Animated, "timing")
  .mockImplementation(() => ({ start: (done) => done?.({ finished: true }) }));

const PATIENT = { timeout: 30_000 };
const button = (name) => screen.getByRole("button", { name });
const see = (text) => screen.findByText(text, {}, PATIENT);
const type = (label, text) =>
  act(async () => fireEvent.changeText(screen.getByLabelText(label), text));

async function tap(name, role = "button") {
  const control = await screen.findByRole(role, { name, disabled: false }, PATIENT);
  await act(async () => fireEvent.press(control));
}

let tablet;
afterEach(() => tablet.switchOff());

describe("Sign-in", () => {
  it("names each mistake beside its field, then sends what was meant", async () => {
    tablet = await offlineTablet();
    await tablet.show(SignInScreen);
    expect(screen.queryByText("Try the demonstration")).toBeNull();

    await type("Licensee", "10a0");
    await type("Company", "   ");
    await tap("Sign in");
    await see("Use digits only");
    await see("Enter your company");
    expect(fetch).not.toHaveBeenCalled();

    await type("Licensee", " 1 000 ");
    await type("Company", " Acme ");
    await type("User", "anna ");
    await type("Password", ` ${TEST_PASSWORDS.first} `);
    await tap("Sign in");
    await see("Connection needed for first sign-in");
    expect(JSON.parse(fetch.mock.calls[0][1].body).data).toEqual({
      licensee: 1000,
      company: "Acme",
      userName: "anna",
      password: ` ${TEST_PASSWORDS.first} `,
    });
    expect(screen.getByLabelText("Password")).toHaveDisplayValue(new RegExp(TEST_PASSWORDS.first));
  });
});

describe("Projects", () => {
  it("updates when pulled down, and keeps the list when that fails", async () => {
    tablet = await offlineTablet();
    await storeInterview(tablet);
    await tablet.show(ProjectsScreen);

    await act(async () => screen.UNSAFE_getByType(RefreshControl).props.onRefresh());
    await tap("Done");
    expect(button(/^Test survey, Version 3, 1 unsent/)).toBeOnTheScreen();
  });

  it("reports an interview that cannot be read, and restores it", async () => {
    tablet = await offlineTablet();
    const { id } = await storeInterview(tablet);
    const { values } = tablet.device.store;
    values.set(
      [...values.keys()].find((key) => key.endsWith(id)),
      "{",
    );
    await expect(markSent(tablet, id)).rejects.toThrow("cannot be read");
    await tablet.show(ProjectsScreen);

    await see("1 interview on this device cannot be read");
    await tap("Restore from backup");
    await see("1 unsent");
    expect(screen.queryByText(/cannot be read/)).toBeNull();
  });
});

describe("Project detail", () => {
  it.each([
    [{ status: "closed" }, /This project is closed/, false],
    [{ fieldEnd: "2021-06-30" }, /The field period ended on 30 Jun 2021/, false],
    [{ fieldStart: "2099-01-01" }, /The field period starts on 1 Jan 2099/, true],
  ])("says why New interview is off with %j", async (terms, reason, canPractise) => {
    tablet = await offlineTablet(projectCard(terms));
    await tablet.show(ProjectScreen);
    expect(button("New interview")).toBeDisabled();
    expect(screen.getByText(reason)).toBeOnTheScreen();
    expect(screen.queryByText("Practice interview") !== null).toBe(canPractise);
  });

  it("counts only real completes toward the targets", async () => {
    const quotas = [{ id: "women", label: "Women", target: 2 }];
    tablet = await offlineTablet(projectCard({ quotaTarget: 50, interviewerTarget: 10, quotas }));
    for (const parts of [
      {},
      {},
      { practice: true },
      { outcome: "screened_out" },
      { outcome: null },
    ]) {
      await storeInterview(tablet, { ...parts, content: { cells: ["women"] } });
    }
    await tablet.show(ProjectScreen);
    expect(screen.getByTestId("team-count")).toHaveTextContent("2 of 50 interviews");
    for (const text of ["2 of 10", "2 of 2", "Full"]) {
      expect(screen.getByText(text)).toBeOnTheScreen();
    }
  });
});

test("an interview that lacks a list offers the update, and then opens again", async () => {
  tablet = await offlineTablet();
  const onRetry = jest.fn();
  await tablet.show(OpeningState, { failure: { status: "needs-rows" }, onRetry });

  await tap("Update projects");
  expect(onRetry).not.toHaveBeenCalled();
  await tap("Done");
  await waitFor(() => expect(onRetry).toHaveBeenCalledTimes(1), PATIENT);
});

describe("Interviews", () => {
  const store = (label, parts = {}) =>
    storeInterview(tablet, { id: label, ...parts, content: { label, ...parts.content } });

  it("resumes a paused one, reviews the others, and never offers to delete a sent one", async () => {
    tablet = await offlineTablet();
    await store("A", { outcome: null });
    await store("B", { outcome: "quota_full", content: { flags: ["straight_line:Q9"] } });
    await store("C");
    await markSent(tablet, "C");
    await tablet.show(InterviewsScreen);

    await tap(/^Resume A, In progress/);
    expect(screen.queryByText(/straight/i)).toBeNull();
    await tap(/^Review B, Unsent, Quota full/);
    await tap(/^Sent/, "radio");
    await tap(/^Review C, Sent, Complete/);
    expect(tablet.navigation.navigate.mock.calls).toEqual([
      ["Runner", { projectId: "survey", interviewId: "A" }],
      ["Review", { interviewId: "B" }],
      ["Review", { interviewId: "C" }],
    ]);
    expect(screen.getAllByTestId("interview-card")).toHaveLength(1);
    expect(screen.queryByRole("button", { name: /^Delete/ })).toBeNull();
  });

  it("warns when sending gets ahead of the question, and keeps what was sent meanwhile", async () => {
    tablet = await offlineTablet();
    await store("A");
    await tablet.show(InterviewsScreen);
    await tap("Delete A");
    await see(/“A” has not been sent/);

    await act(() => tablet.interviews.amend("A", () => ({ delivery: "unconfirmed" })));
    await see("Part of it may already be on the server");
    await act(() => markSent(tablet, "A"));
    await tap("Delete");
    await waitFor(
      () => expect(screen.queryAllByText("Delete this interview?").length).toBe(0),
      PATIENT,
    );
    expect(await tablet.interviews.get("A")).toMatchObject({ state: "sent" });
  });
});

describe("Settings", () => {
  it("deletes sent interviews after asking, and no others", async () => {
    tablet = await offlineTablet();
    await storeInterview(tablet, { id: "unsent" });
    await storeInterview(tablet, { id: "sent" });
    await markSent(tablet, "sent");
    await tablet.show(SettingsScreen);

    await tap("Delete sent local data");
    await see(/This removes 1 sent interview from this device/);
    await tap("Delete");
    await see("There are no sent interviews on this device.");
    expect(await tablet.interviews.get("sent")).toBeNull();
    expect(await tablet.interviews.get("unsent")).not.toBeNull();
  });

  it("shows a setting that could not be saved as it really is", async () => {
    tablet = await offlineTablet();
    await tablet.show(SettingsScreen);
    await see(/free on this device/);
    tablet.device.store.setItem = () => Promise.reject(new Error("The disk is full"));

    await act(async () =>
      fireEvent(screen.getByLabelText("Send automatically"), "valueChange", true),
    );
    await see(/The setting could not be saved/);
    expect(screen.UNSAFE_getByType(Switch).props.value).toBe(false);
  });
});
