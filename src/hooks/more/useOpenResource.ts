import { openResource, type ResourceName } from '../../services/resources/openResource';
import { useLocalization } from '../useLocalization';
import { useServices } from '../useServices';
import { useToast } from '../useToast';

/** Returns a function that opens a resource link, or says why it cannot. */
export function useOpenResource(): (name: ResourceName) => Promise<void> {
  const services = useServices();
  const { language, text } = useLocalization();
  const { showToast } = useToast();
  return async (name) => {
    const outcome = await openResource(services, name, language).catch(() => 'unavailable' as const);
    if (outcome !== 'opened') showToast({ tone: 'error', message: text.more.resources[outcome] });
  };
}
