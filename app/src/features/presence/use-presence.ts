import type { ColoredPresence } from "@sheaf/core/protocol";
import { replaceEqualDeep } from "@tanstack/react-query";
import { useEffect, useState } from "react";
import { runCommand } from "../../ui/toast";
import { useStableCallback } from "../../ui/use-stable-callback";
import { useClient } from "../session/client-context";

export interface PresentPerson extends Pick<
  ColoredPresence,
  "connectionId" | "userId" | "name" | "colorIndex"
> {
  hasCursor: boolean;
}

/** Calls `listener` with the others in an open document: now, and whenever one of them moves. */
export function usePresenceListener(
  documentId: string | null,
  listener: (people: ColoredPresence[]) => void,
): void {
  const client = useClient();
  const reportPeople = useStableCallback(listener);

  useEffect(() => {
    if (documentId === null) return;
    let isOutdated = false;
    const unsubscribe = client.subscribe((event) => {
      if (event.type !== "presence" || event.documentId !== documentId) return;
      isOutdated = true;
      reportPeople(event.people);
    });
    void runCommand(async () => {
      const people = await client.presence.list(documentId);
      if (!isOutdated) reportPeople(people);
    });
    return () => {
      isOutdated = true;
      unsubscribe();
    };
  }, [client, documentId, reportPeople]);
}

/** One entry for each person, on however many devices. A moving cursor causes no render. */
export function usePresentPeople(documentId: string): PresentPerson[] {
  const [people, setPeople] = useState<PresentPerson[]>([]);
  usePresenceListener(documentId, (presences) => {
    const peopleById = new Map<string, PresentPerson>();
    for (const { connectionId, userId, name, colorIndex, cursorBlockId } of presences) {
      if (peopleById.get(userId)?.hasCursor) continue;
      const hasCursor = cursorBlockId !== null;
      peopleById.set(userId, { connectionId, userId, name, colorIndex, hasCursor });
    }
    setPeople((previous) => replaceEqualDeep(previous, [...peopleById.values()]));
  });
  return people;
}
