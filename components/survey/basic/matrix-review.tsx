import { use, useState } from "react";
import { StyleSheet, View } from "react-native";

import { Button, Text } from "@/components/ui";
import { space, stroke } from "@/constants/tokens";
import { LanguageContext } from "@/contexts/survey-context";
import { useTheme } from "@/contexts/theme-context";
import { own, type ColumnView, type LanguageView } from "@/lib/engine";
import { cellApplies } from "@/lib/engine/question-types/basic/matrix-cells";
import {
  chosenColumns,
  typedRowOf,
  type MatrixRow,
} from "@/lib/engine/question-types/basic/matrix-rows";
import { cellText, labelOf, labelWithOther, rowName } from "@/lib/engine/text/answer-text";

import type { ReviewProps } from "../question.types";
import { hasSearch } from "./option-search";

const ROWS_AT_ONCE = 60;

function rowText(
  answer: MatrixRow | undefined,
  columns: readonly ColumnView[],
  language: LanguageView,
) {
  const cells = typedRowOf(answer);
  if (!cells) {
    return chosenColumns(answer)
      .map((code) => labelOf(code, columns))
      .join(language.phrases("listComma"));
  }
  return columns
    .flatMap((column) => {
      const cell = own(cells, column.code);
      return cell !== undefined && cellApplies(column, cells)
        ? `${column.label}: ${cellText(cell, column, language)}`
        : [];
    })
    .join(" · ");
}

export function MatrixReview({ question, value }: ReviewProps<"matrix">) {
  const { colors } = useTheme();
  const language = use(LanguageContext);
  const [limit, setLimit] = useState(ROWS_AT_ONCE);
  const { options } = question;
  const rows = hasSearch(question) ? options.filter(({ code }) => own(value, code)) : options;
  return (
    <View>
      {rows.slice(0, limit).map((row) => (
        <View key={row.code} style={[styles.row, { borderColor: colors.outline }]}>
          <Text variant="support" style={styles.text}>
            {labelWithOther({ code: row.code, label: rowName(row) }, question.other)}
          </Text>
          <Text variant="label" style={styles.text}>
            {rowText(own(value, row.code), question.columns, language) || "–"}
          </Text>
        </View>
      ))}
      {rows.length > limit && (
        <Button
          compact
          variant="plain"
          icon="chevron-down"
          label={language.phrases("showMoreOptions", { count: rows.length - limit })}
          onPress={() => setLimit(2 * limit)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    flexWrap: "wrap",
    justifyContent: "space-between",
    columnGap: space.lg,
    paddingVertical: space.sm,
    borderTopWidth: stroke.card,
  },
  text: { flexShrink: 1 },
});
