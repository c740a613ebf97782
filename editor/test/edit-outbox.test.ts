import { afterEach, beforeEach, expect, test, vi } from "vitest";
import { EditOutbox } from "../src/session/edit-outbox";

beforeEach(() => vi.useFakeTimers());
afterEach(() => vi.useRealTimers());

/** An outbox that has sent a1, a2 and b1. `resent` collects what it sends afterwards. */
function createOutbox() {
  const resent = [];
  const outbox = new EditOutbox(({ sessionId, sequence }) => resent.push(sessionId + sequence));
  outbox.sendEdit({ sessionId: "a", sequence: 1 });
  outbox.sendEdit({ sessionId: "a", sequence: 2 });
  outbox.sendEdit({ sessionId: "b", sequence: 1 });
  resent.length = 0;
  return { outbox, resent };
}

test("unacknowledged edits of every session are resent in order", () => {
  const { outbox, resent } = createOutbox();
  outbox.acknowledgeEdits("a", 1);
  vi.advanceTimersToNextTimer();
  expect(resent).toEqual(["a2", "b1"]);
});

test("an acknowledgement covers the earlier edits of its session", () => {
  const { outbox } = createOutbox();
  outbox.acknowledgeEdits("a", 2);
  outbox.acknowledgeEdits("b", 1);
  expect(vi.getTimerCount()).toBe(0);
});

test("destroying the outbox resends pending edits once", () => {
  const { outbox, resent } = createOutbox();
  outbox.destroy();
  vi.runAllTimers();
  expect(resent).toEqual(["a1", "a2", "b1"]);
});
