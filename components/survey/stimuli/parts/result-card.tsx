import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { Card, IconBadge, Text, type IconName } from "@/components/ui";
import type { Tone } from "@/constants/palette.types";
import { space } from "@/constants/tokens";

interface ResultCardProps {
  readonly icon: IconName;
  readonly tone?: Tone;
  readonly title: string;
  readonly detail?: string;
  readonly children?: ReactNode;
}

/** What a finished measurement leaves behind, in the runner and in the review. */
export function ResultCard({ icon, tone, title, detail, children }: ResultCardProps) {
  return (
    <Card>
      <View style={styles.row}>
        <IconBadge icon={icon} tone={tone} />
        <View style={styles.words}>
          <Text variant="strong">{title}</Text>
          {detail ? (
            <Text variant="support" muted>
              {detail}
            </Text>
          ) : null}
        </View>
      </View>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: space.md },
  words: { flex: 1 },
});
