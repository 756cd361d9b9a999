import { StyleSheet, View } from "react-native";

import { Illustrations, picturesOf } from "@/components/survey/illustrations";
import { Instruction } from "@/components/survey/instruction";
import { QuestionLayout } from "@/components/survey/question-layout";
import { RichText } from "@/components/survey/rich-text";
import { Text } from "@/components/ui";
import { maxWidth, space, typography } from "@/constants/tokens";
import { useTheme } from "@/contexts/theme-context";
import { useLayout } from "@/hooks/use-layout";
import type { PageView } from "@/lib/engine";

export const hasIntro = ({ title, text, instruction, illustrations }: PageView) =>
  Boolean(title ?? text ?? instruction ?? illustrations[0]);

const asksNothing = ({ questions, roster }: PageView) => questions.length === 0 && !roster;

/** A page's own words. */
export function PageWords({ page }: { readonly page: PageView }) {
  const { title, text, instruction } = page;
  const { colors } = useTheme();
  const { isLow } = useLayout();
  const standsAlone = asksNothing(page);
  return (
    <>
      {title ? (
        <Text
          role="heading"
          variant={standsAlone ? (isLow ? "figure" : "title") : isLow ? "strong" : "heading"}
          color={colors.link}
        >
          {title}
        </Text>
      ) : null}
      {instruction && <Instruction runs={instruction} />}
      {text && <RichText runs={text} style={!isLow && styles.text} />}
    </>
  );
}

/** What stands above several questions, or is all that a page has. */
export function PageIntro({ page }: { readonly page: PageView }) {
  const pictures = picturesOf(page);
  const words = (
    <View style={styles.intro}>
      <PageWords page={page} />
    </View>
  );
  if (asksNothing(page))
    return <QuestionLayout fits fullWidth={!pictures} head={words} pictures={pictures} />;
  return (
    <View style={[styles.intro, styles.leading]}>
      <PageWords page={page} />
      {pictures && <Illustrations {...pictures} />}
    </View>
  );
}

const styles = StyleSheet.create({
  intro: { gap: space.md },
  // Nearer to the first question than questions are to each other.
  leading: { maxWidth: maxWidth.reading, marginBottom: -space.lg },
  text: { fontSize: typography.heading.fontSize, lineHeight: 27 },
});
