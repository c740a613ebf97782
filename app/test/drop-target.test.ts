import { findDropTarget } from "../src/features/tree/drop-target";

const ROWS = [
  { id: "trips", parentId: null, isExpanded: true },
  { id: "lisbon", parentId: "trips", isExpanded: false },
  { id: "recipes", parentId: null, isExpanded: false },
  { id: "reading", parentId: null, isExpanded: false },
];

test.each([
  ["the top of a row goes before it", "reading", 0.1, { parentId: null, beforeId: "trips" }],
  ["the middle of a row goes inside it", "reading", 1.5, { parentId: "lisbon" }],
  ["the bottom of a row goes after it", "lisbon", 2.9, { parentId: null, beforeId: "reading" }],
  [
    "the bottom of an expanded row goes first in it",
    "reading",
    0.9,
    { parentId: "trips", beforeId: "lisbon" },
  ],
  [
    "the bottom of a last child stays in its parent",
    "reading",
    1.9,
    { parentId: "trips", beforeId: null },
  ],
  ["the space below the list goes last", "lisbon", 9, { parentId: null, beforeId: null }],
])("a drop on %s", (_, draggedId, position, expected) => {
  expect(findDropTarget(ROWS, draggedId, position).destination).toEqual(expected);
});

test.each([
  ["the dragged row", "trips", 0.9],
  ["the gap above the dragged row", "reading", 2.9],
  ["the header", "reading", -3],
])("a drop on %s moves nothing", (_, draggedId, position) => {
  expect(findDropTarget(ROWS, draggedId, position)).toBeNull();
});
