import AxeBuilder from "@axe-core/playwright";
import { expect, type Page } from "@playwright/test";

async function findSeriousViolations(page: Page) {
  const { violations } = await new AxeBuilder({ page }).setLegacyMode().analyze();
  return violations
    .filter(({ impact }) => impact === "serious" || impact === "critical")
    .flatMap(({ id, nodes }) =>
      nodes.map(({ html, failureSummary }) => ({ id, html, failureSummary })),
    );
}

/** Runs axe on what is on screen, in both themes. It polls, because a fade lowers contrast. */
export async function expectAccessible(page: Page) {
  for (const colorScheme of ["dark", "light"] as const) {
    await page.emulateMedia({ colorScheme });
    await expect.poll(() => findSeriousViolations(page), { message: colorScheme }).toEqual([]);
  }
}
