import DateTimePicker from "@react-native-community/datetimepicker";
import { act, fireEvent, screen } from "@testing-library/react-native";
import { AccessibilityInfo, Keyboard, Platform } from "react-native";

import { SystemDatePicker } from "@/lib/device/system-date-picker";

import { renderInterview } from "./render-interview";

jest.mock("@react-native-community/datetimepicker", () => jest.fn(() => null));

const number = (text, params = {}) => ({ id: text, type: "numeric", text, params });

test("each number gets a keypad that has its characters", async () => {
  const questions = [
    number("Count", { min: 0, decimals: 0 }),
    number("Price", { min: 0 }),
    number("Balance"),
  ];
  await renderInterview({ questions });
  expect(questions.map(({ text }) => screen.getByLabelText(text).props.keyboardType)).toEqual([
    "number-pad",
    "decimal-pad",
    Platform.OS === "ios" ? "numbers-and-punctuation" : "numeric",
  ]);
});

test("a refused Next closes the keyboard and has the problem read out", async () => {
  const { next } = await renderInterview({ questions: [number("Price")] });
  const dismiss = jest.spyOn(Keyboard, "dismiss");
  await act(async () => fireEvent.changeText(screen.getByLabelText("Price"), "1,2,3"));
  await next();
  expect(dismiss).toHaveBeenCalled();
  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
    "“1,2,3” is not a number",
  );
});

test("a required note blocks Next, and does not look like a question", async () => {
  const note = { id: "SUM", type: "note", text: "That makes 120%.", required: true };
  const { next } = await renderInterview({ questions: [note] });
  await next();
  expect(screen.getByText(note.text)).toBeOnTheScreen();
  expect(screen.getByText(/cannot go on/)).toBeOnTheScreen();
  expect(screen.queryByRole("heading", { name: note.text })).toBeNull();
  expect(screen.queryByText("Required")).toBeNull();
});

test("the system's picker keeps to the limits, and a late hour does not change the day", async () => {
  const params = { min: "2027-03-01", max: "2027-03-31" };
  const { question } = await renderInterview({
    questions: [{ id: "DAY", type: "date", text: "When?", params }],
    device: { DatePicker: SystemDatePicker },
  });
  await act(async () => fireEvent.press(screen.getByText("Choose a date")));
  const [picker] = jest.mocked(DateTimePicker).mock.lastCall;
  expect(picker).toMatchObject({
    minimumDate: new Date(2027, 2, 1),
    maximumDate: new Date(2027, 2, 31),
  });
  expect(question("DAY").value).toBeNull();

  await act(async () => picker.onValueChange({}, new Date(2027, 2, 28, 23, 30)));
  expect(question("DAY").value).toBe("2027-03-28");
  expect(screen.getByText("28 March 2027")).toBeOnTheScreen();
});

test("the highlighted day can be confirmed on iOS, where a tap on it reports nothing", async () => {
  const { question } = await renderInterview({
    questions: [{ id: "DAY", type: "date", text: "When?", params: { max: "2001-02-03" } }],
    device: { DatePicker: SystemDatePicker },
  });
  await act(async () => fireEvent.press(screen.getByText("Choose a date")));
  const confirm = screen.queryByText("Choose 3 February 2001");
  if (confirm) await act(async () => fireEvent.press(confirm));
  // Android's dialog has its own button.
  expect(question("DAY").value).toBe(Platform.OS === "ios" ? "2001-02-03" : null);
});
