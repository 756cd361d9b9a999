import { useState } from "react";
import { StyleSheet, View } from "react-native";

import { IconButton, Pill } from "@/components/ui";
import { maxWidth, radius, space } from "@/constants/tokens";
import { usePhrases } from "@/contexts/survey-context";
import { useTheme } from "@/contexts/theme-context";
import { useLayout } from "@/hooks/use-layout";
import type { QuestionView } from "@/lib/engine";

import { RichText } from "./rich-text";

export function QuestionHeading({
  text,
  help,
  source,
}: Pick<QuestionView, "text" | "help" | "source">) {
  const { colors } = useTheme();
  const phrases = usePhrases();
  const variant = useLayout().isLow ? "heading" : "question";
  const [helping, setHelping] = useState(false);

  const heading = <RichText role="heading" variant={variant} runs={text} style={styles.text} />;
  return (
    <>
      {help ? (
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
      ) : (
        heading
      )}
      {source === "carried" && <Pill icon="repeat" label={phrases("answerCarried")} />}
      {source === "preset" && <Pill icon="create-outline" label={phrases("answerPreset")} />}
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
  button: { marginVertical: -space.md, marginEnd: -space.md },
  help: { maxWidth: maxWidth.reading, padding: space.lg, borderRadius: radius.field },
});
