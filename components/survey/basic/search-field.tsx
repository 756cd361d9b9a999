import { useEffect, useState } from "react";
import { Keyboard, StyleSheet, View, type StyleProp, type ViewStyle } from "react-native";

import { IconButton, TextField } from "@/components/ui";
import { radius, space, target } from "@/constants/tokens";
import { usePhrases } from "@/contexts/survey-context";
import type { OptionView } from "@/lib/engine";
import { BARCODE_FORMATS } from "@/lib/engine/barcodes";
import { findByBarcode } from "@/lib/engine/lists/find-item";
import { cleanText } from "@/lib/engine/text/clean-text";

import { BarcodeScanner } from "../capture/barcode-scanner";
import { prepareSearch } from "./option-search";

interface SearchFieldProps {
  readonly options: readonly OptionView[];
  readonly typed: string;
  readonly onType: (text: string) => void;
  /** Without it there is no button for scanning. */
  readonly onScan: ((option: OptionView) => void) | undefined;
  readonly onScannerHidden?: () => void;
  readonly style?: StyleProp<ViewStyle>;
}

const LONGEST_QUOTED_BARCODE = 40;

export function SearchField({ options, typed, onType, onScan, ...props }: SearchFieldProps) {
  const phrases = usePhrases();
  const [isScanning, setScanning] = useState(false);
  useEffect(() => prepareSearch(options), [options]);

  function scan() {
    Keyboard.dismiss();
    setScanning(true);
  }

  function take(scanned: string) {
    const option = findByBarcode(options, scanned.trim());
    if (!option)
      return phrases("scanNotListed", { barcode: cleanText(scanned, LONGEST_QUOTED_BARCODE) });
    onScan?.(option);
    return undefined;
  }

  return (
    <View style={[styles.row, props.style]}>
      <TextField
        hideLabel
        role="searchbox"
        icon="search"
        label={phrases("searchOptions")}
        placeholder={phrases("searchOptions")}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        value={typed}
        onChangeText={onType}
        trailing={
          typed !== "" && (
            <IconButton icon="close" label={phrases("clearSearch")} onPress={() => onType("")} />
          )
        }
        style={styles.field}
      />
      {onScan && (
        <>
          <IconButton
            variant="filled"
            icon="barcode-outline"
            label={phrases("scanBarcode")}
            onPress={scan}
            style={styles.scan}
          />
          <BarcodeScanner
            visible={isScanning}
            formats={BARCODE_FORMATS}
            onScan={take}
            onClose={() => setScanning(false)}
            onHidden={props.onScannerHidden}
          />
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: space.sm },
  field: { flex: 1 },
  scan: { width: target.option, height: target.option, borderRadius: radius.field },
});
