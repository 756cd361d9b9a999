import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { Button, Notice } from "@/components/ui";
import { space } from "@/constants/tokens";
import { projectWording as wording } from "@/constants/wording/project";
import { projectsWording } from "@/constants/wording/projects";
import { describeStartBlock } from "@/constants/wording/start-blocks";
import { useLayout } from "@/hooks/use-layout";
import type { ProjectStatus } from "@/hooks/use-project-status";

import { Tile } from "./tile";

interface ProjectActionsProps {
  readonly status: ProjectStatus;
  readonly onStart: (practice: boolean) => void;
  readonly onInterviews: () => void;
  /** In a project with assignments, it takes the place of New interview. */
  readonly assignmentsTile?: ReactNode;
  readonly assignmentsOnly?: boolean;
  /** Further ways to start, which only some projects have. */
  readonly children?: ReactNode;
}

export function ProjectActions(props: ProjectActionsProps) {
  const { status, onStart, onInterviews, assignmentsTile, assignmentsOnly, children } = props;
  const { hasLargeText } = useLayout();
  const { block, counts } = status;
  return (
    <View style={styles.actions}>
      <View style={[styles.actions, !hasLargeText && styles.row]}>
        {assignmentsTile ?? (
          <Tile
            main
            icon={block ? "lock-closed-outline" : "add-circle"}
            label={wording.newInterview}
            hint={block ? wording.newInterviewOff : wording.newInterviewHint}
            disabled={block !== null}
            onPress={() => onStart(false)}
          />
        )}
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
      {assignmentsTile && !assignmentsOnly && (
        <Button
          variant="tonal"
          icon="add-circle-outline"
          label={wording.newInterview}
          disabled={block !== null}
          onPress={() => onStart(false)}
        />
      )}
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
});
