import { createContext, use } from "react";

import type { Device } from "@/lib/device/device.types";

export const DeviceContext = createContext<Device | null>(null);

export function useDevice(): Device {
  const device = use(DeviceContext);
  if (!device) throw new Error("useDevice needs a DeviceContext above it");
  return device;
}
