// Settings of this device rather than of an account. Reads are synchronous, for the first render.
import Storage from "expo-sqlite/kv-store";

export function readDeviceSetting(key: string): string | null {
  return Storage.getItemSync(key);
}

export function writeDeviceSetting(key: string, value: string): void {
  Storage.setItemSync(key, value);
}
