import type { Attachment } from '../../domain/attachments/attachment';
import type { SqlExecutor } from '../../platform/DatabaseDriver';
import { RecordTable } from '../db/RecordTable';

export const attachmentTable = new RecordTable<Attachment>({
  name: 'attachments',
  columns: {
    id: 'plain',
    ownerType: 'plain',
    ownerId: 'plain',
    fileUri: 'plain',
    mimeType: 'plain',
    width: 'plain',
    height: 'plain',
    sizeBytes: 'plain',
    createdAt: 'plain',
  },
});

/** Returns the attachments in the order of `ids`. */
export function listAttachments(sql: SqlExecutor, ids: readonly string[]): Promise<Attachment[]> {
  return attachmentTable.selectRecords(
    sql,
    'JOIN json_each(?) AS requested ON requested.value = attachments.id ORDER BY requested.key',
    [JSON.stringify(ids)],
  );
}
