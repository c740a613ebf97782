export function createBox(id, x, y, overrides?) {
  const size = { width: 100, height: 100 };
  return { id, kind: "sticky", color: "yellow", position: { x, y }, size, text: "", ...overrides };
}

export function createArrow(id, startId, endId) {
  const start = { x: 0, y: 0, elementId: startId };
  return { id, kind: "arrow", color: "gray", start, end: { ...start, elementId: endId } };
}

export function createWhiteboard(elements) {
  return { type: "whiteboard", props: {}, runs: null, elements };
}

/** The whiteboard that is the document's first block. */
export function getFirstBoard(model) {
  return model.getWhiteboard(model.getBlockIds()[0]);
}
