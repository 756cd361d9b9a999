import { chromiumPath } from "@/dev/tools/prerequisites";

export const SMALL_PHONE = { width: 320, height: 640 };
export const PHONE = { width: 390, height: 844 };
export const TABLET = { width: 820, height: 1180 };
export const WIDE_TABLET = { width: 1366, height: 1024 };

export const TOUCH_DEVICE = { viewport: PHONE, hasTouch: true, locale: "en-GB" };

export function launchOptions(extraFlags: string[] = []) {
  return {
    executablePath: chromiumPath(),
    args: [
      "--disable-gpu",
      "--disable-quic",
      "--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE 127.0.0.1, EXCLUDE localhost",
      // A page that was relaunched offline counts as public, and could not reach the emulators.
      "--ip-address-space-overrides=127.0.0.0/8=public",
      "--use-fake-device-for-media-stream",
      // A phone plays a stimulus without waiting for a tap.
      "--autoplay-policy=no-user-gesture-required",
      ...extraFlags,
    ],
  };
}
