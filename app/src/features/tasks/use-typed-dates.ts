import type * as TypedDates from "@sheaf/core/typed-dates";
import { useLazyModule } from "../../ui/use-lazy-module";

export function importTypedDates(): Promise<typeof TypedDates> {
  return import("@sheaf/core/typed-dates");
}

/** Undefined until the date parser has loaded. */
export function useTypedDates(): typeof TypedDates | undefined {
  return useLazyModule(importTypedDates).module;
}
