import { useState } from "react";
import { StyleSheet, View } from "react-native";

import { DragBoard } from "@/components/gestures/drag-board";
import { Draggable } from "@/components/gestures/draggable";
import type { DropTarget } from "@/components/gestures/drop-target";
import { DropZone } from "@/components/gestures/drop-zone";
import { MIDDLE, type Point } from "@/components/gestures/geometry";
import { TouchSurface } from "@/components/gestures/touch-surface";
import { haptics, IconButton } from "@/components/ui";
import { usePhrases } from "@/contexts/survey-context";
import { useAnnouncement } from "@/hooks/use-announcement";
import { own, type QuestionView } from "@/lib/engine";
import { withEntry } from "@/utils/with-entry";

import { StatusPill } from "../../status-pill";
import { BoardLayout } from "../parts/board-layout";
import { boxStyle } from "../parts/box-style";
import { ItemToken } from "../parts/item-token";
import { NudgeBar } from "../parts/nudge-bar";
import { TouchFrame } from "../parts/touch-frame";
import { useUndo } from "../parts/use-undo";
import { AimLines, BOARD } from "./aim-lines";
import { BoardLegend, BoardSurface } from "./board-surface";
import type { Board } from "./board.types";
import { StandFace } from "./stand-face";
import { Tray } from "./tray";
import type { TrayAndBoard } from "./use-tray-room";

const PROMPT_WITH_ARROWS_FROM = 560;

interface BoardInputProps<Place> {
  readonly board: Board<Place>;
  readonly room: TrayAndBoard;
  readonly hint: string;
  readonly question: Pick<QuestionView, "options" | "errorCodes"> & {
    readonly value: Record<string, Place> | null;
  };
  readonly onChange: (value: Record<string, Place> | null) => void;
}

/** Items go from a tray onto a board: dragged, or tapped and then their place tapped. */
export function BoardInput<Place>({
  board,
  room,
  hint,
  question,
  onChange,
}: BoardInputProps<Place>) {
  const { options, value, errorCodes } = question;
  const phrases = usePhrases();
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
      layout={room.tray}
      chosen={chosen}
      onChoose={choose}
      placed={board.stands}
      flagged={errorCodes}
    />
  );
  const prompt = <StatusPill status={phrases("tapPlaceHint")} done={false} />;
  const tools = chosenStand ? (
    <>
      {room.width >= PROMPT_WITH_ARROWS_FROM && prompt}
      <NudgeBar
        label={chosenStand.item.label}
        axis={board.axis}
        onNudge={(direction) => nudge(chosenStand.item.code, direction)}
        onRemove={() => remove(chosenStand.item.code)}
      />
    </>
  ) : (
    chosen !== null && (
      <View style={styles.prompt}>
        {prompt}
        <IconButton
          icon="locate-outline"
          label={phrases("placeInMiddle")}
          onPress={() => set(chosen, board.placeAt(chosen, MIDDLE))}
        />
      </View>
    )
  );
  // A tray that shows all its tiles explains the marks by itself.
  const marks = board.stands.filter(({ letter }) => letter);
  const legend = marks.length > 0 && room.tray.perPage < options.length && (
    <BoardLegend stands={marks} />
  );

  const left = phrases(waiting.length > 0 ? "leftToPlace" : "allPlaced", { count: waiting.length });
  const idle = emptyHanded && waiting.length > 0 ? phrases("tapItemHint") : left;
  // The respondent may want to put an item from the tray exactly where another one lies.
  const tapsReachBoard = chosen !== null && !chosenStand;
  return (
    <TouchFrame
      hint={hint}
      status={chosen === null ? idle : phrases("tapPlaceHint")}
      done={chosen === null && waiting.length === 0}
      undo={undo}
      tools={tools}
    >
      <DragBoard onDrop={drop} renderCarried={renderCarried}>
        <BoardLayout room={room} supplies={tray} details={legend}>
          <BoardSurface board={board}>
            <DropZone zone={BOARD} style={StyleSheet.absoluteFill}>
              {board.ready && (
                <TouchSurface
                  size={board.size}
                  onTap={(spot) => (chosen === null ? setEmptyHanded(true) : put(chosen, spot))}
                />
              )}
              {board.stands.map((stand) => {
                const { item, box, point, description } = stand;
                return (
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
                    <StandFace stand={stand} chosen={item.code === chosen} />
                  </Draggable>
                );
              })}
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
  prompt: {
    flexGrow: 1,
    flexShrink: 1,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "space-between",
  },
  raised: { zIndex: 1 },
  inert: { pointerEvents: "none" },
});
