import { lightFormat } from "date-fns/lightFormat";
import { useState } from "react";
import { Keyboard, StyleSheet, View } from "react-native";

import { Button, Icon, IconButton, Text, Touchable } from "@/components/ui";
import { maxWidth, radius, space, stroke, target } from "@/constants/tokens";
import { useDevice } from "@/contexts/device-context";
import { useLanguageCode, usePhrases } from "@/contexts/survey-context";
import { useTheme } from "@/contexts/theme-context";
import { formatDay } from "@/lib/engine/text/formats";

import { choiceLook } from "../choice-mark";
import type { InputProps, ReviewProps } from "../question.types";
import { GivenAnswer } from "./given-answer";
import { rangeText } from "./range-text";

export function DateQuestion({ question, actions }: InputProps<"date">) {
  const { colors } = useTheme();
  const { DatePicker, clock } = useDevice();
  const phrases = usePhrases();
  const language = useLanguageCode();
  const [picking, setPicking] = useState(false);
  const [today] = useState(() => lightFormat(clock.now(), "yyyy-MM-dd"));
  const { value } = question;
  const { min, max } = question.params;
  const range = rangeText({ min, max }, (day) => formatDay(day, language), phrases);
  const edge = question.error === null ? colors.controlOutline : colors.danger.ink;

  function setDay(day: string | null) {
    setPicking(false);
    actions.answer(day);
  }

  return (
    <View style={styles.date}>
      <View style={styles.row}>
        <Touchable
          aria-expanded={picking}
          onPress={() => {
            Keyboard.dismiss();
            setPicking(!picking);
          }}
          style={[styles.field, choiceLook(colors, value !== null, edge)]}
        >
          <Icon name="calendar-outline" color={value ? colors.onSelected : colors.textMuted} />
          <Text
            variant={value ? "strong" : "body"}
            color={value ? colors.onSelected : colors.textMuted}
            style={styles.day}
          >
            {value ? formatDay(value, language) : phrases("chooseDate")}
          </Text>
        </Touchable>
        {value !== null && (
          <IconButton icon="close" label={phrases("clearDate")} onPress={() => setDay(null)} />
        )}
        {value === null && today >= (min ?? today) && today <= (max ?? today) && (
          <Button
            variant="tonal"
            label={phrases("dateToday")}
            onPress={() => setDay(today)}
            style={styles.today}
          />
        )}
      </View>
      {picking && (
        <DatePicker
          label={question.plainText}
          value={value}
          min={min}
          max={max}
          accentColor={colors.accent}
          dark={colors.dark}
          onPick={actions.answer}
          renderConfirm={(day) => (
            <Button
              icon="checkmark"
              label={phrases("dateConfirm", { day: formatDay(day, language) })}
              onPress={() => setDay(day)}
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

export function DateReview({ value }: ReviewProps<"date">) {
  return <GivenAnswer text={formatDay(value, useLanguageCode())} />;
}

const styles = StyleSheet.create({
  date: { gap: space.sm, maxWidth: maxWidth.form },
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
  day: { flexShrink: 1 },
  today: { alignSelf: "stretch" },
});
