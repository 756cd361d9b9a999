import { StyleSheet, View } from "react-native";

import { LiveText } from "@/components/gestures/live-text";
import { Icon, Text } from "@/components/ui";
import { iconSize, radius, space } from "@/constants/tokens";
import { useTheme } from "@/contexts/theme-context";
import { useSignal } from "@/hooks/use-signal";
import { createSignal, mapSignal, type Signal } from "@/utils/signal";

export interface Status {
  /** What is left to do. */
  readonly status: string;
  readonly done: boolean;
}

export interface LiveStatus extends Status {
  /** The status under a moving finger. A signal, so that each frame redraws the pill alone. */
  readonly during?: Signal<Status | null>;
  /** Of the longest number in it. */
  readonly digits?: number;
}

const NEVER = createSignal<Status | null>(null);

export function StatusPill(props: LiveStatus & { readonly testID?: string }) {
  const { during = NEVER, digits, testID } = props;
  const done = useSignal(mapSignal(during, (now) => (now ?? props).done));
  const status = mapSignal(during, (now) => (now ?? props).status);
  const { ink, fill } = useTheme().colors[done ? "success" : "brand"];
  const look = { variant: "label", color: ink, testID } as const;
  return (
    <View style={[styles.pill, { backgroundColor: fill }]}>
      {done && <Icon name="checkmark-circle" size={iconSize.small} color={ink} />}
      {props.during ? (
        <LiveText {...look} text={status} digits={digits} />
      ) : (
        <Text {...look} tabular style={styles.text}>
          {props.status}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  pill: {
    flexShrink: 1,
    flexDirection: "row",
    alignItems: "center",
    gap: space.xs,
    paddingHorizontal: space.md,
    paddingVertical: space.xs,
    borderRadius: radius.card,
  },
  text: { flexShrink: 1 },
});
