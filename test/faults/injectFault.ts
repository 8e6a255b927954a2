import { noop } from 'es-toolkit';

/** A call to one of these service methods is one step. */
const STEP_METHODS = {
  storage: ['getAllKeys', 'getMany', 'setMany', 'clear'],
  files: [
    'makeDirectory',
    'listFiles',
    'hasFile',
    'copyFile',
    'deletePath',
    'readText',
    'writeText',
  ],
  archiver: ['zipDirectory', 'listEntries', 'unzipArchive'],
};

/** Runs `action` with each step passed through `intercept(stepName, runStep)`. */
async function interceptSteps(services, intercept, action) {
  const spies = Object.entries(STEP_METHODS).flatMap(([serviceName, methodNames]) =>
    methodNames.map(methodName => {
      const method = services[serviceName][methodName];
      return jest
        .spyOn(services[serviceName], methodName)
        .mockImplementation((...args) =>
          intercept(`${serviceName}.${methodName}`, () => method(...args)),
        );
    }),
  );
  await action();
  spies.forEach(spy => spy.mockRestore());
}

/** Runs `action` with no fault and returns the names of its steps. */
export async function recordSteps(services, action) {
  const stepNames = [];
  function recordStep(stepName, runStep) {
    stepNames.push(stepName);
    return runStep();
  }
  await interceptSteps(services, recordStep, action);
  return stepNames;
}

/** Rejects the step at `stepIndex`. The app's error handling runs. */
export function failAtStep(services, stepIndex, action) {
  let stepCount = 0;
  const runOrFail = (stepName, runStep) =>
    stepCount++ === stepIndex
      ? Promise.reject(new Error(`Simulated ${stepName} failure`))
      : runStep();
  return interceptSteps(services, runOrFail, () => action().catch(noop));
}

/** Simulates process death: no step from `stepIndex` on runs or settles. */
export async function stopAtStep(services, stepIndex, action) {
  let stepCount = 0;
  let reportStop;
  const stopped = new Promise(resolve => (reportStop = resolve));
  function runOrStop(_stepName, runStep) {
    if (stepCount++ < stepIndex) {
      return runStep();
    }
    reportStop();
    return new Promise(noop);
  }
  await interceptSteps(services, runOrStop, () => Promise.race([action(), stopped]));
}
