import { StyleSheet, View } from "react-native";

import { Icon, ProgressBar, Text } from "@/components/ui";
import type { IconName } from "@/components/ui/icon";
import { iconSize, space } from "@/constants/tokens";
import { syncWording } from "@/constants/wording/sync";
import { useTheme } from "@/contexts/theme-context";
import type { SendCause } from "@/lib/db/interview.types";
import type { SendStatus } from "@/lib/services/sync/send-report";

import { STATUS_LOOK } from "./status-look";
import { useProblemTitle } from "./use-problem-title";

interface SendPartProps {
  readonly icon: IconName;
  readonly name: string;
  readonly amount: string;
  readonly status: SendStatus;
  readonly cause?: SendCause | null;
  /** From 0 to 1, for a part that travels in pieces. */
  readonly fraction?: number;
}

/** An interview's answers, or one of its files. */
export function SendPart({ icon, name, amount, status, cause, fraction }: SendPartProps) {
  const { colors } = useTheme();
  const problemTitle = useProblemTitle();
  const look = STATUS_LOOK[status];
  const ink = status === "waiting" ? colors.textMuted : colors[look.tone].ink;
  const problem = status === "failed" && cause ? problemTitle(cause) : null;

  return (
    <View
      accessible
      role="group"
      aria-label={`${name}: ${problem ?? syncWording.status[status]}, ${amount}`}
      style={styles.part}
    >
      <View style={styles.line}>
        <Icon name={icon} size={iconSize.small} color={colors.textMuted} />
        <View style={styles.words}>
          <Text variant="support" style={styles.shrinks}>
            {name}
          </Text>
          <Text
            variant={problem ? "pill" : "caption"}
            color={problem ? ink : colors.textMuted}
            tabular
            style={styles.shrinks}
          >
            {problem ?? amount}
          </Text>
        </View>
        <Icon name={look.icon} size={iconSize.small} color={ink} />
      </View>
      {status === "sending" && fraction !== undefined && (
        <ProgressBar value={fraction} label={name} color={ink} style={styles.bar} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  part: { gap: 6 },
  line: { flexDirection: "row", alignItems: "center", gap: space.sm },
  words: {
    flex: 1,
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "space-between",
    columnGap: space.sm,
  },
  shrinks: { flexShrink: 1 },
  bar: { marginStart: iconSize.small + space.sm },
});
