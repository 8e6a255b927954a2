import { invariant } from 'es-toolkit';
import { createRoot } from 'react-dom/client';
import { SimulatorView } from './components/SimulatorView';
import { createAppRunner } from './createAppRunner';
import { createPreviewApi } from './createPreviewApi';
import { createSimulator } from './createSimulator';
import { FIXTURE_NAMES, type FixtureName } from './previewApi';

function createRootById(elementId: string) {
  const element = document.getElementById(elementId);
  invariant(element, `index.html has no element with id ${elementId}`);
  return createRoot(element);
}

/** Removes `?fixture=` from the URL, so that a reload keeps later changes, and returns its value. */
function consumeFixtureParameter(): FixtureName | undefined {
  const url = new URL(window.location.href);
  const fixtureName = FIXTURE_NAMES.find(name => name === url.searchParams.get('fixture'));
  url.searchParams.delete('fixture');
  window.history.replaceState(null, '', url);
  return fixtureName;
}

export async function startPreview() {
  const simulator = await createSimulator();
  const api = createPreviewApi(simulator, createAppRunner(simulator, createRootById('root')));
  createRootById('simulator').render(<SimulatorView simulator={simulator} api={api} />);

  const fixtureName = consumeFixtureParameter();
  await (fixtureName === undefined ? api.restartApp() : api.loadFixture(fixtureName));
  window.preview = api;
}
