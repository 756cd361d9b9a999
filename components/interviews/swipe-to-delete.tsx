import { useRef, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import Swipeable, { type SwipeableMethods } from "react-native-gesture-handler/ReanimatedSwipeable";

import { DirectionView, haptics, Icon, Text } from "@/components/ui";
import { radius, space } from "@/constants/tokens";
import { interviewsWording as wording } from "@/constants/wording/interviews";
import { useTheme } from "@/contexts/theme-context";

interface SwipeToDeleteProps {
  readonly onSwipeStart: () => void;
  readonly onDelete: () => void;
  readonly children: ReactNode;
}

/** A swipe asks at once and the card slides back, so there is no half-open state to get lost in. */
export function SwipeToDelete({ onSwipeStart, onDelete, children }: SwipeToDeleteProps) {
  const { colors, direction } = useTheme();
  const swipeable = useRef<SwipeableMethods>(null);
  const mirrored = direction === "rtl";
  const renderAction = () => (
    <View
      aria-hidden
      style={[
        styles.action,
        mirrored ? styles.beforeCard : styles.afterCard,
        { backgroundColor: colors.danger.ink },
      ]}
    >
      <Icon name="trash" color={colors.page} />
      <Text variant="pill" color={colors.page}>
        {wording.delete}
      </Text>
    </View>
  );

  // Swipeable knows only the system's direction, so it is laid out from the left and mirrored here.
  return (
    <DirectionView direction="ltr" style={styles.fill}>
      <Swipeable
        ref={swipeable}
        overshootFriction={6}
        containerStyle={styles.fill}
        childrenContainerStyle={styles.fill}
        onSwipeableOpenStartDrag={onSwipeStart}
        onSwipeableWillOpen={() => {
          haptics.medium();
          onDelete();
        }}
        onSwipeableOpen={() => swipeable.current?.close()}
        {...(mirrored ? { renderLeftActions: renderAction } : { renderRightActions: renderAction })}
      >
        <DirectionView direction={direction} style={styles.fill}>
          {children}
        </DirectionView>
      </Swipeable>
    </DirectionView>
  );
}

const styles = StyleSheet.create({
  fill: { flexGrow: 1, borderRadius: radius.card },
  beforeCard: { marginEnd: space.sm },
  afterCard: { marginStart: space.sm },
  action: {
    minWidth: 88,
    alignItems: "center",
    justifyContent: "center",
    gap: space.xs,
    borderRadius: radius.card,
  },
});
