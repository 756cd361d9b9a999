import { useState } from "react";
import { StyleSheet, View } from "react-native";

import { IconButton, Pill, PillRow } from "@/components/ui";
import { maxWidth, radius, space } from "@/constants/tokens";
import { usePhrases, useRoom } from "@/contexts/survey-context";
import { useTheme } from "@/contexts/theme-context";
import type { QuestionView } from "@/lib/engine";

import { RichText } from "./rich-text";

const LOW_ROOM = 360;

interface QuestionHeadingProps extends Pick<QuestionView, "text" | "help" | "required" | "source"> {
  readonly refused: boolean;
}

export function QuestionHeading({ text, help, required, source, refused }: QuestionHeadingProps) {
  const { colors } = useTheme();
  const phrases = usePhrases();
  const room = useRoom();
  const [helping, setHelping] = useState(false);
  // A phone on its side has no line to spare for the marks.
  const isLow = room.height < LOW_ROOM && room.width > room.height;

  const heading = <RichText role="heading" variant="question" runs={text} style={styles.text} />;
  const mark = required && (
    <Pill tone={refused ? "danger" : "brand"} label={phrases("requiredMark")} />
  );
  const marks =
    source === null ? (
      mark
    ) : (
      <PillRow>
        {mark}
        {source === "carried" && <Pill icon="repeat" label={phrases("answerCarried")} />}
        {source === "preset" && <Pill icon="create-outline" label={phrases("answerPreset")} />}
      </PillRow>
    );
  return (
    <>
      {!isLow && marks}
      {!isLow && !help ? (
        heading
      ) : (
        <View style={styles.row}>
          {heading}
          {isLow && marks}
          {help && (
            <IconButton
              icon={helping ? "help-circle" : "help-circle-outline"}
              label={phrases("questionHelp")}
              color={colors.link}
              aria-expanded={helping}
              onPress={() => setHelping(!helping)}
              style={styles.button}
            />
          )}
        </View>
      )}
      {help && helping && (
        <View style={[styles.help, { backgroundColor: colors.cardTint }]}>
          <RichText runs={help} />
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", gap: space.xs },
  text: { flexShrink: 1, maxWidth: maxWidth.reading, marginEnd: "auto" },
  // The icon, not its touch target, lines up with the first line and the margin.
  button: { marginVertical: -space.sm, marginEnd: -space.md },
  help: { maxWidth: maxWidth.reading, padding: space.lg, borderRadius: radius.field },
});
