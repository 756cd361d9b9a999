import type { DatePickerProps } from "@/lib/device/device.types";

export function BrowserDatePicker(props: DatePickerProps) {
  const { label, value, min, max, accentColor, dark, onPick } = props;
  return (
    <input
      type={props.mode}
      aria-label={label}
      defaultValue={value ?? ""}
      min={min}
      max={max}
      autoFocus
      onChange={({ target }) => target.value && onPick(target.value)}
      style={{
        minHeight: 52,
        padding: "0 16px",
        border: `2px solid ${accentColor}`,
        borderRadius: 12,
        outline: "none",
        font: "17px system-ui, sans-serif",
        colorScheme: dark ? "dark" : "light",
      }}
    />
  );
}
