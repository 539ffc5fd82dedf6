import AxeBuilder from '@axe-core/playwright';
import { expect, type Page } from '@playwright/test';

/** Fails on any serious or critical axe finding on the screen as it stands. */
export async function expectAccessible(page: Page, onlyRule?: string) {
  // The app has no frames, so axe need not open a second page to merge their results.
  const axe = new AxeBuilder({ page }).setLegacyMode();
  const { violations } = await (onlyRule ? axe.withRules(onlyRule) : axe).analyze();
  const findings = violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map((node) => `${id}: ${node.html}\n${node.failureSummary}`));
  expect(findings, 'serious accessibility findings').toEqual([]);
}
