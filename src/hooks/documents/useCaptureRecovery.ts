import { useEffect } from 'react';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { recoverDocumentCapture } from '../../services/documents/captureDocumentPhoto';
import { useServices } from '../useServices';

/** Reopens the document editor, with its photo, if the system ended the app while the camera was open. */
export function useCaptureRecovery(): void {
  const services = useServices();
  const navigation = useAppNavigation();
  useEffect(() => {
    recoverDocumentCapture(services).then(
      (capture) => capture && navigation.navigate('DocumentEditor', { capture }),
      // The database cannot be read, which the first screen reports.
      () => undefined,
    );
  }, [services, navigation]);
}
