import { useState } from "react";
import { StyleSheet, View } from "react-native";

import { Button, Card, haptics, IconBadge, Pill, Text } from "@/components/ui";
import { space } from "@/constants/tokens";
import { useDevice } from "@/contexts/device-context";
import { useLanguageCode, usePhrases } from "@/contexts/survey-context";
import type { Fix } from "@/lib/device/locator.types";
import { formatNumber } from "@/lib/engine/text/formats";

import type { InputProps, ReviewProps } from "../question.types";
import { CaptureButton } from "./capture-button";
import { LocationSearch } from "./location-search";
import { PermissionNotice } from "./permission-notice";
import { usePermission } from "./use-permission";

export function LocationInput({ question, actions }: InputProps<"location">) {
  const phrases = usePhrases();
  const { denied } = usePermission(useDevice().locator.permission);
  const [searching, setSearching] = useState(false);
  const value = question.missing ? null : question.value;
  if (searching && (denied || question.missing)) setSearching(false);

  function search() {
    actions.setMissing(null);
    setSearching(true);
  }

  function accept({ latitude, longitude, accuracyM, mocked }: Fix) {
    actions.answer({ latitude, longitude, accuracyM, mocked });
    haptics.success();
    setSearching(false);
  }

  if (searching) {
    return (
      <LocationSearch
        wantedM={question.params.accuracyM}
        onAccept={accept}
        onCancel={() => setSearching(false)}
      />
    );
  }
  return (
    <View style={styles.stack}>
      {denied && <PermissionNotice to="location" />}
      {value && (
        <Card>
          <LocationReview question={question} value={value} />
        </Card>
      )}
      {!denied && value && (
        <Button
          compact
          variant="tonal"
          icon="refresh"
          label={phrases("locationAgain")}
          onPress={search}
        />
      )}
      {!denied && !value && (
        <CaptureButton
          solid
          icon="location"
          label={phrases("locationFind")}
          hint={phrases("locationFindHint")}
          onPress={search}
        />
      )}
    </View>
  );
}

/** Whether a position was mocked is for the host, and is not shown. */
export function LocationReview({ question, value }: ReviewProps<"location">) {
  const phrases = usePhrases();
  const language = useLanguageCode();
  const tone = value.accuracyM <= question.params.accuracyM ? "success" : "warning";
  return (
    <View style={styles.stack}>
      <View style={styles.row}>
        <IconBadge icon="location" />
        <Text variant="strong" style={styles.share}>
          {phrases("locationStored")}
        </Text>
        <Pill
          tone={tone}
          icon="locate"
          label={phrases("locationMargin", { metres: value.accuracyM })}
          style={styles.pill}
        />
      </View>
      <View style={styles.row}>
        {(["latitude", "longitude"] as const).map((axis) => (
          <View key={axis} accessible style={styles.share}>
            <Text variant="caption" muted>
              {phrases(axis)}
            </Text>
            <Text variant="strong" tabular>{`${formatNumber(value[axis], language)}°`}</Text>
          </View>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  stack: { gap: space.md },
  row: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", gap: space.md },
  share: { flexGrow: 1, flexBasis: 110 },
  pill: { alignSelf: "center" },
});
