import { useState } from "react";
import { StyleSheet, View } from "react-native";

import { Button, Icon, Sheet, Text, Touchable } from "@/components/ui";
import { iconSize, radius, space } from "@/constants/tokens";
import { newsWording as wording } from "@/constants/wording/project-news";
import { describeChanges, updateWording } from "@/constants/wording/update";
import { useTheme } from "@/contexts/theme-context";
import { rowOf } from "@/lib/services/update/card-changes";
import type { ProjectUpdate } from "@/lib/services/update/update.types";
import { useAppDispatch, useAppSelector } from "@/store/hooks";
import { selectUnsent } from "@/store/interviews.slice";
import { selectUnseen, selectUpdating } from "@/store/projects.slice";
import { markChangesSeen } from "@/store/projects.thunks";

import { UpdateRows } from "./update-row";

function useUnseenChanges(): ProjectUpdate[] {
  const unsent = useAppSelector(selectUnsent);
  return useAppSelector(selectUnseen).map((card) => rowOf(card, unsent));
}

/** Reports changes to projects until the interviewer has looked at them. */
export function ChangesBanner({ onPress }: { readonly onPress: () => void }) {
  const { ink, fill } = useTheme().colors.info;
  const changes = useUnseenChanges();
  const updating = useAppSelector(selectUpdating);
  if (changes.length === 0 || updating) return null;
  return (
    <Touchable onPress={onPress} style={[styles.banner, { backgroundColor: fill }]}>
      <View style={styles.icon}>
        <Icon name="cloud-download-outline" color={ink} />
      </View>
      <View style={styles.words}>
        <Text variant="label" color={ink}>
          {wording.banner}
        </Text>
        <Text variant="caption" color={ink}>
          {describeChanges(changes)}
        </Text>
      </View>
      <Icon name="chevron-forward" size={iconSize.small} color={ink} />
    </Touchable>
  );
}

interface ChangesSheetProps {
  readonly visible: boolean;
  readonly onClose: () => void;
}

export function ChangesSheet({ visible, onClose }: ChangesSheetProps) {
  const dispatch = useAppDispatch();
  const changes = useUnseenChanges();
  // The sheet keeps its rows while it slides away.
  const [seen, setSeen] = useState<readonly ProjectUpdate[]>([]);

  function close() {
    setSeen(changes);
    onClose();
    void dispatch(markChangesSeen());
  }

  return (
    <Sheet
      visible={visible}
      title={wording.title}
      onClose={close}
      footer={<Button label={updateWording.done} onPress={close} />}
    >
      <UpdateRows projects={visible ? changes : seen} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: "row",
    alignItems: "center",
    padding: space.md,
    borderRadius: radius.field,
  },
  icon: { padding: space.sm },
  words: { flex: 1, marginHorizontal: space.md },
});
