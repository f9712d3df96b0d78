import { registerRootComponent } from 'expo';
import { App } from '../src/App';
import { createBrowserComponents } from './browser/createBrowserComponents';
import { growTextAreas } from './browser/growTextAreas';
import { keepCoveredScreenLayout } from './browser/keepCoveredScreenLayout';
import { parsePreviewOptions } from './scenarios/parsePreviewOptions';
import { prepareScenario } from './scenarios/prepareScenario';

async function startPreview(): Promise<void> {
  const options = parsePreviewOptions(location.search);
  const services = await prepareScenario(options);
  const components = createBrowserComponents(options.fontScale);
  growTextAreas();
  keepCoveredScreenLayout();
  // `npm run bench:screens` times the opening from here, without the seeding.
  performance.mark('actionStart');
  registerRootComponent(() => <App services={services} components={components} />);
}

startPreview().catch((error: unknown) => {
  document.body.textContent = `The preview did not start (it runs in one tab at a time). ${String(error)}`;
  document.body.dataset.ready = 'true';
  reportError(error);
});
