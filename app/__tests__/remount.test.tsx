import { render, waitFor } from "@testing-library/react-native";

import { storeInterview } from "@/lib/db/__tests__/interview-fixtures";
import { createVersionRepository } from "@/lib/db/version.repository";

import { FieldlarkApp } from "../fieldlark-app";
import { offlineTablet } from "./offline-tablet";

const mockMounted = jest.fn();
jest.mock("../root-navigator", () => ({
  RootNavigator() {
    const services = jest.requireActual("@/contexts/services-context").useServices();
    const status = jest.requireActual("@/hooks/use-start-up").useStartUp();
    if (status === "signed-in") mockMounted(services.account());
    return null;
  },
}));

/** Mounts and unmounts the root view, and returns the account that its screens were given. */
async function mount(runtime) {
  mockMounted.mockClear();
  const { unmount } = render(<FieldlarkApp runtime={runtime} />);
  await waitFor(() => expect(mockMounted).toHaveBeenCalled(), { timeout: 30_000 });
  unmount();
  return mockMounted.mock.lastCall[0];
}

test("a clean-up from before a remount keeps the questionnaire of an interview paused after it", async () => {
  const tablet = await offlineTablet();
  const before = await mount(tablet.runtime);
  const after = await mount(tablet.runtime);

  const versions = createVersionRepository(after.scope);
  await versions.save({ id: "snapshot-1", contentHash: "hash", project: {}, files: {} });
  await storeInterview(after, { outcome: null, snapshotId: "snapshot-1" });
  await before.projects.changeCard("survey", (card) => ({
    ...card,
    snapshot: { id: "snapshot-2" },
  }));
  await before.updates.cleanUp();

  expect(await versions.ids()).toEqual(["snapshot-1"]);
  expect(after).toBe(before);
  await tablet.switchOff();
});
