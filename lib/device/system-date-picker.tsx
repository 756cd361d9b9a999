import DateTimePicker from "@react-native-community/datetimepicker";
import { lightFormat } from "date-fns/lightFormat";
import { parseISO } from "date-fns/parseISO";
import { useState } from "react";
import { Platform } from "react-native";

import type { DatePickerProps } from "./device.types";

export function SystemDatePicker(props: DatePickerProps) {
  const { label, value, min, max, accentColor, dark, onPick, onClose } = props;
  const [openedAt] = useState(() => new Date());
  const isDialog = Platform.OS === "android";
  return (
    <DateTimePicker
      accessibilityLabel={label}
      mode="date"
      display={isDialog ? "default" : "inline"}
      value={value ? parseISO(value) : openedAt}
      minimumDate={min ? parseISO(min) : undefined}
      maximumDate={max ? parseISO(max) : undefined}
      accentColor={accentColor}
      themeVariant={dark ? "dark" : "light"}
      onValueChange={(_event, date) => {
        if (isDialog) onClose();
        onPick(lightFormat(date, "yyyy-MM-dd"));
      }}
      onDismiss={onClose}
    />
  );
}
