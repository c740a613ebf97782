import { matchesShortcut, type KeyPress } from "@sheaf/core/shortcuts";
import { useCallback } from "react";
import { HAS_APPLE_KEYBOARD } from "../../platform/apple-keyboard";
import type { MenuItem } from "../../ui/menu";
import { createRequiredContext } from "../../ui/required-context";
import { useVisibleEffect } from "../../ui/screen-visibility";
import { useStableCallback } from "../../ui/use-stable-callback";

/** The actions of this group also make up the menu of the document on screen. */
export const DOCUMENT_GROUP = "Document";

/** One definition serves the command palette, menus, key bindings and the shortcut sheet. */
export interface Action extends MenuItem {
  id: string;
  /** Its heading in the shortcut sheet. */
  group: string;
  /** Other words, separated by spaces, that find it in the command palette. */
  keywords?: string;
  /** `shortcut` is shown but not bound, because it applies only where its feature has the focus. */
  handlesOwnShortcut?: boolean;
}

/** A key that its feature handles by itself, such as the editor's Mod+B. It is only listed. */
export type ListedShortcut = Pick<Action, "id" | "label" | "group"> & { shortcut: string };

/** Puts `candidates` in `group`. Write one that may not apply as `condition && { … }`. */
export function defineActions(
  group: string,
  candidates: (Omit<Action, "group"> | false)[],
): Action[] {
  return candidates.flatMap((candidate) => (candidate ? [{ ...candidate, group }] : []));
}

type EntrySource = () => (Action | ListedShortcut)[];

export class ActionRegistry {
  private readonly sources = new Set<EntrySource>();

  /** Returns a function that removes `source` again. */
  addSource(source: EntrySource): () => void {
    this.sources.add(source);
    return () => this.sources.delete(source);
  }

  listEntries(): (Action | ListedShortcut)[] {
    return [...this.sources].flatMap((getEntries) => getEntries());
  }

  listActions(): Action[] {
    return this.listEntries().filter((entry) => "run" in entry);
  }

  findBoundAction(press: KeyPress): Action | undefined {
    return this.listActions().find(
      ({ shortcut, handlesOwnShortcut }) =>
        shortcut && !handlesOwnShortcut && matchesShortcut(press, shortcut, HAS_APPLE_KEYBOARD),
    );
  }
}

export const [ActionRegistryContext, useActionRegistry] =
  createRequiredContext<ActionRegistry>("ActionRegistryContext");

/** Offers `entries` while the caller is mounted and its screen visible. They need no memoising. */
export function useRegisterActions(entries: (Action | ListedShortcut)[]): void {
  const registry = useActionRegistry();
  const getEntries = useStableCallback(() => entries);
  useVisibleEffect(useCallback(() => registry.addSource(getEntries), [registry, getEntries]));
}
