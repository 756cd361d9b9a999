import { useRef } from "react";
import { StyleSheet, View } from "react-native";

import { Button, Chip, IconButton, Notice, Text } from "@/components/ui";
import { space } from "@/constants/tokens";
import { usePageControls } from "@/contexts/page-controls-context";
import { usePhrases } from "@/contexts/survey-context";
import { useLayout } from "@/hooks/use-layout";
import type { OptionView, QuestionView } from "@/lib/engine";
import { rowProgress } from "@/lib/engine/question-types/basic/matrix-rows";

import { MatrixLines } from "./matrix-lines";
import type { Matrix } from "./matrix.types";
import { SearchField } from "./search-field";
import { ROWS_AT_ONCE, useShownRows, type RowFilter } from "./use-shown-rows";

interface SearchableMatrixProps {
  readonly question: QuestionView<"matrix">;
  readonly matrix: Matrix;
}

/** A grid over hundreds of rows, of which it draws a few at a time. */
export function SearchableMatrix({ question, matrix }: SearchableMatrixProps) {
  const phrases = usePhrases();
  const { reveal } = usePageControls();
  const { isTablet, hasLargeText } = useLayout();
  const grid = useRef<View>(null);
  const tools = useRef<View>(null);
  const { rows, typed, filter, scanned, skipped, hasMore, show, skip } = useShownRows(question);

  const showScanned = ({ code, label }: OptionView) => show({ typed: label, scanned: code });

  function enterScannedRow() {
    reveal(grid.current);
    // A modal that closes gives the focus back to its button first.
    setTimeout(() => matrix.fields.focusAfter({ row: 0, column: -1 }, 0));
  }

  function turn(direction: 1 | -1) {
    skip(direction * ROWS_AT_ONCE);
    reveal(tools.current);
  }

  const later = {
    variant: "tonal",
    label: phrases("laterRows"),
    disabled: !hasMore,
    onPress: () => turn(1),
  } as const;
  return (
    <View ref={grid} style={styles.grid}>
      <View ref={tools} style={styles.tools}>
        <SearchField
          options={question.options}
          typed={typed}
          onType={(text) => show({ typed: text })}
          onScan={question.params.scan ? showScanned : undefined}
          onScannerHidden={scanned === undefined ? undefined : enterScannedRow}
          style={styles.search}
        />
        <RowFilters
          question={question}
          filter={filter}
          onChoose={(chosen) => show({ filter: chosen, ...(scanned && { typed: "" }) })}
        />
      </View>
      {rows.length > 0 && <MatrixLines question={question} matrix={matrix} rows={rows} />}
      {rows.length === 0 && typed !== "" && (
        <Text role="status" muted>
          {phrases("nothingFound", { typed })}
        </Text>
      )}
      {rows.length === 0 && typed === "" && (
        <Notice tone="success" message={phrases("noOpenRows")} />
      )}
      {(skipped > 0 || hasMore) && (
        <View style={styles.pager}>
          <IconButton
            variant="tonal"
            icon="chevron-up"
            label={phrases("earlierRows")}
            disabled={skipped === 0}
            onPress={() => turn(-1)}
          />
          <Text variant="support" muted center style={styles.range}>
            {phrases("rowRange", { from: skipped + 1, to: skipped + rows.length })}
          </Text>
          {hasLargeText && !isTablet ? (
            <IconButton {...later} icon="chevron-down" />
          ) : (
            <Button {...later} compact trailingIcon="chevron-down" />
          )}
        </View>
      )}
    </View>
  );
}

interface RowFiltersProps {
  readonly question: QuestionView<"matrix">;
  readonly filter: RowFilter;
  readonly onChoose: (filter: RowFilter) => void;
}

function RowFilters({ question, filter, onChoose }: RowFiltersProps) {
  const phrases = usePhrases();
  const { done, total } = rowProgress(question.value ?? {}, question);
  const queried = Object.keys(question.rowNotes).length;
  const filters = [
    ["all", "allRows", total],
    ["open", "openRows", total - done],
    ["queried", "queriedRows", queried],
  ] as const;
  return (
    <View
      role="radiogroup"
      aria-label={phrases("rowsAnswered", { done, total })}
      style={styles.filters}
    >
      {filters.map(
        ([name, phrase, count]) =>
          (name !== "queried" || count > 0 || filter === name) && (
            <Chip
              key={name}
              role="radio"
              label={`${phrases(phrase)} ${count}`}
              selected={name === filter}
              onPress={() => onChoose(name)}
            />
          ),
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { gap: space.md },
  tools: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", gap: space.sm },
  search: { flexGrow: 1, flexShrink: 1, flexBasis: 300 },
  filters: { flexDirection: "row", flexWrap: "wrap", flexShrink: 1, gap: space.sm },
  pager: { flexDirection: "row", alignItems: "center", gap: space.sm },
  range: { flex: 1 },
});
