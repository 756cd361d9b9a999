import DateTimePicker from "@react-native-community/datetimepicker";
import { lightFormat } from "date-fns/lightFormat";
import { parseISO } from "date-fns/parseISO";
import { useState } from "react";
import { Platform } from "react-native";

import type { DatePickerProps } from "./device.types";

const toDay = (date: Date) => lightFormat(date, "yyyy-MM-dd");

function nearestAllowed(day: string, min = day, max = day): string {
  if (day < min) return min;
  return day > max ? max : day;
}

export function SystemDatePicker(props: DatePickerProps) {
  const { label, value, min, max, accentColor, dark, onPick, onClose, renderConfirm } = props;
  const [today] = useState(() => toDay(new Date()));
  const highlighted = value ?? nearestAllowed(today, min, max);
  const isDialog = Platform.OS === "android";
  return (
    <>
      <DateTimePicker
        accessibilityLabel={label}
        mode="date"
        display={isDialog ? "default" : "inline"}
        value={parseISO(highlighted)}
        minimumDate={min ? parseISO(min) : undefined}
        maximumDate={max ? parseISO(max) : undefined}
        accentColor={accentColor}
        themeVariant={dark ? "dark" : "light"}
        onValueChange={(_event, date) => {
          if (isDialog) onClose();
          onPick(toDay(date));
        }}
        onDismiss={onClose}
      />
      {/* iOS reports no change for a tap on the day that is already highlighted. */}
      {!isDialog && renderConfirm(highlighted)}
    </>
  );
}
