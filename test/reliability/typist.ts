import { setTimeout as sleep } from "node:timers/promises";
import { expect, onTestFinished } from "vitest";
import { TestDevice } from "../support/test-device";

const WORD_INTERVAL_MS = 10;
/** Bounds the work that piles up while a server is down. */
const MAX_UNSENT_WORDS = 20;

/** A device with a page open, which types unique words. It never resends an acknowledged edit. */
export class Typist {
  words = [];
  #isTyping = false;

  static async open(server, session, pageId) {
    const device = await new TestDevice(server, session).start();
    await device.client.sync.refresh();
    const typist = Object.assign(new Typist(), { device, editor: await device.openEditor(pageId) });
    onTestFinished(async () => {
      await typist.stopTyping();
      await device.client.close();
    });
    return typist;
  }

  countUnsentWords() {
    return this.device.query("select 1 from pending_changes where entity = 'content'").length;
  }

  startTyping() {
    this.#isTyping = true;
    this.typing = this.#typeWords();
  }

  async stopTyping() {
    this.#isTyping = false;
    await this.typing;
  }

  /** Resolves once the server has acknowledged `count` words that are typed after this call. */
  async waitForAcknowledgements(count) {
    const expectedCount = this.words.length + count;
    await expect
      .poll(() => this.words.length - this.countUnsentWords())
      .toBeGreaterThanOrEqual(expectedCount);
  }

  async #typeWords() {
    const [name] = this.device.session.user.email.split("@");
    while (this.#isTyping) {
      await sleep(WORD_INTERVAL_MS);
      if (this.countUnsentWords() >= MAX_UNSENT_WORDS) continue;
      const word = `${name}-${this.words.length}`;
      await this.editor.type(` ${word}`);
      this.words.push(word);
    }
  }
}

/** Stops the typists. A new device must then get every word, and all must have the same text. */
export async function expectConvergence(typists) {
  for (const typist of typists) await typist.stopTyping();
  for (const typist of typists) await expect.poll(() => typist.countUnsentWords()).toBe(0);
  const [{ device, editor }] = typists;
  const reader = await Typist.open(device.server, device.session, editor.documentId);
  const [serverText] = reader.editor.blockTexts;
  const words = typists.flatMap((typist) => typist.words);
  expect(serverText.split(" ").sort()).toEqual(["Start", ...words].sort());
  for (const typist of typists) {
    await expect.poll(() => typist.editor.blockTexts).toEqual([serverText]);
  }
  return words.length;
}
