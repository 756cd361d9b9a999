import { Fragment } from "react";
import { StyleSheet, View } from "react-native";

import { Icon, Text } from "@/components/ui";
import { iconSize, space } from "@/constants/tokens";
import { usePhrases } from "@/contexts/survey-context";
import { useTheme } from "@/contexts/theme-context";
import type { PageView } from "@/lib/engine";
import { ROUND_SEPARATOR } from "@/lib/engine/interview/page-view";

import { useLive, type LiveProps } from "./use-live";

/** A name of at most this many characters is never cut short for a longer one. */
const SHORT_NAME = 12;

/** A sign that stands alone has no direction, so without this mark it is not mirrored. */
const RIGHT_TO_LEFT_MARK = "\u200f";

/** A round that is named by its number, such as "2" or "Pack 2", does not repeat the number. */
function phraseFor({ code, label, number }: NonNullable<PageView["round"]>) {
  if (label === String(number)) return "roundNumbered";
  return code === String(number) && label.endsWith(` ${number}`) ? "roundNamed" : "roundOf";
}

/** Says which round of which loops the interview is in, such as "Maria › Trip 2". */
export function RoundLine({ live }: LiveProps) {
  const { colors, direction } = useTheme();
  const phrases = usePhrases();
  const round = useLive(live, ({ page }) => page.round);
  const outerRounds = useLive(live, ({ page }) => page.round && page.outerRounds);
  if (!round || !outerRounds) return null;

  const { label, number, count: total } = round;
  const phrase = phraseFor(round);
  const isCounted = total !== null && (total > 1 || phrase === "roundNumbered");
  const names = [...outerRounds, isCounted ? phrases(phrase, { label, number, total }) : label];
  return (
    <View testID="round-line" accessible style={styles.line}>
      <View style={styles.icon}>
        <Icon name="layers-outline" size={iconSize.pill} color={colors.link} />
      </View>
      {names.map((name, level) => (
        <Fragment key={level}>
          {level > 0 && (
            <Text variant="label" muted style={styles.short}>
              {direction === "rtl" ? RIGHT_TO_LEFT_MARK + ROUND_SEPARATOR : ROUND_SEPARATOR}
            </Text>
          )}
          <Text
            variant="label"
            color={colors.link}
            numberOfLines={1}
            style={name.length > SHORT_NAME ? styles.long : styles.short}
          >
            {name}
          </Text>
        </Fragment>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: "row", alignItems: "center", overflow: "hidden" },
  icon: { marginEnd: space.xs + space.xxs },
  short: { flexShrink: 0 },
  long: { flexShrink: 1 },
});
