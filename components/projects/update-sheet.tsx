import { useEffect, useEffectEvent } from "react";
import { StyleSheet, View } from "react-native";

import { LapsedSignIn } from "@/components/sign-in/lapsed-sign-in";
import { Button, Notice, Sheet, showToast, Spinner, Text } from "@/components/ui";
import { radius, space } from "@/constants/tokens";
import { commonWording } from "@/constants/wording/common";
import { updateWording as wording } from "@/constants/wording/update";
import { useLocked } from "@/contexts/locked-context";
import { useTheme } from "@/contexts/theme-context";
import { useAnnouncement } from "@/hooks/use-announcement";
import { useStayAwake } from "@/hooks/use-stay-awake";
import type { UpdateState } from "@/lib/services/update/update.types";
import { useAppDispatch, useAppSelector } from "@/store/hooks";
import { selectUpdate } from "@/store/projects.slice";
import { cancelUpdate, markChangesSeen, updateProjects } from "@/store/projects.thunks";
import { selectInterviewing, selectLapsed } from "@/store/session.slice";

import { UpdateRows } from "./update-row";
import { updateVerdict } from "./update-verdict";

interface UpdateSheetProps {
  readonly visible: boolean;
  readonly onClose: () => void;
  readonly onHidden?: () => void;
}

/** A manual update that ends after its sheet was closed says so in a toast, but never in front of a respondent. */
function useUpdateToast(ended: UpdateState | null, watched: boolean) {
  const interviewing = useAppSelector(selectInterviewing);
  const locked = useLocked();
  const tell = useEffectEvent((update: UpdateState) => {
    if (watched || interviewing || locked || update.automatic) return;
    const { tone, title } = updateVerdict(update);
    showToast(title, tone);
  });
  useEffect(() => {
    if (ended) tell(ended);
  }, [ended]);
}

/** Closing it stops nothing; Cancel does. */
export function UpdateSheet({ visible, onClose, onHidden }: UpdateSheetProps) {
  const dispatch = useAppDispatch();
  const { colors } = useTheme();
  const update = useAppSelector(selectUpdate);
  const lapsed = useAppSelector(selectLapsed);
  const { phase, projects } = update;
  const verdict = phase === "ended" ? updateVerdict(update) : null;
  const ready = projects.filter(({ outcome }) => outcome).length;
  const again = () => void dispatch(updateProjects());

  function close() {
    // An update that stopped early has not shown every change.
    if (verdict && !update.stop) void dispatch(markChangesSeen());
    onClose();
  }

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
      <Button label={wording.done} onPress={close} style={styles.action} />
    </View>
  ) : (
    <Button
      variant="outlined"
      label={commonWording.cancel}
      onPress={() => dispatch(cancelUpdate())}
    />
  );

  return (
    <Sheet
      visible={visible}
      title={wording.title}
      onClose={close}
      onHidden={onHidden}
      footer={footer}
    >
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
      <UpdateRows projects={projects} running={!verdict} />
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
  actions: { flexDirection: "row", gap: space.md },
  action: { flex: 1 },
});
