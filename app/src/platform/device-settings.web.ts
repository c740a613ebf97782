// Settings of this device rather than of an account. Reads are synchronous, for the first render.
import { findLocalStorage } from "./browser/storage-support";

export function readDeviceSetting(key: string): string | null {
  return findLocalStorage()?.getItem(`sheaf.setting.${key}`) ?? null;
}

export function writeDeviceSetting(key: string, value: string): void {
  findLocalStorage()?.setItem(`sheaf.setting.${key}`, value);
}
