import { act, render, screen, userEvent } from "@testing-library/react-native";
import { useState } from "react";
import { AccessibilityInfo, Modal, Platform } from "react-native";

import { projectPalette } from "@/constants/project-palette";

import { Button, ConfirmDialog, Notice, PopupMenu, Sheet, TextField, ThemeProvider } from "..";

jest.useFakeTimers();

const nothing = () => undefined;
const dialog = { confirmLabel: "Yes", onConfirm: nothing, onCancel: nothing };
const shownModals = () => screen.UNSAFE_queryAllByType(Modal).filter(({ props }) => props.visible);
const press = (role, name) => userEvent.press(screen.getByRole(role, { name }));

/** In steps, because each animation starts only in the render after the last one. */
async function settle() {
  for (let step = 0; step < 4; step++) await act(() => jest.advanceTimersByTimeAsync(500));
}

function MenuWithSheet() {
  const [open, setOpen] = useState(false);
  return (
    <>
      <PopupMenu items={[{ label: "Update", icon: "add", onPress: () => setOpen(true) }]} />
      <Sheet visible={open} title="Updating" onClose={() => setOpen(false)} />
    </>
  );
}

describe("overlays", () => {
  it("opens the menu every time, and its sheet only once the menu has gone", async () => {
    render(<MenuWithSheet />);
    for (let round = 0; round < 3; round++) {
      await press("button", "Menu");
      await press("menuitem", "Update");
      expect(screen.queryByText("Updating")).toBeNull();
      await settle();
      expect(screen.getByText("Updating")).toBeOnTheScreen();
      expect(shownModals()).toHaveLength(1);
      await press("button", "Close");
      await settle();
      expect(shownModals()).toHaveLength(0);
    }
  });

  it("passes the turn on when an open dialog is unmounted, skipping one that gave up", () => {
    const three = (first, second) => (
      <>
        {first && <ConfirmDialog {...dialog} visible title="First" />}
        <ConfirmDialog {...dialog} visible={second} title="Second" />
        <ConfirmDialog {...dialog} visible title="Third" />
      </>
    );
    render(three(true, true));
    expect(screen.getByRole("heading")).toHaveTextContent("First");
    screen.rerender(three(false, false));
    expect(screen.getByRole("heading")).toHaveTextContent("Third");
  });

  it("cancels on Android's back button, but not while it is busy", () => {
    const onCancel = jest.fn();
    const ask = (busy) => (
      <ConfirmDialog {...dialog} visible title="Sure?" busy={busy} onCancel={onCancel} />
    );
    render(ask(true));
    act(() => void shownModals()[0].props.onRequestClose());
    expect(onCancel).not.toHaveBeenCalled();
    screen.rerender(ask(false));
    act(() => void shownModals()[0].props.onRequestClose());
    expect(onCancel).toHaveBeenCalledTimes(1);
  });

  it("wears the colours and font of the theme that it was opened in", () => {
    const palette = projectPalette({ primaryColor: "#FFD400", backgroundColor: "#101820" });
    render(
      <ThemeProvider palette={palette}>
        <ThemeProvider fontFamily="client-font">
          <ConfirmDialog {...dialog} visible title="Pause?" />
        </ThemeProvider>
      </ThemeProvider>,
    );
    expect(screen.getByText("Pause?")).toHaveStyle({
      color: palette.text,
      fontFamily: "client-font",
      fontWeight: Platform.OS === "android" ? "600" : "700",
    });
    expect(screen.getByText("Yes")).toHaveStyle({ color: palette.onFill });
  });
});

describe("controls", () => {
  it("ignores taps on a busy button", async () => {
    const onPress = jest.fn();
    render(<Button busy label="Send" onPress={onPress} />);
    await press("button", "Send");
    expect(screen.getByRole("button", { name: "Send" })).toBeBusy();
    expect(onPress).not.toHaveBeenCalled();
  });

  it("announces errors, and nothing milder", () => {
    const announce = jest.spyOn(AccessibilityInfo, "announceForAccessibility").mockClear();
    render(
      <>
        <Notice message="All is well" />
        <Notice tone="danger" title="Not saved" message="Free some space" />
        <TextField label="Age" error="Enter a number" />
      </>,
    );
    expect(announce.mock.calls).toEqual([["Not saved. Free some space"], ["Enter a number"]]);
  });
});
