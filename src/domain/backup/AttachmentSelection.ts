import type { Attachment, AttachmentOwnerType } from '../attachments/attachment';
import { createRecordReference, type RecordReference } from './BackupError';
import type { CollectionName, RecordTypes } from './backupFormat';

type RecordSelectors = {
  [Name in CollectionName]?: (record: RecordTypes[Name]) => RecordTypes[Name] | null;
};

/**
 * Leaves out of an export each attachment whose file is gone from the device, and every reference to it, so
 * that one lost photo never blocks a backup. Records must arrive in the order of `COLLECTION_NAMES`.
 */
export class AttachmentSelection {
  /** The owner of each attachment that was left out. */
  readonly omissions: RecordReference[] = [];

  private readonly selectedIds = new Set<string>();
  private readonly omittedDocumentIds = new Set<string | null>();

  private readonly selectors: RecordSelectors = {
    observations: (observation) => ({
      ...observation,
      attachmentIds: observation.attachmentIds.filter((id) =>
        this.selectAttachment(id, 'observation', observation),
      ),
    }),
    documents: (document) => {
      if (this.selectAttachment(document.attachmentId, 'document', document)) return document;
      this.omittedDocumentIds.add(document.id);
      return null;
    },
    attachments: ({ id }) => (this.selectedIds.has(id) ? (this.readableAttachments.get(id) ?? null) : null),
    results: (result) =>
      this.omittedDocumentIds.has(result.documentId) ? { ...result, documentId: null } : result,
  };

  /** `readableAttachments` maps ids to the attachments that have a file, with its real size. */
  constructor(private readonly readableAttachments: ReadonlyMap<string, Attachment>) {}

  /** Returns the record to export, or null to leave it out. */
  selectRecord<Name extends CollectionName>(
    collectionName: Name,
    record: RecordTypes[Name],
  ): RecordTypes[Name] | null {
    const selector = this.selectors[collectionName];
    return selector ? selector(record) : record;
  }

  private selectAttachment(
    attachmentId: string,
    ownerType: AttachmentOwnerType,
    owner: { id: string },
  ): boolean {
    if (this.readableAttachments.has(attachmentId)) {
      this.selectedIds.add(attachmentId);
      return true;
    }
    this.omissions.push(createRecordReference(`${ownerType}s`, null, owner));
    return false;
  }
}
