import { useEffect, useRef, useState } from 'react';
import { PDF_MIME_TYPE } from '../../domain/documents/fileType';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { StorageFullError } from '../../platform/errors';
import { PdfTimeoutError } from '../../services/pdf/createPdfFile';
import {
  buildReport,
  EmptyReportError,
  type ReportProgress,
  type ReportRequest,
} from '../../services/report/buildReport';
import { useLocalization } from '../useLocalization';
import { useServices } from '../useServices';

export type ReportDestination = 'share' | 'preview';
export type ReportFailure = 'empty' | 'timeout' | 'storageFull' | 'unexpected';

export type ReportStatus =
  | { type: 'idle' }
  | { type: 'building'; progress: ReportProgress }
  | { type: 'failed'; failure: ReportFailure }
  | { type: 'sharingUnavailable'; uri: string };

export interface ReportBuilder {
  status: ReportStatus;
  startBuild: (request: ReportRequest, destination: ReportDestination) => Promise<void>;
  /** Cancels a running build, and clears the outcome of a finished one. */
  resetBuild: () => void;
}

function getReportFailure(error: unknown): ReportFailure {
  if (error instanceof EmptyReportError) return 'empty';
  if (error instanceof PdfTimeoutError) return 'timeout';
  return error instanceof StorageFullError ? 'storageFull' : 'unexpected';
}

/** Runs one build at a time. Leaving the screen cancels it, so no share sheet opens over another screen. */
export function useReportBuilder(): ReportBuilder {
  const services = useServices();
  const navigation = useAppNavigation();
  const { title } = useLocalization().text.report;
  const [status, setStatus] = useState<ReportStatus>({ type: 'idle' });
  const controllerRef = useRef<AbortController | null>(null);

  useEffect(() => () => controllerRef.current?.abort(), []);

  async function openReport(path: string, destination: ReportDestination): Promise<void> {
    setStatus({ type: 'idle' });
    if (destination === 'preview') return navigation.navigate('PdfPreview', { path, title });
    const outcome = await services.shareSheet.shareFile({ path, mimeType: PDF_MIME_TYPE, title });
    if (outcome === 'unavailable')
      setStatus({ type: 'sharingUnavailable', uri: services.fileStore.getUri(path) });
  }

  async function startBuild(request: ReportRequest, destination: ReportDestination): Promise<void> {
    controllerRef.current?.abort();
    controllerRef.current = new AbortController();
    const { signal } = controllerRef.current;
    const updateStatus = (nextStatus: ReportStatus): void => {
      if (!signal.aborted) setStatus(nextStatus);
    };
    try {
      const path = await buildReport(services, request, {
        signal,
        onProgress: (progress) => updateStatus({ type: 'building', progress }),
      });
      await openReport(path, destination);
    } catch (error) {
      updateStatus({ type: 'failed', failure: getReportFailure(error) });
    }
  }

  function resetBuild(): void {
    controllerRef.current?.abort();
    setStatus({ type: 'idle' });
  }

  return { status, startBuild, resetBuild };
}
