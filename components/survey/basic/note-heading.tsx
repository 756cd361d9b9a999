import { StyleSheet, View } from "react-native";

import { Icon } from "@/components/ui";
import { toneIcons } from "@/components/ui/notice";
import { radius, space } from "@/constants/tokens";
import { useTheme } from "@/contexts/theme-context";
import type { QuestionView } from "@/lib/engine";

import { RichText } from "../rich-text";

/** A note asks for nothing, so it is drawn as a remark, or as a warning while it blocks Next. */
export function NoteHeading({ question }: { readonly question: QuestionView<"note"> }) {
  const { text, help, required } = question;
  const tone = required ? "warning" : "neutral";
  const { ink, fill } = useTheme().colors[tone];
  return (
    <View role="note" style={[styles.note, { backgroundColor: fill }]}>
      <Icon name={toneIcons[tone]} color={ink} />
      <View style={styles.words}>
        <RichText runs={text} color={ink} />
        {help && <RichText variant="support" runs={help} color={ink} />}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  note: { flexDirection: "row", gap: space.sm, padding: space.md, borderRadius: radius.field },
  words: { flex: 1, gap: space.xs },
});
