import { lightFormat } from "date-fns/lightFormat";
import { useState } from "react";
import { Keyboard, StyleSheet, View } from "react-native";

import { Button, Icon, IconButton, Text, Touchable } from "@/components/ui";
import { maxWidth, radius, space, stroke, target } from "@/constants/tokens";
import { useDevice } from "@/contexts/device-context";
import { usePhrases } from "@/contexts/survey-context";
import { useTheme } from "@/contexts/theme-context";
import type { Phrases, QuestionView } from "@/lib/engine";

import { choiceLook } from "../choice-mark";
import { rangeText } from "./range-text";

const MODES = {
  date: {
    icon: "calendar-outline",
    format: "yyyy-MM-dd",
    choose: "chooseDate",
    clear: "clearDate",
    now: "dateToday",
    confirm: "dateConfirm",
  },
  time: {
    icon: "time-outline",
    format: "HH:mm",
    choose: "chooseTime",
    clear: "clearTime",
    now: "timeNow",
    confirm: "timeConfirm",
  },
} as const;

interface PickerFieldProps {
  readonly type: keyof typeof MODES;
  readonly label: string;
  readonly value: string | null;
  readonly min?: string;
  readonly max?: string;
  /** The allowed range in words. */
  readonly range?: string;
  readonly invalid?: boolean;
  /** Leaves out the button that picks the present day or time. */
  readonly hidesNow?: boolean;
  readonly phrases: Phrases;
  readonly write: (value: string) => string;
  readonly onPick: (value: string | null) => void;
}

interface QuestionPickerProps {
  readonly question: QuestionView<"date" | "time">;
  readonly write: (value: string) => string;
  readonly onAnswer: (value: string | null) => void;
}

export function QuestionPicker({ question, write, onAnswer }: QuestionPickerProps) {
  const phrases = usePhrases();
  const { min, max } = question.params;
  // The system's picker cannot take limits that span midnight, so only Next checks those.
  const limits = min && max && min > max ? {} : { min, max };
  return (
    <View style={styles.form}>
      <PickerField
        type={question.type}
        label={question.plainText}
        value={question.value}
        {...limits}
        range={rangeText({ min, max }, write, phrases)}
        invalid={question.error !== null}
        phrases={phrases}
        write={write}
        onPick={onAnswer}
      />
    </View>
  );
}

/** A day or a time of day, chosen with the system's own picker. */
export function PickerField(props: PickerFieldProps) {
  const { type, label, value, min, max, range, invalid, phrases, write, onPick } = props;
  const mode = MODES[type];
  const { colors } = useTheme();
  const { DatePicker, clock } = useDevice();
  const [picking, setPicking] = useState(false);
  const now = () => lightFormat(clock.now(), mode.format);
  const [opened] = useState(now);
  const offersNow = !props.hidesNow && opened >= (min ?? opened) && opened <= (max ?? opened);
  const edge = invalid ? colors.danger.ink : colors.controlOutline;

  function settle(picked: string | null) {
    setPicking(false);
    onPick(picked);
  }

  return (
    <View style={styles.picker}>
      <View style={styles.row}>
        <Touchable
          aria-expanded={picking}
          onPress={() => {
            Keyboard.dismiss();
            setPicking(!picking);
          }}
          style={[styles.field, choiceLook(colors, value !== null, edge)]}
        >
          <Icon name={mode.icon} color={value ? colors.onSelected : colors.textMuted} />
          <Text
            variant={value ? "strong" : "body"}
            color={value ? colors.onSelected : colors.textMuted}
            style={styles.value}
          >
            {value ? write(value) : phrases(mode.choose)}
          </Text>
        </Touchable>
        {value !== null && (
          <IconButton icon="close" label={phrases(mode.clear)} onPress={() => settle(null)} />
        )}
        {value === null && offersNow && (
          <Button
            variant="tonal"
            label={phrases(mode.now)}
            onPress={() => settle(now())}
            style={styles.now}
          />
        )}
      </View>
      {picking && (
        <DatePicker
          mode={type}
          label={label}
          value={value}
          min={min}
          max={max}
          accentColor={colors.accent}
          dark={colors.dark}
          onPick={onPick}
          renderConfirm={(picked) => (
            <Button
              icon="checkmark"
              label={phrases(mode.confirm, { day: write(picked), time: write(picked) })}
              onPress={() => settle(picked)}
            />
          )}
          onClose={() => setPicking(false)}
        />
      )}
      {range !== undefined && (
        <Text variant="caption" muted>
          {range}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  form: { maxWidth: maxWidth.form },
  picker: { gap: space.sm },
  row: { flexDirection: "row", alignItems: "center", gap: space.sm },
  field: {
    flex: 1,
    flexDirection: "row",
    alignItems: "center",
    gap: space.md,
    minHeight: target.option,
    paddingHorizontal: 14,
    paddingVertical: space.sm,
    borderRadius: radius.field,
    borderWidth: stroke.control,
  },
  value: { flexShrink: 1 },
  now: { alignSelf: "stretch" },
});
