import { useState } from "react";
import { StyleSheet } from "react-native";

import { DragBoard } from "@/components/gestures/drag-board";
import { Draggable } from "@/components/gestures/draggable";
import type { DropTarget } from "@/components/gestures/drop-target";
import { DropZone } from "@/components/gestures/drop-zone";
import { MIDDLE, type Point } from "@/components/gestures/geometry";
import { TouchSurface } from "@/components/gestures/touch-surface";
import { Button, Card, haptics, Text } from "@/components/ui";
import { space } from "@/constants/tokens";
import { usePhrases } from "@/contexts/survey-context";
import { useAnnouncement } from "@/hooks/use-announcement";
import { own, type QuestionView } from "@/lib/engine";
import { withEntry } from "@/utils/with-entry";

import { BoardLayout, usePanel } from "../parts/board-layout";
import { boxStyle } from "../parts/box-style";
import { ItemToken } from "../parts/item-token";
import { NudgeBar } from "../parts/nudge-bar";
import { TouchFrame } from "../parts/touch-frame";
import { useUndo } from "../parts/use-undo";
import { AimLines, BOARD } from "./aim-lines";
import { BoardSurface } from "./board-surface";
import type { Board } from "./board.types";
import { Tray } from "./tray";

interface BoardInputProps<Place> {
  readonly board: Board<Place>;
  readonly hint: string;
  readonly question: Pick<QuestionView, "options" | "errorCodes"> & {
    readonly value: Record<string, Place> | null;
  };
  readonly onChange: (value: Record<string, Place> | null) => void;
}

/** Items go from a tray onto a board: dragged, or tapped and then their place tapped. */
export function BoardInput<Place>({ board, hint, question, onChange }: BoardInputProps<Place>) {
  const { options, value, errorCodes } = question;
  const phrases = usePhrases();
  const trayRoom = usePanel(board.outerSize);
  const { change, undo } = useUndo(value, onChange);
  const [chosen, setChosen] = useState<string | null>(null);
  const [emptyHanded, setEmptyHanded] = useState(false);

  const placed = board.stands.map(({ item }) => item.code);
  const waiting = options.filter(({ code }) => !placed.includes(code));
  const chosenStand = board.stands.find(({ item }) => item.code === chosen);
  useAnnouncement(chosenStand?.description);

  const hold = (code: string | null) => {
    setChosen(code);
    setEmptyHanded(false);
  };
  const choose = (code: string) => hold(chosen === code ? null : code);
  const set = (code: string, place: Place | undefined) => {
    if (place === undefined || !board.ready) return;
    haptics.light();
    change({ ...value, [code]: place });
  };
  const put = (code: string, spot: Point) => {
    set(code, board.placeAt(code, spot));
    hold(null);
  };
  const remove = (code: string) => {
    change(withEntry(value, code, null));
    hold(null);
  };
  const nudge = (code: string, direction: Point) => {
    const place = own(value, code);
    if (place !== undefined) set(code, board.nudged(code, place, direction));
  };
  const drop = (code: string, { zone, spot }: DropTarget, from?: string) => {
    if (zone === BOARD) put(code, spot);
    else if (from === BOARD) remove(code);
  };
  const renderCarried = (code: string) => {
    const item = options.find((option) => option.code === code);
    return item && <ItemToken item={item} size={board.tokenOf(item)} chosen />;
  };

  const tray = (
    <Tray
      items={options}
      room={trayRoom}
      chosen={chosen}
      onChoose={choose}
      placed={placed}
      flagged={errorCodes}
    />
  );
  const tools = chosenStand ? (
    <Card style={styles.chosen}>
      <Text variant="label" style={styles.chosenName}>
        {chosenStand.item.label}
      </Text>
      <NudgeBar
        label={chosenStand.item.label}
        axis={board.axis}
        onNudge={(direction) => nudge(chosenStand.item.code, direction)}
        onRemove={() => remove(chosenStand.item.code)}
      />
    </Card>
  ) : (
    chosen !== null && (
      <Button
        compact
        variant="tonal"
        icon="locate-outline"
        label={phrases("placeInMiddle")}
        onPress={() => set(chosen, board.placeAt(chosen, MIDDLE))}
      />
    )
  );

  const left = phrases(waiting.length > 0 ? "leftToPlace" : "allPlaced", { count: waiting.length });
  const idle = emptyHanded && waiting.length > 0 ? phrases("tapItemHint") : left;
  // An item from the tray may belong just where another one lies.
  const tapsReachBoard = chosen !== null && !chosenStand;
  return (
    <TouchFrame
      hint={hint}
      status={chosen === null ? idle : phrases("tapPlaceHint")}
      done={chosen === null && waiting.length === 0}
      undo={undo}
    >
      <DragBoard onDrop={drop} renderCarried={renderCarried}>
        <BoardLayout board={board.outerSize} supplies={tray} details={tools}>
          <BoardSurface board={board}>
            <DropZone zone={BOARD} style={StyleSheet.absoluteFill}>
              {board.ready && (
                <TouchSurface
                  size={board.size}
                  onTap={(spot) => (chosen === null ? setEmptyHanded(true) : put(chosen, spot))}
                />
              )}
              {board.stands.map(({ item, box, point, badge, description }) => (
                <Draggable
                  key={item.code}
                  item={item.code}
                  label={description}
                  anchor={{ x: point.x - box.x, y: point.y - box.y }}
                  selected={item.code === chosen}
                  onPress={() => choose(item.code)}
                  style={[
                    boxStyle(box),
                    item.code === chosen && styles.raised,
                    tapsReachBoard && styles.inert,
                  ]}
                >
                  <ItemToken item={item} size={box} badge={badge} chosen={item.code === chosen} />
                </Draggable>
              ))}
              <AimLines size={board.size} axis={board.axis}>
                {board.guide}
              </AimLines>
            </DropZone>
          </BoardSurface>
        </BoardLayout>
      </DragBoard>
    </TouchFrame>
  );
}

const styles = StyleSheet.create({
  chosen: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", gap: 0, padding: 0 },
  chosenName: { flexShrink: 1, paddingHorizontal: space.md, paddingVertical: space.sm },
  raised: { zIndex: 1 },
  inert: { pointerEvents: "none" },
});
