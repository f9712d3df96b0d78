import { keepPreviousData, type UseMutationResult, type UseQueryResult } from '@tanstack/react-query';
import { findStoredDocument, listStoredDocuments } from '../../data/repositories/documentRepository';
import {
  listLinkedResults,
  listUnlinkedResults,
  updateResultDocument,
} from '../../data/repositories/documentResultRepository';
import type { StoredDocument } from '../../domain/documents/document';
import type { Result } from '../../domain/results/result';
import { deleteDocument, saveDocument, type DocumentInput } from '../../services/documents/documentService';
import { createSharedCopy } from '../../services/documents/sharedCopy';
import { useServiceMutation } from '../useServiceMutation';
import { useServiceQuery } from '../useServiceQuery';
import { useFileSharing, type FileSharing } from './useFileSharing';

export interface DocumentWithResults extends StoredDocument {
  results: Result[];
}

interface ResultLink {
  resultId: string;
  /** Null removes the link. */
  documentId: string | null;
}

export function useDocuments(): UseQueryResult<StoredDocument[]> {
  return useServiceQuery(['documents'], ({ database }) => database.runRead(listStoredDocuments));
}

/** The data is null when no such document exists. */
export function useDocument(
  documentId: string | null | undefined,
): UseQueryResult<DocumentWithResults | null> {
  return useServiceQuery(['document', documentId], ({ database }) =>
    database.runRead(async (sql) => {
      const stored = documentId ? await findStoredDocument(sql, documentId) : null;
      return stored && { ...stored, results: await listLinkedResults(sql, stored.document.id) };
    }),
  );
}

export function useUnlinkedResults(query: string): UseQueryResult<Result[]> {
  return useServiceQuery(
    ['unlinkedResults', query],
    ({ database }) => database.runRead((sql) => listUnlinkedResults(sql, query)),
    { placeholderData: keepPreviousData },
  );
}

export function useSaveDocument(): UseMutationResult<void, Error, DocumentInput> {
  return useServiceMutation(saveDocument);
}

export function useDeleteDocument(): UseMutationResult<void, Error, string> {
  return useServiceMutation(deleteDocument);
}

export function useLinkResult(): UseMutationResult<void, Error, ResultLink> {
  return useServiceMutation(({ database }, { resultId, documentId }: ResultLink) =>
    database.runTransaction((sql) => updateResultDocument(sql, resultId, documentId)),
  );
}

export function useDocumentSharing({ attachment }: StoredDocument, title: string): FileSharing {
  return useFileSharing((services) => createSharedCopy(services, attachment, title));
}
