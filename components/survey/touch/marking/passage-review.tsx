import { Fragment } from "react";
import { StyleSheet, Text as Span } from "react-native";

import { Text } from "@/components/ui";
import { usePhrases } from "@/contexts/survey-context";

import { MarkEntry, MarkList } from "./mark-list";
import { liesIn, type PassageMark } from "./passage-marks";
import type { Pens } from "./pens";

interface PassageMarksProps {
  readonly marks: readonly PassageMark[];
  readonly pens: Pens;
}

export function PassageReview({ passage, marks, pens }: PassageMarksProps & { passage: string }) {
  const present = marks.filter((mark) => liesIn(passage, mark)).sort((a, b) => a.end - b.end);
  return (
    <Text style={styles.passage}>
      {present.map((mark, index) => {
        const reached = present[index - 1]?.end ?? 0;
        return (
          <Fragment key={index}>
            {passage.slice(reached, mark.start)}
            <Span style={{ backgroundColor: pens.of(mark).color.wash }}>
              {passage.slice(Math.max(reached, mark.start), mark.end)}
            </Span>
          </Fragment>
        );
      })}
      {passage.slice(present.at(-1)?.end ?? 0)}
    </Text>
  );
}

export function Quotes({
  marks,
  pens,
  onRemove,
}: PassageMarksProps & { onRemove?: (mark: PassageMark) => void }) {
  const phrases = usePhrases();
  if (marks.length === 0) return null;
  return (
    <MarkList>
      {marks.map((mark, index) => {
        const { label, color } = pens.of(mark);
        const removal = phrases("takeOff", { label: mark.text });
        return (
          <MarkEntry
            key={index}
            sign="Aa"
            color={color}
            text={label ? `${label}: ${mark.text}` : mark.text}
            action={onRemove && { label: removal, icon: "close", onPress: () => onRemove(mark) }}
          />
        );
      })}
    </MarkList>
  );
}

const styles = StyleSheet.create({ passage: { lineHeight: 28 } });
