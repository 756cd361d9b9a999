import { StyleSheet, View } from "react-native";

import { Button, haptics, IconButton } from "@/components/ui";
import { space } from "@/constants/tokens";
import { usePhrases } from "@/contexts/survey-context";
import { useLayout } from "@/hooks/use-layout";

import { mayGoBack, mayGoOn } from "./page-state";
import { useLive, type LiveProps } from "./use-live";
import { useSecondsLeft } from "./use-page-clock";

/** Back and Next. On a phone on its side they stand in the header, which leaves the page its height. */
export function PageButtons({ live, inHeader }: LiveProps & { readonly inHeader?: boolean }) {
  const phrases = usePhrases();
  const { isNarrow, hasLargeText } = useLayout();
  // Large text on a phone leaves room for one word only.
  const cramped = (isNarrow || inHeader) && hasLargeText;
  const isLast = useLive(live, ({ page }) => page.isLast);
  const canGoBack = useLive(live, mayGoBack);
  const canGoOn = useLive(live, mayGoOn);
  const mustWait = Boolean(useSecondsLeft(live, "untilNext"));

  function next() {
    haptics.light();
    void live.next();
  }

  const back = { label: phrases("back"), disabled: !canGoBack, onPress: live.back };
  return (
    <View style={styles.buttons}>
      {cramped || inHeader ? (
        <IconButton {...back} variant="tonal" icon="arrow-back" style={styles.arrow} />
      ) : (
        <Button
          {...back}
          variant="outlined"
          icon={isNarrow ? undefined : "arrow-back"}
          style={styles.back}
        />
      )}
      <Button
        compact={inHeader}
        trailingIcon={cramped ? undefined : isLast ? "checkmark" : "arrow-forward"}
        label={phrases(isLast ? "finish" : "next")}
        disabled={!canGoOn || mustWait}
        onPress={next}
        style={inHeader ? styles.nextInHeader : styles.next}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: "row", gap: space.md },
  back: { minWidth: "32%", maxWidth: "50%" },
  arrow: { alignSelf: "center" },
  next: { flex: 1 },
  nextInHeader: { minWidth: 128 },
});
