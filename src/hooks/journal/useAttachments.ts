import type { UseQueryResult } from '@tanstack/react-query';
import { listAttachments } from '../../data/repositories/attachmentRepository';
import type { Attachment } from '../../domain/attachments/attachment';
import { ensureThumbnail } from '../../services/attachments/thumbnails';
import { useServiceQuery } from '../useServiceQuery';

export function useAttachments(ids: readonly string[]): UseQueryResult<Attachment[]> {
  return useServiceQuery(['attachments', ids], ({ database }) =>
    database.runRead((sql) => listAttachments(sql, ids)),
  );
}

export function useThumbnailUri(attachment: Attachment): UseQueryResult<string> {
  return useServiceQuery(['thumbnail', attachment.fileUri], (services) =>
    ensureThumbnail(services, attachment),
  );
}
