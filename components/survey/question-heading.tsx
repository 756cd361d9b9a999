import { useState } from "react";
import { StyleSheet, View } from "react-native";

import { IconButton } from "@/components/ui";
import { maxWidth, radius, space } from "@/constants/tokens";
import { useTheme } from "@/contexts/theme-context";
import type { RichText as TextRuns } from "@/lib/engine";

import { RichText } from "./rich-text";
import { usePhrases } from "./survey-context";

interface QuestionHeadingProps {
  readonly text: TextRuns;
  readonly help: TextRuns | null;
}

export function QuestionHeading({ text, help }: QuestionHeadingProps) {
  const { colors } = useTheme();
  const phrases = usePhrases();
  const [helping, setHelping] = useState(false);
  const heading = <RichText role="heading" variant="question" runs={text} style={styles.text} />;
  if (!help) return heading;
  return (
    <>
      <View style={styles.row}>
        {heading}
        <IconButton
          icon={helping ? "help-circle" : "help-circle-outline"}
          label={phrases("questionHelp")}
          color={colors.link}
          aria-expanded={helping}
          onPress={() => setHelping(!helping)}
          style={styles.button}
        />
      </View>
      {helping && (
        <View style={[styles.help, { backgroundColor: colors.cardTint }]}>
          <RichText runs={help} />
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", justifyContent: "space-between", gap: space.xs },
  text: { flexShrink: 1, maxWidth: maxWidth.reading },
  // The icon, not its touch target, lines up with the first line and the margin.
  button: { marginVertical: -space.sm, marginEnd: -space.md },
  help: { maxWidth: maxWidth.reading, padding: space.lg, borderRadius: radius.field },
});
