// Arranges notes as a tree of pages. A directory without a note of its name becomes an empty page.
import type { CalendarDate } from "@sheaf/core/dates";
import { deriveId } from "@sheaf/core/ids";
import { LIMITS } from "@sheaf/core/limits";
import { getBaseName, getDirectory, sortByName } from "../content/paths";
import { convertNameToTitle, parseDateName } from "./names";
import type { ImportSources } from "./read-sources";
import type { Note } from "./types";

/** Archives, and the directory that Notion wraps an export in, are no level of the tree. */
const WRAPPER_DIRECTORY = /\.(zip|textpack|bear2bk)$|(^|\/)Export-[\da-f-]{36}(-Part-\d+)?$/i;

export interface HierarchyOptions {
  /** Turns the notes that are named by a date into daily notes. */
  getDailyNoteId?: (date: CalendarDate) => string;
  /** Ids from a conversion without `getDailyNoteId`. An ancestor that is left out stays, empty. */
  selectedPageIds?: ReadonlySet<string>;
}

export interface PageNode {
  id: string;
  parentId: string | null;
  treePath: string;
  title: string;
  /** Null for a directory. */
  note: Note | null;
  /** The date that names the note. */
  date: CalendarDate | null;
  isDaily: boolean;
  /** Differs between the notes of one day, unlike `id`. */
  noteId: string;
}

/** Known before the note is read, so that an earlier note can link to the block. */
export function getBlockId({ noteId }: PageNode, blockIndex: number): string {
  return noteId.slice(-10) + blockIndex.toString(36);
}

function listNoteNodes(sources: ImportSources, options: HierarchyOptions): PageNode[] {
  return sources.notes.flatMap((note) => {
    if (options.selectedPageIds?.has(note.id) === false) return [];
    const { treePath, title } = note;
    const date = parseDateName(getBaseName(treePath)) ?? parseDateName(title);
    const dailyId = date && options.getDailyNoteId?.(date);
    const isDaily = Boolean(dailyId);
    const id = dailyId || note.id;
    return { id, noteId: note.id, parentId: null, treePath, title, note, date, isDaily };
  });
}

/** Deeper directories are flattened into the last level that pages allow. */
function getParentPath(treePath: string): string {
  let path = getDirectory(treePath)
    .split("/", LIMITS.pageDepth - 1)
    .join("/");
  while (WRAPPER_DIRECTORY.test(path)) path = getDirectory(path);
  return path;
}

function sortSiblings(nodes: PageNode[]): PageNode[] {
  return sortByName(nodes, ({ treePath }) => getBaseName(treePath)).sort(
    (left, right) => (left.note?.position ?? 0) - (right.note?.position ?? 0),
  );
}

/** Depth first, so each page comes after its parent. */
export function buildHierarchy(sources: ImportSources, options: HierarchyOptions): PageNode[] {
  const nodes = listNoteNodes(sources, options);
  const nodesByPath = new Map(nodes.map((node) => [node.treePath, node]));
  const childrenByParentId = new Map<string | null, PageNode[]>();

  function attachNode(node: PageNode): void {
    const path = node.isDaily ? "" : getParentPath(node.treePath);
    if (path) node.parentId = (nodesByPath.get(path) ?? addDirectory(path)).id;
    const siblings = childrenByParentId.get(node.parentId) ?? [];
    childrenByParentId.set(node.parentId, siblings);
    siblings.push(node);
  }

  function addDirectory(treePath: string): PageNode {
    const id = deriveId(sources.id, `directory/${treePath}`);
    const title = convertNameToTitle(getBaseName(treePath));
    const node = {
      id,
      noteId: id,
      parentId: null,
      treePath,
      title,
      note: null,
      date: null,
      isDaily: false,
    };
    nodesByPath.set(treePath, node);
    attachNode(node);
    return node;
  }

  function listSubtrees(parentId: string | null): PageNode[] {
    const children = childrenByParentId.get(parentId) ?? [];
    // Two notes of one day have the same id, and their sub-pages must be listed once.
    childrenByParentId.delete(parentId);
    return sortSiblings(children).flatMap((node) => [node, ...listSubtrees(node.id)]);
  }

  nodes.forEach(attachNode);
  return listSubtrees(null);
}
