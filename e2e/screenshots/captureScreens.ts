import { SCENARIOS } from '../scenarios/allScenarios';
import { test } from '../support/test';

/** Covers a dialog's fade and the decoding of photos. */
const RENDER_DELAY_MS = 500;

for (const { name, runScenario } of SCENARIOS) {
  test(name, async ({ page, preview }, { project }) => {
    async function inspectState(stateName) {
      await page.waitForTimeout(RENDER_DELAY_MS);
      await page.screenshot({ path: `screenshots/${project.name}/${name}.${stateName}.png` });
    }

    await runScenario({ page, preview, inspectState });
  });
}
