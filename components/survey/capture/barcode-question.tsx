import { useState } from "react";
import { Keyboard, StyleSheet, View } from "react-native";

import { Button, Icon, TextField } from "@/components/ui";
import { maxWidth, space } from "@/constants/tokens";
import { usePhrases } from "@/contexts/survey-context";
import { useTheme } from "@/contexts/theme-context";
import { useLayout } from "@/hooks/use-layout";
import { isProductFormat, productNumber, typedDigits } from "@/lib/engine/barcodes";
import { readBarcode } from "@/lib/engine/question-types/capture/barcode";

import { GivenAnswer } from "../basic/given-answer";
import type { InputProps, ReviewProps } from "../question.types";
import { BarcodeScanner } from "./barcode-scanner";

export function BarcodeInput({ question, actions }: InputProps<"barcode">) {
  const phrases = usePhrases();
  const { colors } = useTheme();
  const { hasLargeText } = useLayout();
  const [isScanning, setScanning] = useState(false);
  const { formats } = question.params;
  const text = question.value ?? "";
  const digits = typedDigits(text);
  const isVerified = digits !== null && productNumber(digits, formats) !== null;

  function scan() {
    Keyboard.dismiss();
    setScanning(true);
  }

  function take(scanned: string) {
    const barcode = readBarcode(scanned, formats);
    if (typeof barcode !== "string") return phrases("scanOtherKind");
    actions.answer(barcode);
    return undefined;
  }

  return (
    <View style={styles.form}>
      <Button
        variant={text ? "outlined" : "tonal"}
        icon="barcode-outline"
        label={phrases(text ? "scanAgain" : "scanBarcode")}
        onPress={scan}
      />
      <TextField
        label={phrases("typeBarcode")}
        inputMode={formats.every(isProductFormat) ? "numeric" : "text"}
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        enterKeyHint="done"
        hint={isVerified ? phrases("barcodeValid") : undefined}
        trailing={
          // Thirteen large digits need the whole field, and the hint says the same.
          isVerified &&
          !hasLargeText && (
            <View style={styles.mark}>
              <Icon name="checkmark-circle" color={colors.success.ink} />
            </View>
          )
        }
        invalid={question.error !== null}
        value={text}
        onChangeText={(typed) => actions.answer(typed)}
      />
      <BarcodeScanner
        visible={isScanning}
        formats={formats}
        onScan={take}
        onClose={() => setScanning(false)}
      />
    </View>
  );
}

export function BarcodeReview({ value }: ReviewProps<"barcode">) {
  return <GivenAnswer text={value} />;
}

const styles = StyleSheet.create({
  form: { gap: space.lg, maxWidth: maxWidth.form },
  mark: { paddingHorizontal: space.md },
});
