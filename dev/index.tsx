import { registerRootComponent } from 'expo';
import { App } from '../src/App';
import { browserComponents } from './browser/browserComponents';
import { parsePreviewOptions } from './scenarios/parsePreviewOptions';
import { prepareScenario } from './scenarios/prepareScenario';

async function startPreview(): Promise<void> {
  const services = await prepareScenario(parsePreviewOptions(location.search));
  registerRootComponent(() => <App services={services} components={browserComponents} />);
}

startPreview().catch((error: unknown) => {
  document.body.textContent = `The preview did not start (it runs in one tab at a time). ${String(error)}`;
  document.body.dataset.ready = 'true';
  reportError(error);
});
