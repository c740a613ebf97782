import * as Device from "expo-device";

/** A name for the list of signed-in devices, such as "Pixel 9". */
export function getDeviceName(): string {
  return Device.modelName ?? "Phone";
}
