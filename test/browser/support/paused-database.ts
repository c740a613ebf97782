/** Runs `action` while the database worker gets no calls, so that no document can open. */
export async function runWithDatabasePaused(page, action) {
  await page.evaluate(() => {
    const { postMessage } = Worker.prototype;
    const calls = [];
    Worker.prototype.postMessage = function (...parameters) {
      calls.push(() => postMessage.apply(this, parameters));
    };
    window.resumeDatabase = () => {
      Worker.prototype.postMessage = postMessage;
      for (const sendCall of calls) sendCall();
    };
  });
  await action();
  await page.evaluate(() => window.resumeDatabase());
}
