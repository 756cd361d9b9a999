import { useState, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { DragBoard } from "@/components/gestures/drag-board";
import { Draggable } from "@/components/gestures/draggable";
import { DropZone } from "@/components/gestures/drop-zone";
import { MIDDLE, shiftSpot, type Point, type Rect } from "@/components/gestures/geometry";
import { TouchSurface } from "@/components/gestures/touch-surface";
import { Button, Card, haptics, Text } from "@/components/ui";
import type { MarkColor } from "@/constants/mark-colors";
import { space } from "@/constants/tokens";
import { usePhrases } from "@/contexts/survey-context";
import { useAnnouncement } from "@/hooks/use-announcement";

import { SideAction } from "../../hint";
import { Badge } from "../parts/badge";
import { BoardLayout, type BoardRoom } from "../parts/board-layout";
import { boxStyle } from "../parts/box-style";
import { NUDGE, NudgeBar } from "../parts/nudge-bar";
import { MarkEntry, MarkList } from "./mark-list";
import { anchorOf, MarkSign, signBox, signText } from "./mark-sign";
import type { PictureMark } from "./mark.types";
import { MarkedPicture, useNamedMarks, type MarkedPictureProps } from "./marked-picture";
import { movedTo } from "./picture-marks";

/** Changes in a row with the same `run` are undone together. */
type Replace<Mark> = (mark: Mark, run?: string) => void;

interface MarkingBoardProps<Mark> extends MarkedPictureProps<Mark> {
  readonly room: BoardRoom;
  readonly most?: number;
  /** The pens, which stay in sight with the picture. */
  readonly supplies?: ReactNode;
  readonly onChange: (marks: Mark[], run?: string) => void;
  readonly markAt: (spot: Point) => Mark;
  /** Lets a finger draw areas. */
  readonly drawing?: { readonly pen: MarkColor; readonly markOver: (area: Rect) => Mark };
  /** For the chosen mark: a field above its arrows, and more buttons beside them. */
  readonly renderField?: (mark: Mark, number: number, replace: Replace<Mark>) => ReactNode;
  readonly renderTools?: (mark: Mark, name: string, replace: Replace<Mark>) => ReactNode;
}

/** A picture that takes marks: tap to add one, drag or nudge to move it, tap it to change it. */
export function MarkingBoard<Mark extends PictureMark>(props: MarkingBoardProps<Mark>) {
  const { room, canvas, marks, lookOf, most = Infinity, onChange, markAt, drawing } = props;
  const phrases = usePhrases();
  const named = useNamedMarks(marks, lookOf);
  const [chosenNumber, setChosenNumber] = useState<number | null>(null);
  const chosen = named.find(({ number }) => number === chosenNumber);
  const full = marks.length >= most;
  useAnnouncement(chosen?.place);

  const add = (mark: Mark, { choose }: { choose: boolean }) => {
    if (full) return haptics.warning();
    haptics.light();
    onChange([...marks, mark]);
    setChosenNumber(choose ? marks.length + 1 : null);
  };
  const replace = (number: number, next: Mark | null, run?: string) =>
    onChange(
      marks.flatMap((mark, index) => (index + 1 === number ? (next ?? []) : mark)),
      run,
    );
  const carried = (item: string) => named[Number(item) - 1];
  const needsMore = props.renderField !== undefined || props.renderTools !== undefined;

  const editor = chosen && (
    <Card key={chosen.number} style={styles.editor}>
      <View style={styles.title}>
        <Badge large text={signText(chosen.look, chosen.number)} color={chosen.look.color} />
        <Text variant="strong" style={styles.grow}>
          {props.renderField ? chosen.name : chosen.text}
        </Text>
        <Button
          compact
          variant="tonal"
          label={phrases("done")}
          onPress={() => setChosenNumber(null)}
        />
      </View>
      {props.renderField?.(chosen.mark, chosen.number, (mark, run) =>
        replace(chosen.number, mark, run),
      )}
      <NudgeBar
        label={chosen.name}
        onNudge={(way) =>
          replace(chosen.number, movedTo(chosen.mark, shiftSpot(chosen.mark, way, NUDGE)))
        }
        onRemove={() => {
          replace(chosen.number, null);
          setChosenNumber(null);
        }}
      >
        {props.renderTools?.(chosen.mark, chosen.name, (mark) => replace(chosen.number, mark))}
      </NudgeBar>
    </Card>
  );

  const adder = !full && (
    <Button
      compact
      variant="tonal"
      icon="add"
      label={phrases("addMark")}
      onPress={() => add(markAt(MIDDLE), { choose: true })}
    />
  );
  const beside = room.panelWidth !== null;
  const panel = (beside || marks.length > 0) && (
    <>
      {editor}
      <MarkList>
        {named
          .filter((entry) => entry !== chosen)
          .map(({ number, look, text, title }) => (
            <MarkEntry
              key={number}
              sign={signText(look, number)}
              color={look.color}
              text={text}
              action={{
                label: title,
                icon: "create-outline",
                onPress: () => setChosenNumber(number),
              }}
            />
          ))}
      </MarkList>
      {beside && adder}
    </>
  );

  return (
    <DragBoard
      onDrop={(item, { spot }) => {
        const entry = carried(item);
        if (entry) replace(entry.number, movedTo(entry.mark, spot));
      }}
      renderCarried={(item) => {
        const entry = carried(item);
        return entry && <MarkSign look={entry.look} number={entry.number} carried />;
      }}
    >
      <BoardLayout room={room} supplies={props.supplies} details={panel}>
        <MarkedPicture canvas={canvas} marks={marks} lookOf={lookOf}>
          <DropZone zone="picture" style={StyleSheet.absoluteFill}>
            <TouchSurface
              size={canvas.size}
              onTap={(spot) => add(markAt(spot), { choose: needsMore })}
              onDraw={drawing && ((area) => add(drawing.markOver(area), { choose: false }))}
              pen={drawing?.pen}
            />
            {named.map(({ mark, number, look, place }) => (
              <Draggable
                key={number}
                item={String(number)}
                label={place}
                anchor={anchorOf(look)}
                selected={number === chosenNumber}
                onPress={() => setChosenNumber(number)}
                style={[
                  boxStyle(signBox(mark, look, canvas.size)),
                  number === chosenNumber && styles.raised,
                ]}
              >
                <MarkSign look={look} number={number} chosen={number === chosenNumber} />
              </Draggable>
            ))}
          </DropZone>
        </MarkedPicture>
      </BoardLayout>
      {!beside && <SideAction>{adder}</SideAction>}
    </DragBoard>
  );
}

const styles = StyleSheet.create({
  editor: { gap: space.sm, padding: space.sm },
  title: { flexDirection: "row", alignItems: "center", gap: space.sm, paddingStart: space.xs },
  grow: { flex: 1 },
  raised: { zIndex: 1 },
});
