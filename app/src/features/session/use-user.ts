import type { User } from "@sheaf/core/records";
import { useSession } from "./session-context";
import { useLiveQuery } from "./use-live-query";

export function useUser(): User {
  const { session } = useSession();
  const { data } = useLiveQuery(["user"], ({ account }) => account.getUser(), [], {
    sharedName: "user",
  });
  return data ?? session.user;
}

/** Empty until the user has given a name. */
export function getFirstName({ displayName }: User): string {
  return displayName.replace(/\s.*/, "");
}
