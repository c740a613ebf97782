import { join } from "node:path";
import { createParagraph } from "../support/pages";
import { createTask, TODAY } from "../support/tasks";
import { createBox, createWhiteboard } from "../support/whiteboards";

/** Holds a directory for each release whose formats differ from those before it. */
export const FIXTURES_DIRECTORY = join(import.meta.dirname, "fixtures");

export const PAGE_ID = "7d1e5a90-3c2b-4f68-9a14-6b8e0c5d2f37";
export const UNSENT_TEXT = " light";

/** Every fixture holds these, so they never change. */
export const BLOCKS = [
  createParagraph("Pack"),
  { type: "heading", props: { level: 2 }, runs: [{ insert: "Day", attributes: { bold: true } }] },
  createTask("Buy tickets", { dueDate: TODAY }),
  {
    type: "table",
    props: {},
    runs: null,
    table: { columns: [{}], rows: [{ cells: [[{ insert: "Tram 28" }]] }] },
  },
  createWhiteboard([createBox("note", 0, 0, { text: "Belém" })]),
];
