import type { SpaceItem } from "@sheaf/client";
import { getPersonalSpaceId } from "@sheaf/core/ids";
import { useSnapshot } from "valtio";
import { useLiveQuery } from "../session/use-live-query";
import { getFirstName, useUser } from "../session/use-user";
import { useWorkspace } from "../workspace/workspace-store";

const INITIAL_PERSONAL_NAME = "Personal";

interface Space extends SpaceItem {
  /** Its name, or "Maya’s space" for a personal space that has not been renamed. */
  label: string;
}

export function useSpaces(): { spaces: Space[]; currentSpace: Space } {
  const user = useUser();
  const { spaceId } = useSnapshot(useWorkspace().state);
  const { data = [] } = useLiveQuery(["spaces"], (client) => client.spaces.list(), [], {
    sharedName: "spaces",
  });
  const personalLabel = user.displayName ? `${getFirstName(user)}’s space` : "My space";
  const spaces = data.map((space) => ({
    ...space,
    label: space.isPersonal && space.name === INITIAL_PERSONAL_NAME ? personalLabel : space.name,
  }));
  // While the list loads, the id is enough for the tree to start loading too.
  const currentSpace = spaces.find(({ id }) => id === spaceId) ??
    spaces[0] ?? {
      id: spaceId ?? getPersonalSpaceId(user.id),
      name: "",
      label: "",
      isPersonal: true,
    };
  return { spaces, currentSpace };
}
