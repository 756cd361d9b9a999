import type { ComponentProps } from "react";
import { StyleSheet, View } from "react-native";

import { typography } from "@/constants/tokens";
import { useLayout } from "@/hooks/use-layout";

import { Icon } from "./icon";

/** An icon before supporting text. It stays level with the first line at any text size. */
export function LineIcon(props: ComponentProps<typeof Icon>) {
  const height = typography.support.lineHeight * useLayout().fontScale;
  return (
    <View style={[styles.line, { minHeight: height }]}>
      <Icon {...props} />
    </View>
  );
}

const styles = StyleSheet.create({ line: { alignSelf: "flex-start", justifyContent: "center" } });
