import { Text as Span, StyleSheet } from "react-native";

import { Text, type TextProps } from "@/components/ui/text";
import type { RichText as TextRuns } from "@/lib/engine";

interface RichTextProps extends TextProps {
  readonly runs: TextRuns;
}

export function RichText({ runs, style, ...text }: RichTextProps) {
  // Bold words can stand out of a heading only if the rest of it is not bold.
  const stressed = runs.some((run) => run.bold);
  return (
    <Text {...text} style={[stressed && styles.regular, style]}>
      {runs.map((run, index) =>
        run.bold || run.italic ? (
          <Span key={index} style={[run.bold && styles.bold, run.italic && styles.italic]}>
            {run.text}
          </Span>
        ) : (
          run.text
        ),
      )}
    </Text>
  );
}

const styles = StyleSheet.create({
  regular: { fontWeight: "400" },
  bold: { fontWeight: "700" },
  italic: { fontStyle: "italic" },
});
