import { StyleSheet, View } from "react-native";

import { Illustrations } from "@/components/survey/illustrations";
import { Instruction } from "@/components/survey/instruction";
import { RichText } from "@/components/survey/rich-text";
import { Text } from "@/components/ui";
import { space, typography } from "@/constants/tokens";
import { useRoom } from "@/contexts/survey-context";
import { useTheme } from "@/contexts/theme-context";
import type { PageView } from "@/lib/engine";

const SHARE_OF_EMPTY_PAGE = 0.7;

export const hasIntro = ({ title, text, instruction, illustrations }: PageView) =>
  Boolean(title ?? text ?? instruction ?? illustrations[0]);

/** What stands above a page's questions, or is all that the page has. */
export function PageIntro({ page }: { readonly page: PageView }) {
  const { title, text, instruction, illustrations } = page;
  const { colors } = useTheme();
  const room = useRoom();
  const standsAlone = page.questions.length === 0 && !page.roster;
  return (
    <View style={[styles.intro, !standsAlone && styles.leading, { width: room.width }]}>
      {title ? (
        <Text role="heading" variant={standsAlone ? "title" : "heading"} color={colors.link}>
          {title}
        </Text>
      ) : null}
      {instruction && <Instruction runs={instruction} />}
      {text && <RichText runs={text} style={styles.text} />}
      {illustrations.length > 0 && (
        <Illustrations
          fileRefs={illustrations}
          zoom={page.zoom}
          maxHeight={standsAlone ? room.height * SHARE_OF_EMPTY_PAGE : undefined}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  intro: { gap: space.md },
  // Nearer to the first question than questions are to each other.
  leading: { marginBottom: -space.lg },
  text: { fontSize: typography.heading.fontSize, lineHeight: 27 },
});
