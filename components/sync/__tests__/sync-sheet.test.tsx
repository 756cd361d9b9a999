import { act, fireEvent, render, screen } from "@testing-library/react-native";
import { Provider } from "react-redux";

import { DeviceContext } from "@/contexts/device-context";
import { createStore } from "@/store/create-store";
import { interviewsChanged } from "@/store/interviews.slice";
import { sendProgressed } from "@/store/sync.slice";

import { SyncBanner } from "../sync-banner";
import { SyncSheet } from "../sync-sheet";

const photo = { id: "m1", questionId: "Q7", kind: "photo", sizeBytes: 400_000, uploaded: false };
const interview = {
  id: "one",
  projectTitle: "Store check",
  label: "Harbour Street",
  state: "complete",
  delivery: "unsent",
  startedAt: 0,
  answerCount: 12,
  media: [photo],
};

it("follows an interview from waiting, through progress and a refusal, to sent", async () => {
  jest.useFakeTimers();
  const sending = { sendData: jest.fn(), retry: jest.fn() };
  const store = createStore({ account: () => ({ sync: { sending } }) });
  const show = (unsent, progress = {}) =>
    act(async () => {
      store.dispatch(interviewsChanged({ unsent, damaged: [], sent: {} }));
      store.dispatch(sendProgressed({ running: false, steps: {}, sent: [], ...progress }));
    });
  render(
    <Provider store={store}>
      <DeviceContext value={{ clock: { now: () => 0 } }}>
        <SyncBanner />
        <SyncSheet />
      </DeviceContext>
    </Provider>,
  );
  expect(screen.queryByTestId("sync-banner")).toBeNull();

  await show([interview]);
  fireEvent.press(screen.getByText("1 interview waiting"));
  expect(sending.sendData).toHaveBeenCalledTimes(1);

  const begun = { ...interview, delivery: "confirmed" };
  const step = { part: "file", mediaId: "m1", storedBytes: 100_000 };
  await show([begun], { running: true, steps: { one: step } });
  expect(screen.getByLabelText("Answers: Sent, 12 answers")).toBeOnTheScreen();
  expect(screen.getByLabelText("Photo · Q7: Sending, 100 kB of 400 kB")).toBeOnTheScreen();

  const cause = "file-refused";
  await show([
    { ...begun, state: "error", cause, media: [{ ...photo, cause }] },
    { ...interview, id: "two" },
  ]);
  expect(screen.getByRole("status")).toHaveTextContent("2 interviews not sent");
  expect(screen.getByText(/^The server refused a file/)).toBeOnTheScreen();
  fireEvent.press(screen.getByRole("button", { name: "Retry" }));
  expect(sending.retry).toHaveBeenCalledWith(undefined);

  const sent = [{ ...begun, state: "sent", media: [{ ...photo, uploaded: true }] }];
  await show([{ ...interview, id: "two", state: "in_progress" }], { sent });
  expect(screen.getByRole("status")).toHaveTextContent("All finished work is sent");
  expect(screen.getByText("1 interview still in progress")).toBeOnTheScreen();

  await show([], { sent });
  expect(screen.getByRole("status")).toHaveTextContent("Everything is sent");
  expect(screen.getByText("The server has confirmed 1 interview and 1 file.")).toBeOnTheScreen();
});
