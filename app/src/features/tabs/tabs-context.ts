import { createRequiredContext } from "../../ui/required-context";
import type { TabStore } from "./tab-store";

export const [TabsContext, useTabs] = createRequiredContext<TabStore>("TabsContext");
