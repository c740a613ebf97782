import * as Y from "yjs";

const DEPTH = 20_000;
const CLIENT_ID = 1;

/**
 * Well-formed updates. `nesting` sets the page's icon to maps within maps, `deletion` deletes them,
 * and `overflow` does both, which overflows the stack.
 */
export function createNestedUpdates() {
  const document = new Y.Doc();
  document.clientID = CLIENT_ID;
  document.transact(() => {
    let map = document.getMap("page").set("icon", new Y.Map());
    for (let depth = 0; depth < DEPTH; depth++) map = map.set("child", new Y.Map());
  });
  const nesting = Y.encodeStateAsUpdate(document);
  const deletion = Uint8Array.of(0, 1, CLIENT_ID, 1, 0, 1);
  return { nesting, deletion, overflow: Y.mergeUpdates([nesting, deletion]) };
}
