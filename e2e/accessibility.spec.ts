import { expect } from '@playwright/test';
import axe from 'axe-core';
import { SCENARIOS } from './scenarios/allScenarios';
import { test } from './support/test';

const CONTROL_ROLES = ['button', 'checkbox', 'combobox', 'radio', 'switch', 'tab', 'textbox'];
const MIN_TARGET_SIZE = 48;

test.use({ viewport: { width: 430, height: 932 }, contextOptions: { reducedMotion: 'reduce' } });

/** Returns the open dialog, which hides the rest of the page from assistive technology, or the page. */
async function getActiveLayer(page) {
  await page.evaluate(() =>
    Promise.allSettled(document.getAnimations().map(animation => animation.finished)),
  );
  const hasDialog = (await page.locator('[aria-modal="true"]').count()) > 0;
  const layer = hasDialog ? page.getByRole('dialog') : page.locator('body');
  await layer.waitFor({ state: 'attached' });
  return layer;
}

async function listSeriousViolations(page) {
  const { violations } = await page.evaluate(() => window.axe.run({ resultTypes: ['violations'] }));
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map(node => `${id}: ${node.html}`));
}

async function listRepeatedNames(layer) {
  const controlPattern = new RegExp(`(${CONTROL_ROLES.join('|')}) ".*?"`, 'g');
  const controls = (await layer.ariaSnapshot()).match(controlPattern) ?? [];
  return controls.filter((control, index) => controls.indexOf(control) !== index);
}

function listSmallTargets(layer) {
  const selector = ['input', 'select', ...CONTROL_ROLES.map(role => `[role="${role}"]`)].join(', ');
  return layer
    .locator(selector)
    .filter({ visible: true })
    .evaluateAll(
      (elements, minSize) =>
        elements
          .filter(element => Math.min(element.offsetWidth, element.offsetHeight) < minSize)
          .map(
            element =>
              `${element.ariaLabel ?? element.textContent}: ${element.offsetWidth} × ${element.offsetHeight}`,
          ),
      MIN_TARGET_SIZE,
    );
}

for (const { name, runScenario } of SCENARIOS) {
  test(`every state of ${name} is accessible`, async ({ page, preview }) => {
    async function inspectState(stateName) {
      const layer = await getActiveLayer(page);
      expect.soft(await listSeriousViolations(page), `${stateName}: axe violations`).toEqual([]);
      expect.soft(await listRepeatedNames(layer), `${stateName}: repeated names`).toEqual([]);
      expect.soft(await listSmallTargets(layer), `${stateName}: small targets`).toEqual([]);
    }

    await page.addScriptTag({ content: axe.source });
    await runScenario({ page, preview, inspectState });
  });
}
