import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { Text } from "@/components/ui";
import { space } from "@/constants/tokens";

interface SectionProps {
  readonly title: string;
  /** A short remark at the end of the title's line. */
  readonly aside?: string;
  readonly children?: ReactNode;
}

export function Section({ title, aside, children }: SectionProps) {
  return (
    <View style={styles.section}>
      <View style={styles.heading}>
        <Text role="heading" variant="strong">
          {title}
        </Text>
        {aside ? (
          <Text variant="support" muted>
            {aside}
          </Text>
        ) : null}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: space.sm },
  heading: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "baseline",
    justifyContent: "space-between",
    columnGap: space.md,
  },
});
