import { expect, test, vi } from "vitest";

test("with ai_enabled off, the editor has no AI action", async () => {
  vi.doMock("@sheaf/core/flags", () => ({ FLAGS: { ai_enabled: false } }));
  expect((await import("../src/assistant/actions")).ASSISTANT_ACTIONS).toEqual([]);
});
