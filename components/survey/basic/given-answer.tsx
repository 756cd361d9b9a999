import { StyleSheet, View } from "react-native";

import { Icon, Text } from "@/components/ui";
import { space } from "@/constants/tokens";
import { useTheme } from "@/contexts/theme-context";
import type { QuestionView } from "@/lib/engine";
import { labelWithOther } from "@/lib/engine/text/answer-text";

import { Thumbnail } from "../thumbnail";

interface ChosenOptionsProps {
  readonly question: Pick<QuestionView, "options" | "other">;
  readonly codes: readonly string[];
}

export function ChosenOptions({ question, codes }: ChosenOptionsProps) {
  const { colors } = useTheme();
  const chosen = codes.flatMap((code) => question.options.find((one) => one.code === code) ?? []);
  return (
    <View style={styles.list}>
      {chosen.map((option) => (
        <View key={option.code} style={styles.option}>
          <Icon name="checkmark-circle" color={colors.accent} />
          {option.imageRef !== undefined && <Thumbnail fileRef={option.imageRef} size={40} />}
          <GivenAnswer text={labelWithOther(option, question.other)} />
        </View>
      ))}
    </View>
  );
}

export function GivenAnswer({ text }: { readonly text: string }) {
  return (
    <Text variant="strong" style={styles.text}>
      {text}
    </Text>
  );
}

const styles = StyleSheet.create({
  list: { gap: space.sm },
  option: { flexDirection: "row", alignItems: "center", gap: space.sm },
  text: { flexShrink: 1 },
});
