import { useEffect, useEffectEvent } from "react";
import { StyleSheet, View } from "react-native";

import { LapsedSignIn } from "@/components/sign-in/lapsed-sign-in";
import { Button, Notice, Sheet, showToast, Spinner, Text } from "@/components/ui";
import { radius, space } from "@/constants/tokens";
import { commonWording } from "@/constants/wording/common";
import { describeChanges, updateWording as wording } from "@/constants/wording/update";
import { useTheme } from "@/contexts/theme-context";
import { useAnnouncement } from "@/hooks/use-announcement";
import { useStayAwake } from "@/hooks/use-stay-awake";
import type { ProjectUpdate, UpdateState } from "@/lib/services/update/update.types";
import { useAppDispatch, useAppSelector } from "@/store/hooks";
import { selectUpdate } from "@/store/projects.slice";
import { cancelUpdate, updateProjects } from "@/store/projects.thunks";
import { selectInterviewing, selectLapsed } from "@/store/session.slice";

import { UpdateRow } from "./update-row";
import { updateVerdict } from "./update-verdict";

interface UpdateSheetProps {
  readonly visible: boolean;
  readonly onClose: () => void;
}

/** An update that ends unwatched says so in a toast, but never in front of a respondent. */
function useUpdateToast(ended: UpdateState | null, watched: boolean) {
  const interviewing = useAppSelector(selectInterviewing);
  const tell = useEffectEvent((update: UpdateState) => {
    if (watched || interviewing) return;
    const { tone, title } = updateVerdict(update);
    const changes = update.stop ? "" : describeChanges(update.projects);
    if (changes) showToast(wording.news({ changes }), tone);
    else if (!update.automatic) showToast(title, tone);
  });
  useEffect(() => {
    if (ended) tell(ended);
  }, [ended]);
}

/** Once it has ended, failures lead and what did not change comes last. */
function byNeedOfAttention(projects: readonly ProjectUpdate[]): ProjectUpdate[] {
  const rank = ({ outcome }: ProjectUpdate) =>
    outcome?.problem ? 0 : outcome?.change === "unchanged" ? 2 : 1;
  return [...projects].sort((a, b) => rank(a) - rank(b) || a.title.localeCompare(b.title));
}

/** Closing it stops nothing; Cancel does. */
export function UpdateSheet({ visible, onClose }: UpdateSheetProps) {
  const dispatch = useAppDispatch();
  const { colors } = useTheme();
  const update = useAppSelector(selectUpdate);
  const lapsed = useAppSelector(selectLapsed);
  const { phase, projects } = update;
  const verdict = phase === "ended" ? updateVerdict(update) : null;
  const ready = projects.filter(({ outcome }) => outcome).length;
  const again = () => void dispatch(updateProjects());

  // A locked screen suspends the app, and its downloads with it.
  useStayAwake(visible && !verdict);
  useUpdateToast(verdict && update, visible);
  useAnnouncement(visible && verdict?.tone !== "danger" ? verdict?.title : null);

  const footer = verdict ? (
    <View style={styles.actions}>
      {verdict.worthRetrying && (
        <Button
          variant="outlined"
          label={commonWording.tryAgain}
          onPress={again}
          style={styles.action}
        />
      )}
      <Button label={wording.done} onPress={onClose} style={styles.action} />
    </View>
  ) : (
    <Button
      variant="outlined"
      label={commonWording.cancel}
      onPress={() => dispatch(cancelUpdate())}
    />
  );

  return (
    <Sheet visible={visible} title={wording.title} onClose={onClose} footer={footer}>
      <LapsedSignIn onRenewed={again} />
      {verdict && !lapsed && (
        <Notice tone={verdict.tone} title={verdict.title} message={verdict.message} />
      )}
      {!verdict && (
        <View style={[styles.working, { backgroundColor: colors.brand.fill }]}>
          <Spinner label={wording.title} />
          <Text variant="label" color={colors.brand.ink} style={styles.workingText}>
            {phase === "downloading"
              ? wording.progress({ done: ready, count: projects.length })
              : wording.listing}
          </Text>
        </View>
      )}
      {projects.length > 0 && (
        <View role="list" style={styles.rows}>
          {(verdict ? byNeedOfAttention(projects) : projects).map((project) => (
            <UpdateRow key={project.id} project={project} running={!verdict} />
          ))}
        </View>
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  working: {
    flexDirection: "row",
    alignItems: "center",
    gap: space.md,
    minHeight: 66,
    padding: space.md,
    borderRadius: radius.field,
  },
  workingText: { flex: 1 },
  rows: { gap: space.sm },
  actions: { flexDirection: "row", gap: space.md },
  action: { flex: 1 },
});
