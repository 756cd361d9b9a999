import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { IconBadge, Text, type IconName } from "@/components/ui";
import type { Tone } from "@/constants/palette.types";
import { space } from "@/constants/tokens";

export interface ResultProps {
  readonly icon: IconName;
  readonly tone?: Tone;
  readonly title: string;
  readonly detail?: string;
  readonly children?: ReactNode;
}

/** The result of a finished measurement, in the runner and in the review. */
export function Result({ icon, tone, title, detail, children }: ResultProps) {
  return (
    <View style={styles.result}>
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
    </View>
  );
}

const styles = StyleSheet.create({
  result: { gap: space.md },
  row: { flexDirection: "row", alignItems: "center", gap: space.md },
  words: { flex: 1 },
});
