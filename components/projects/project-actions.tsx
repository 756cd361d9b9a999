import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { Button, Card, Icon, Notice, Text, type IconName } from "@/components/ui";
import { iconSize, radius, space } from "@/constants/tokens";
import { projectWording as wording } from "@/constants/wording/project";
import { projectsWording } from "@/constants/wording/projects";
import { describeStartBlock } from "@/constants/wording/start-blocks";
import { useTheme } from "@/contexts/theme-context";
import { useLayout } from "@/hooks/use-layout";
import type { ProjectStatus } from "@/hooks/use-project-status";

interface TileProps {
  readonly icon: IconName;
  readonly label: string;
  readonly hint: string;
  readonly main?: boolean;
  readonly disabled?: boolean;
  readonly onPress: () => void;
}

function Tile({ icon, label, hint, main, disabled, onPress }: TileProps) {
  const { colors } = useTheme();
  const { isNarrow, isTablet, hasLargeText } = useLayout();
  const solid = main && !disabled;
  return (
    <Card
      aria-label={label}
      accessibilityHint={hint}
      disabled={disabled}
      onPress={onPress}
      style={[
        styles.tile,
        isTablet && styles.roomy,
        !hasLargeText && styles.half,
        solid && { backgroundColor: colors.fill, borderColor: colors.fill },
        disabled && { backgroundColor: colors.neutral.fill, borderColor: colors.controlOutline },
      ]}
    >
      <Icon
        name={icon}
        size={iconSize.tile}
        color={solid ? colors.onFill : disabled ? colors.text : colors.link}
      />
      <View>
        <Text variant={isNarrow ? "strong" : "heading"} color={solid ? colors.onFill : colors.text}>
          {label}
        </Text>
        <Text variant="support" color={solid ? colors.onFill : colors.textMuted}>
          {hint}
        </Text>
      </View>
    </Card>
  );
}

interface ProjectActionsProps {
  readonly status: ProjectStatus;
  readonly onStart: (practice: boolean) => void;
  readonly onInterviews: () => void;
  /** Further ways to start, which only some projects have. */
  readonly children?: ReactNode;
}

export function ProjectActions({ status, onStart, onInterviews, children }: ProjectActionsProps) {
  const { hasLargeText } = useLayout();
  const { block, counts } = status;
  return (
    <View style={styles.actions}>
      <View style={[styles.actions, !hasLargeText && styles.row]}>
        <Tile
          main
          icon={block ? "lock-closed-outline" : "add-circle"}
          label={wording.newInterview}
          hint={block ? wording.newInterviewOff : wording.newInterviewHint}
          disabled={block !== null}
          onPress={() => onStart(false)}
        />
        <Tile
          icon="file-tray-full-outline"
          label={wording.interviews}
          hint={
            counts.waiting > 0
              ? projectsWording.unsentCount({ count: counts.waiting })
              : wording.interviewsHint({ count: counts.all })
          }
          onPress={onInterviews}
        />
      </View>
      {block && <Notice tone="neutral" message={describeStartBlock(block)} />}
      {children}
      {(!block || block.kind === "not-started") && (
        <Button
          variant="tonal"
          icon="school-outline"
          label={wording.practice}
          onPress={() => onStart(true)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  actions: { gap: space.md },
  row: { flexDirection: "row" },
  tile: {
    alignItems: "flex-start",
    gap: space.lg,
    borderRadius: radius.tile,
    paddingEnd: space.sm,
  },
  roomy: { gap: space.xxxl },
  half: { flex: 1 },
});
