import { prepareZXingModule } from "barcode-detector/ponyfill";
import { Asset } from "expo-asset";
import decoder from "zxing-wasm/reader/zxing_reader.wasm";

/** In a browser expo-camera would fetch its barcode decoder from a CDN. */
export function serveBarcodeDecoder(): void {
  prepareZXingModule({ overrides: { locateFile: () => Asset.fromModule(decoder).uri } });
}
