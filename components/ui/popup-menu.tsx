import { Fragment, useState } from "react";
import { ScrollView, StyleSheet, View } from "react-native";
import { Divider, TouchableRipple } from "react-native-paper";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { radius, shadow, space, stroke, target } from "@/constants/tokens";
import { commonWording } from "@/constants/wording/common";
import { useTheme } from "@/contexts/theme-context";

import { haptics } from "./haptics";
import { Icon, type IconName } from "./icon";
import { IconButton } from "./icon-button";
import { Overlay } from "./overlay";
import { Text } from "./text";

export interface MenuItem {
  readonly label: string;
  readonly icon: IconName;
  readonly onPress: () => void;
  readonly destructive?: boolean;
}

interface PopupMenuProps {
  readonly items: readonly MenuItem[];
  readonly label?: string;
  readonly variant?: "plain" | "tonal";
  /** Of the button's icon. */
  readonly color?: string;
  readonly disabled?: boolean;
  /** How far the button is from the end of the screen, when the top bar has wide margins. */
  readonly endOffset?: number;
}

/**
 * The button at the end of a top bar, and the menu that drops from it. Paper's own Menu measures
 * itself in a race with its closing animation and sometimes stays shut; this one measures nothing.
 */
export function PopupMenu({ items, label, variant, color, disabled, endOffset }: PopupMenuProps) {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const [open, setOpen] = useState(false);
  const name = label ?? commonWording.menu;

  function choose(item: MenuItem) {
    haptics.light();
    setOpen(false);
    item.onPress();
  }

  return (
    <>
      <IconButton
        icon="ellipsis-vertical"
        label={name}
        variant={variant}
        color={color}
        disabled={disabled}
        aria-expanded={open}
        onPress={() => setOpen(true)}
      />
      <Overlay
        visible={open}
        label={name}
        dim={0.25}
        onDismiss={() => setOpen(false)}
        style={{
          paddingTop: insets.top + target.min + space.lg,
          paddingBottom: insets.bottom + space.md,
          paddingStart: space.md,
          paddingEnd: endOffset ?? Math.max(insets.left, insets.right) + space.md,
        }}
      >
        <View
          style={[styles.menu, { backgroundColor: colors.raised, borderColor: colors.outline }]}
        >
          <ScrollView role="menu" aria-label={name} alwaysBounceVertical={false}>
            {items.map((item, index) => (
              <Fragment key={item.label}>
                {index > 0 && <Divider bold />}
                <TouchableRipple
                  role="menuitem"
                  aria-label={item.label}
                  onPress={() => choose(item)}
                >
                  <View style={styles.item}>
                    <Icon
                      name={item.icon}
                      color={item.destructive ? colors.danger.ink : colors.link}
                    />
                    <Text
                      color={item.destructive ? colors.danger.ink : colors.text}
                      style={styles.label}
                    >
                      {item.label}
                    </Text>
                  </View>
                </TouchableRipple>
              </Fragment>
            ))}
          </ScrollView>
        </View>
      </Overlay>
    </>
  );
}

const styles = StyleSheet.create({
  menu: {
    flexShrink: 1,
    alignSelf: "flex-end",
    minWidth: 240,
    maxWidth: "100%",
    borderRadius: radius.dialog,
    borderWidth: stroke.card,
    boxShadow: shadow.high,
    overflow: "hidden",
  },
  item: {
    flexDirection: "row",
    alignItems: "center",
    gap: space.md,
    minHeight: target.option,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
  },
  label: { flexShrink: 1, fontWeight: "500" },
});
