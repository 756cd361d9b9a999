import { StyleSheet, View } from "react-native";

import { LiveText } from "@/components/gestures/live-text";
import { Icon } from "@/components/ui";
import { iconSize, radius, space } from "@/constants/tokens";
import { useTheme } from "@/contexts/theme-context";
import { useLayout } from "@/hooks/use-layout";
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
}

const NEVER = createSignal<Status | null>(null);

export function StatusPill(props: LiveStatus & { readonly testID?: string }) {
  const { during = NEVER, testID } = props;
  const done = useSignal(mapSignal(during, (now) => (now ?? props).done));
  const status = mapSignal(during, (now) => (now ?? props).status);
  const { ink, fill } = useTheme().colors[done ? "success" : "brand"];
  return (
    <View style={[styles.pill, { backgroundColor: fill }]}>
      {done && <Icon name="checkmark-circle" size={iconSize.pill} color={ink} />}
      <LiveText
        variant="label"
        numberOfLines={useLayout().hasLargeText ? undefined : 1}
        color={ink}
        text={status}
        style={styles.text}
        testID={testID}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  pill: {
    flexShrink: 1,
    flexDirection: "row",
    alignItems: "center",
    gap: space.xs,
    paddingHorizontal: 10,
    paddingVertical: space.xxs,
    borderRadius: radius.card,
  },
  text: { flexShrink: 1 },
});
