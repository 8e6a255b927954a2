import { kebabCase } from 'es-toolkit';
import * as dailyUse from './dailyUse';
import * as dataTransfer from './dataTransfer';
import * as edgeCases from './edgeCases';
import * as firstUse from './firstUse';
import { SCENARIO_TIME } from './records';

/**
 * A scenario drives the app and calls `inspectState(name)` in each state that it reaches. The
 * screenshots and the accessibility checks both run every scenario.
 */
export const SCENARIOS = Object.entries({
  ...firstUse,
  ...dailyUse,
  ...dataTransfer,
  ...edgeCases,
}).map(([functionName, visitStates]) => ({
  name: kebabCase(functionName.replace(/^visit/, '')),
  async runScenario(context) {
    await context.preview.setTime(SCENARIO_TIME);
    await visitStates(context);
  },
}));
