import type { Client } from "@sheaf/client";
import { createRequiredContext } from "../../ui/required-context";

export const [ClientContext, useClient] = createRequiredContext<Client>("ClientContext");
