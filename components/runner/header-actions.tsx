import { useState } from "react";
import { Keyboard } from "react-native";

import { ChoosePinSheet } from "@/components/lock/choose-pin-sheet";
import { UnlockButton } from "@/components/lock/unlock-button";
import { useLocking } from "@/components/lock/use-locking";
import { Button, IconButton, PopupMenu, type IconName } from "@/components/ui";
import { useLocked } from "@/contexts/locked-context";
import { usePhrases } from "@/contexts/survey-context";
import { useLayout } from "@/hooks/use-layout";
import type { OpenedInterview } from "@/lib/services/interview/runner.types";

import { OnBar, useBarColors } from "./bar-colors";
import { BreakOffDialog } from "./break-off-dialog";
import { LanguageSheet } from "./language-sheet";
import { NoteSheet } from "./note-sheet";
import { isTaken } from "./page-state";
import { useLive } from "./use-live";

interface HeaderActionsProps {
  readonly interview: OpenedInterview;
  readonly onPause: () => void;
}

export function HeaderActions({ interview, onPause }: HeaderActionsProps) {
  const { live, project } = interview;
  const { languages = [] } = project;
  const phrases = usePhrases();
  const { text, textMuted } = useBarColors();
  const [opened, setOpened] = useState<"language" | "note" | "break-off" | null>(null);
  // A sheet must not cover a stimulus that is shown only once, since that would spoil the
  // measurement.
  const taken = useLive(live, isTaken);
  const close = () => setOpened(null);
  const locked = useLocked();
  const { lockDevice, pinSheet } = useLocking({
    kind: "handover",
    projectId: project.id,
    interviewId: interview.id,
  });

  function open(what: typeof opened) {
    Keyboard.dismiss();
    setOpened(what);
  }

  return (
    <>
      {languages.length > 1 && !taken && (
        <Action icon="language" label={phrases("language")} onPress={() => open("language")} />
      )}
      {locked ? (
        <UnlockButton color={textMuted} />
      ) : (
        <>
          <Action icon="pause-circle-outline" label={phrases("pause")} onPress={onPause} />
          <PopupMenu
            color={text}
            disabled={taken}
            label={phrases("interviewOptions")}
            items={[
              { label: phrases("handOver"), icon: "lock-closed-outline", onPress: lockDevice },
              {
                label: phrases("interviewNote"),
                icon: "create-outline",
                onPress: () => open("note"),
              },
              {
                label: phrases("breakOff"),
                icon: "stop-circle-outline",
                destructive: true,
                onPress: () => open("break-off"),
              },
            ]}
          />
        </>
      )}
      <ChoosePinSheet {...pinSheet} />
      <LanguageSheet
        live={live}
        languages={languages}
        visible={opened === "language"}
        onClose={close}
      />
      <NoteSheet live={live} visible={opened === "note"} onClose={close} />
      <BreakOffDialog
        live={live}
        reasons={project.breakOffReasons}
        visible={opened === "break-off"}
        onClose={close}
      />
    </>
  );
}

interface ActionProps {
  readonly icon: IconName;
  readonly label: string;
  readonly onPress: () => void;
}

function Action({ icon, label, onPress }: ActionProps) {
  const colors = useBarColors();
  const { isTablet, isShort } = useLayout();
  return isTablet && !isShort ? (
    <OnBar>
      <Button compact variant="plain" icon={icon} label={label} onPress={onPress} />
    </OnBar>
  ) : (
    <IconButton icon={icon} label={label} color={colors.link} onPress={() => onPress()} />
  );
}
