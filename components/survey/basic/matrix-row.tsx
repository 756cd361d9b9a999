import { memo } from "react";
import { StyleSheet, View } from "react-native";

import { Icon, Text } from "@/components/ui";
import { ScaleEnds } from "@/components/ui/scale-ends";
import { iconSize, radius, space, stroke } from "@/constants/tokens";
import { usePageControls } from "@/contexts/page-controls-context";
import { useTheme } from "@/contexts/theme-context";
import type { RowNotes } from "@/lib/engine";
import { hasTypedColumns } from "@/lib/engine/question-types/basic/matrix-cells";
import { columnName } from "@/lib/engine/text/answer-text";

import { Thumbnail } from "../thumbnail";
import { MatrixChoices } from "./matrix-choices";
import type { Matrix, RowProps } from "./matrix.types";
import { OtherField } from "./other-field";
import { RowNote } from "./row-note";
import { TypedCells } from "./typed-cells";

interface MatrixRowProps extends RowProps {
  readonly otherText: string | undefined;
  readonly note: RowNotes[string] | undefined;
  /** A refused Next scrolls here. */
  readonly firstFlagged: boolean;
}

const THUMBNAIL = 40;

/** A card on a phone, and a line of the grid on a tablet. */
export const MatrixRow = memo(function MatrixRow({
  otherText,
  note,
  firstFlagged,
  ...props
}: MatrixRowProps) {
  const { matrix, row, answer, flagged } = props;
  const { layout, opposites } = matrix;
  const { colors } = useTheme();
  const { problemRef } = usePageControls();

  const cells = hasTypedColumns(matrix.columns) ? (
    <TypedCells {...props} />
  ) : (
    <MatrixChoices {...props} />
  );
  const labelType = layout.grid ? "body" : "strong";
  const label = (
    <View style={[styles.label, layout.grid && [styles.share, opposites && styles.facing]]}>
      {row.imageRef !== undefined && <Thumbnail fileRef={row.imageRef} size={THUMBNAIL} />}
      <Text
        variant={labelType}
        color={flagged ? colors.danger.ink : undefined}
        style={styles.words}
      >
        {row.label}
      </Text>
      {flagged && <Icon name="alert-circle" size={iconSize.small} color={colors.danger.ink} />}
    </View>
  );
  const opposite = opposites && (
    <Text variant={labelType} style={layout.grid && [styles.share, styles.opposite]}>
      {row.oppositeLabel}
    </Text>
  );
  const hasEnds = opposites && !layout.grid && layout.perRow > 1;

  return (
    <View
      ref={firstFlagged ? problemRef(matrix.questionKey) : undefined}
      style={[
        layout.grid ? styles.line : styles.card,
        { backgroundColor: colors.card, borderColor: colors.outline },
        flagged && !layout.grid && { borderColor: colors.danger.ink },
      ]}
    >
      {hasEnds ? <ScaleEnds variant="strong" low={row.label} high={row.oppositeLabel} /> : label}
      {cells}
      {!hasEnds && opposite}
      <RowNote note={note} answer={answer} flagged={flagged} />
      {row.other && (
        <View style={styles.other}>
          <OtherField
            option={row}
            shown={answer !== undefined}
            text={otherText}
            invalid={flagged}
            onType={matrix.setOther}
          />
        </View>
      )}
    </View>
  );
});

interface MatrixHeadProps {
  readonly matrix: Matrix;
  /** Of the group of rows below. */
  readonly heading: string | undefined;
}

/** The names of a grid's columns. A screen reader skips them, since each cell says its own. */
export const MatrixHead = memo(function MatrixHead({ matrix, heading }: MatrixHeadProps) {
  const { columns, layout, opposites } = matrix;
  const { colors } = useTheme();
  return (
    <View style={[styles.line, styles.head, { backgroundColor: colors.cardTint }]}>
      <View style={[styles.share, opposites && styles.facing]}>
        {heading ? (
          <Text role="heading" variant="label" color={colors.onSelected}>
            {heading}
          </Text>
        ) : null}
      </View>
      <View aria-hidden style={[styles.names, hasTypedColumns(columns) && styles.fieldNames]}>
        {columns.map((column, index) => (
          <Text
            center
            key={column.code}
            variant={layout.roomy ? "label" : "pill"}
            style={{ width: layout.widths[index] }}
          >
            {columnName(column)}
          </Text>
        ))}
      </View>
      {opposites && <View style={[styles.share, styles.opposite]} />}
    </View>
  );
});

const styles = StyleSheet.create({
  card: { gap: space.sm, padding: space.md, borderRadius: radius.card, borderWidth: stroke.card },
  line: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    paddingHorizontal: space.lg,
    paddingVertical: space.xs,
    borderTopWidth: stroke.card,
  },
  head: { paddingVertical: space.md, borderTopWidth: 0 },
  names: { flexDirection: "row", alignItems: "center" },
  fieldNames: { gap: space.md },
  label: { flexDirection: "row", alignItems: "center", gap: space.sm },
  words: { flexShrink: 1, marginEnd: space.xs },
  share: { flex: 1 },
  facing: { justifyContent: "flex-end", marginEnd: space.lg },
  opposite: { marginStart: space.lg },
  other: { width: "100%", paddingVertical: space.xxs },
});
