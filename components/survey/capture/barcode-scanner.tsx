import { CameraView, type BarcodeScanningResult } from "expo-camera";
import { useState } from "react";
import { StyleSheet, View } from "react-native";
import useLatestCallback from "use-latest-callback";

import { haptics, IconButton, Notice, Sheet } from "@/components/ui";
import { fixedColors } from "@/constants/palettes";
import { radius, space } from "@/constants/tokens";
import { useDevice } from "@/contexts/device-context";
import { usePhrases } from "@/contexts/survey-context";
import { useAnnouncement } from "@/hooks/use-announcement";
import { useLayout } from "@/hooks/use-layout";
import type { BarcodeFormat } from "@/lib/engine/barcodes";

import { PermissionNotice } from "./permission-notice";
import { usePermission } from "./use-permission";

interface ScannerProps {
  readonly visible: boolean;
  readonly formats: readonly BarcodeFormat[];
  /** Returns why the barcode is not taken. The scanner then shows that, and goes on looking. */
  readonly onScan: (barcode: string) => string | undefined;
  readonly onClose: () => void;
  readonly onHidden?: () => void;
}

const TALLEST_VIEW = 320;
/** The height of the sheet's margins, and of one line each of its title and its message. */
const AROUND_VIEW = { margins: 130, text: 44 };

/** Platforms disagree on whether a 13-digit code that begins with 0 is an EAN or a UPC. */
const lookedFor = (formats: readonly BarcodeFormat[]) => [
  ...new Set(
    formats.flatMap((format): BarcodeFormat[] =>
      format === "ean13" || format === "upc_a" ? ["ean13", "upc_a"] : [format],
    ),
  ),
];

/** The camera runs only while the sheet is on the screen. */
export function BarcodeScanner(props: ScannerProps) {
  const phrases = usePhrases();
  return (
    <Sheet
      visible={props.visible}
      title={phrases("scanBarcode")}
      closeLabel={phrases("close")}
      onClose={props.onClose}
      onHidden={props.onHidden}
    >
      <Viewfinder {...props} />
    </Sheet>
  );
}

function Viewfinder({ visible, formats, onScan, onClose }: ScannerProps) {
  const phrases = usePhrases();
  const { height, fontScale } = useLayout();
  const free = height - AROUND_VIEW.margins - AROUND_VIEW.text * fontScale;
  const { granted, denied } = usePermission(useDevice().camera.permission);
  const [isTorchOn, setTorchOn] = useState(false);
  const [hasFailed, setFailed] = useState(false);
  const [refusal, setRefusal] = useState<string>();
  useAnnouncement(refusal ?? null);

  const take = useLatestCallback(({ raw, data }: BarcodeScanningResult) => {
    // The camera goes on reporting while the sheet slides away.
    if (!visible) return;
    // On Android `data` is a text for display, which may leave parts out.
    const refused = onScan(raw || data);
    if (refused === undefined) {
      haptics.success();
      onClose();
    } else if (refused !== refusal) haptics.warning();
    setRefusal(refused);
  });

  if (denied) return <PermissionNotice to="camera" />;
  if (hasFailed) return <Notice tone="danger" message={phrases("scanFailed")} />;
  return (
    <>
      <View style={[styles.view, { height: Math.min(TALLEST_VIEW, free) }]}>
        {granted && (
          <CameraView
            facing="back"
            enableTorch={isTorchOn}
            barcodeScannerSettings={{ barcodeTypes: lookedFor(formats) }}
            onBarcodeScanned={take}
            onMountError={() => setFailed(true)}
            style={StyleSheet.absoluteFill}
          />
        )}
        <View style={styles.frame} />
        <IconButton
          variant={isTorchOn ? "filled" : "tonal"}
          icon={isTorchOn ? "flashlight" : "flashlight-outline"}
          label={phrases(isTorchOn ? "scanLightOff" : "scanLightOn")}
          onPress={() => setTorchOn(!isTorchOn)}
          style={styles.light}
        />
      </View>
      <Notice
        tone={refusal ? "warning" : "neutral"}
        icon={refusal ? undefined : "barcode-outline"}
        message={refusal ?? phrases("scanAim")}
      />
    </>
  );
}

const styles = StyleSheet.create({
  view: {
    alignItems: "center",
    justifyContent: "center",
    overflow: "hidden",
    borderRadius: radius.card,
    backgroundColor: fixedColors.black,
  },
  frame: {
    width: "86%",
    maxWidth: 340,
    height: "60%",
    borderRadius: radius.field,
    borderWidth: 3,
    borderColor: fixedColors.white,
    boxShadow: "0 0 0 400px rgba(0, 0, 0, 0.4)",
  },
  light: { position: "absolute", bottom: space.sm, end: space.sm },
});
