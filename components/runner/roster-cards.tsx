import { useEffect, useRef, useState } from "react";
import { StyleSheet, View } from "react-native";

import { Button, ConfirmDialog, Text } from "@/components/ui";
import { radius, space, stroke } from "@/constants/tokens";
import { usePageControls } from "@/contexts/page-controls-context";
import { usePhrases } from "@/contexts/survey-context";
import { useTheme } from "@/contexts/theme-context";
import type { RosterView } from "@/lib/engine";

import { RosterCard } from "./roster-card";
import type { LiveProps } from "./use-live";

/** A roster's page: a card for each round, to reopen or remove, and a button to add one. */
export function RosterCards({ live, roster }: LiveProps & { readonly roster: RosterView }) {
  const { cards, max, addLabel } = roster;
  const { colors } = useTheme();
  const phrases = usePhrases();
  const { reveal } = usePageControls();
  const end = useRef<View>(null);
  // The card is remembered after the dialog is dismissed, so that its title stays while it fades.
  const [removal, setRemoval] = useState({ code: "", name: "", asking: false });
  const dismiss = () => setRemoval({ ...removal, asking: false });

  // In a long list the next step is at the end, not at the top.
  const [startsWithCards] = useState(cards.length > 0);
  useEffect(() => {
    if (startsWithCards) reveal(end.current);
  }, [reveal, startsWithCards]);

  return (
    <View style={styles.list}>
      {cards.length === 0 ? (
        <View style={[styles.empty, { borderColor: colors.controlOutline }]}>
          <Text muted center>
            {phrases("rosterEmpty")}
          </Text>
        </View>
      ) : (
        <View role="list" style={styles.list}>
          {cards.map((card) => (
            <RosterCard
              key={card.code}
              card={card}
              onOpen={() => void live.openRound(card.code)}
              onRemove={() => setRemoval({ ...card, asking: true })}
            />
          ))}
        </View>
      )}
      <View ref={end} collapsable={false}>
        {cards.length < max ? (
          <Button variant="tonal" icon="add" label={addLabel} onPress={live.addRound} />
        ) : (
          <Text variant="support" muted center>
            {phrases("rosterFull", { count: max })}
          </Text>
        )}
      </View>
      <ConfirmDialog
        destructive
        visible={removal.asking}
        icon="trash-outline"
        title={phrases("rosterRemoveQuestion", { name: removal.name })}
        message={phrases("rosterRemoveWarning")}
        confirmLabel={phrases("rosterRemove")}
        cancelLabel={phrases("cancel")}
        onCancel={dismiss}
        onConfirm={() => {
          dismiss();
          void live.removeRound(removal.code);
        }}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: space.md },
  empty: {
    padding: space.xl,
    borderRadius: radius.card,
    borderWidth: stroke.card,
    borderStyle: "dashed",
  },
});
