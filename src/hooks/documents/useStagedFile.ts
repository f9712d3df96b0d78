import { useCallback, useEffect, useRef, useState } from 'react';
import type { Attachment } from '../../domain/attachments/attachment';
import type { DocumentFields } from '../../domain/documents/documentForm';
import { isPdf } from '../../domain/documents/fileType';
import type { PdfDefect } from '../../platform/pdfViewerProtocol';
import { captureDocumentPhoto } from '../../services/documents/captureDocumentPhoto';
import {
  discardStagedFile,
  pickDocumentFile,
  type ImportProblem,
  type StagingResult,
} from '../../services/documents/stageDocumentFile';
import { useServices } from '../useServices';

export type FileSource = 'file' | 'camera' | 'library';

type StagingState =
  | { status: 'empty'; problem: ImportProblem | null }
  | { status: 'picking' }
  /** A PDF is `checking` until the viewer has tried to open it. */
  | { status: 'checking' | 'ready'; attachment: Attachment };

export interface StagedFile {
  state: StagingState;
  /** Resolves to a title for the chosen file, or to an empty string. */
  chooseFile: (source: FileSource, fields: DocumentFields) => Promise<string>;
  finishCheck: (defect: PdfDefect | null) => void;
  removeFile: () => void;
}

function toState(result: StagingResult | undefined): StagingState {
  if (result?.status !== 'staged') {
    return { status: 'empty', problem: result?.status === 'refused' ? result.problem : null };
  }
  return { status: isPdf(result.attachment) ? 'checking' : 'ready', attachment: result.attachment };
}

/** Owns the file of a document that is being added, and removes it unless the document is saved. */
export function useStagedFile(initialResult?: StagingResult): StagedFile {
  const services = useServices();
  const [state, setState] = useState(() => toState(initialResult));
  const isMountedRef = useRef(false);
  const attachment = 'attachment' in state ? state.attachment : null;

  useEffect(() => {
    isMountedRef.current = true;
    return () => {
      isMountedRef.current = false;
    };
  }, []);

  useEffect(() => {
    if (attachment) return () => void discardStagedFile(services, attachment);
  }, [services, attachment]);

  async function chooseFile(source: FileSource, fields: DocumentFields): Promise<string> {
    setState({ status: 'picking' });
    const result = await (source === 'file'
      ? pickDocumentFile(services)
      : captureDocumentPhoto(services, { source, fields }));
    setState(toState(result));
    if (result.status !== 'staged') return '';
    if (!isMountedRef.current) await discardStagedFile(services, result.attachment);
    return result.suggestedTitle;
  }

  const finishCheck = useCallback((defect: PdfDefect | null) => {
    setState((current) => {
      if (current.status !== 'checking') return current;
      return defect ? { status: 'empty', problem: defect } : { ...current, status: 'ready' };
    });
  }, []);

  return { state, chooseFile, finishCheck, removeFile: () => setState(toState(undefined)) };
}
