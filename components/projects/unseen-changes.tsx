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
import { selectUnseen } from "@/store/projects.slice";
import { markChangesSeen } from "@/store/projects.thunks";

import { UpdateRows } from "./update-row";

/** A banner that reports changes to projects until the interviewer has looked at them. */
export function UnseenChanges({ hidden }: { readonly hidden: boolean }) {
  const dispatch = useAppDispatch();
  const { ink, fill } = useTheme().colors.info;
  const unsent = useAppSelector(selectUnsent);
  const changes = useAppSelector(selectUnseen).map((card) => rowOf(card, unsent));
  const [open, setOpen] = useState(false);
  // The sheet keeps its rows while it slides away.
  const [seen, setSeen] = useState<readonly ProjectUpdate[]>([]);

  function close() {
    setSeen(changes);
    setOpen(false);
    void dispatch(markChangesSeen());
  }

  return (
    <>
      {changes.length > 0 && !hidden && (
        <Touchable onPress={() => setOpen(true)} style={[styles.banner, { backgroundColor: fill }]}>
          <View style={styles.icon}>
            <Icon name="cloud-download-outline" color={ink} />
          </View>
          <View style={styles.words}>
            <Text variant="label" color={ink}>
              {updateWording.news({ changes: describeChanges(changes) })}
            </Text>
            <Text variant="caption" color={ink}>
              {wording.open}
            </Text>
          </View>
          <Icon name="chevron-forward" size={iconSize.small} color={ink} />
        </Touchable>
      )}
      <Sheet
        visible={open}
        title={wording.title}
        onClose={close}
        footer={<Button label={updateWording.done} onPress={close} />}
      >
        <UpdateRows projects={open ? changes : seen} />
      </Sheet>
    </>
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
