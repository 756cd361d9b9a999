import DateTimePicker from "@react-native-community/datetimepicker";
import { lightFormat } from "date-fns/lightFormat";
import { parseISO } from "date-fns/parseISO";
import { useState } from "react";
import { Platform } from "react-native";

import type { DatePickerProps } from "./device.types";

const MODES = {
  date: { format: "yyyy-MM-dd", toDate: (day: string) => parseISO(day), onPage: "inline" },
  // No time zone moved its clocks on this day, so every time of day exists on it.
  time: {
    format: "HH:mm",
    toDate: (time: string) => parseISO(`2024-01-10T${time}`),
    onPage: "spinner",
  },
} as const;

function nearestAllowed(value: string, min = value, max = value): string {
  if (value < min) return min;
  return value > max ? max : value;
}

export function SystemDatePicker(props: DatePickerProps) {
  const { label, value, min, max, accentColor, dark, onPick, onClose, renderConfirm } = props;
  const { format, toDate, onPage } = MODES[props.mode];
  const [now] = useState(() => lightFormat(new Date(), format));
  const highlighted = value ?? nearestAllowed(now, min, max);
  const isDialog = Platform.OS === "android";
  return (
    <>
      <DateTimePicker
        accessibilityLabel={label}
        mode={props.mode}
        display={isDialog ? "default" : onPage}
        value={toDate(highlighted)}
        minimumDate={min ? toDate(min) : undefined}
        maximumDate={max ? toDate(max) : undefined}
        accentColor={accentColor}
        themeVariant={dark ? "dark" : "light"}
        onValueChange={(_event, date) => {
          if (isDialog) onClose();
          onPick(lightFormat(date, format));
        }}
        onDismiss={onClose}
      />
      {/* iOS reports no change for the value that is already highlighted. */}
      {!isDialog && renderConfirm(highlighted)}
    </>
  );
}
