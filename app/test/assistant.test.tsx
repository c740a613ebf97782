import { FLAGS } from "@sheaf/core/flags";
import { screen, waitFor } from "@testing-library/react-native";
import { Linking } from "react-native";
import { pressControl } from "./support/launch-app";
import { openEditor } from "./support/open-editor";

const CHECKOUT_URL = "https://checkout.example.com/1";
const PRICE = { amount: 600, currency: "usd" };
const PASSAGE = {
  blockId: "block",
  type: "paragraph",
  props: {},
  offset: 0,
  runs: [{ insert: "teh flat" }],
  isWholeBlock: true,
};

/** Opens a page on a phone whose server answers only the assistant's and billing's routes. */
function openOnlineEditor({ lastEvent = "done", ...entitlement } = {}) {
  const bodies = {
    "/billing/entitlement": {
      plan: "free",
      hasPayments: true,
      hasAssistant: true,
      usage: { aiRequestsPerMonth: 3 },
      ...entitlement,
    },
    "/billing/prices": { monthly: PRICE, yearly: PRICE },
    "/billing/subscribe": { checkoutUrl: CHECKOUT_URL },
    "/ai/generate": {},
  };
  async function request({ path, onText }) {
    if (!bodies[path]) throw new TypeError("fetch failed");
    onText?.('{"type":"text","text":"[1] the');
    onText?.(` flat"}\n{"type":"${lastEvent}"}\n`);
    return { status: 200, body: JSON.stringify(bodies[path]) };
  }
  const connect = () => ({ send() {}, close() {} });
  return openEditor({ isOnline: true, transport: { request, connect } });
}

async function fixGrammar({ sendMessage }) {
  await sendMessage({ type: "assistantRequested", hasSelection: false });
  await pressControl("button", "Fix grammar");
  await sendMessage({
    type: "assistantSource",
    source: { passages: [PASSAGE], afterBlockId: "block" },
  });
}

test("Replace sends the editor the changed words", async () => {
  const editor = await openOnlineEditor();
  await fixGrammar(editor);
  await screen.findByText("the flat");
  await pressControl("button", "Replace");
  await waitFor(() => expect(editor.commands.at(-1).name).toBe("applyAssistantEdit"));
  expect(editor.commands.at(-1).edit.rewrites[0].changes).toEqual([
    { kind: "removed", runs: [{ insert: "teh" }] },
    { kind: "added", runs: [{ insert: "the" }] },
    { kind: "kept", runs: [{ insert: " flat" }] },
  ]);
});

test("an answer that fails halfway can't be applied", async () => {
  await fixGrammar(await openOnlineEditor({ lastEvent: "failed" }));
  await screen.findByText("The assistant is unavailable, try again");
  expect(screen.getByRole("button", { name: "Insert" })).toBeDisabled();
  expect(screen.getByRole("button", { name: "Replace" })).toBeDisabled();
});

test.each([
  [/offline/, () => openEditor()],
  [/no AI provider/, () => openOnlineEditor({ hasAssistant: false })],
])("the sheet says %s", async (message, openPage) => {
  await (await openPage()).sendMessage({ type: "assistantRequested", hasSelection: false });
  await screen.findByText(message);
  expect(screen.getByRole("button", { name: "Summarise" })).toBeDisabled();
});

test("the paywall names the limit, and opens the checkout in the browser", async () => {
  await (await openOnlineEditor()).sendMessage({ type: "blockLimitReached" });
  await screen.findByText(/holds 1,000 blocks/);
  await pressControl("button", "Upgrade to Pro");
  await waitFor(() => expect(Linking.openURL).toHaveBeenCalledWith(CHECKOUT_URL));
});

test("without a payment provider, the paywall says so", async () => {
  await (await openOnlineEditor({ hasPayments: false })).sendMessage({ type: "blockLimitReached" });
  await screen.findByText(/doesn’t take payments/);
  expect(screen.queryByRole("button", { name: "Upgrade to Pro" })).toBeNull();
});

test.each([true, false])(
  "ai_enabled=%s decides whether the toolbar offers the assistant",
  async (isEnabled) => {
    const flag = jest.replaceProperty(FLAGS, "ai_enabled", isEnabled);
    await openEditor();
    const buttons = screen.queryAllByRole("button", { name: "AI assistant" });
    flag.restore();
    expect(buttons).toHaveLength(isEnabled ? 1 : 0);
  },
);
