import type { Attachment, AttachmentOwnerType } from '../attachments/attachment';
import { getLabelKey } from '../text/labels';
import {
  createRecordError,
  createRecordReference,
  type BackupError,
  type RecordReference,
} from './BackupError';
import { mapCollections, type CollectionName, type RecordTypes } from './backupFormat';

interface AttachmentOwner {
  ownerType: AttachmentOwnerType;
  ownerId: string;
  reference: RecordReference;
}

interface ForeignKey {
  collectionName: CollectionName;
  id: string;
  reference: RecordReference;
}

type RecordRules = {
  [Name in CollectionName]?: (record: RecordTypes[Name], reference: RecordReference) => void;
};

function createInvalidError(reference: RecordReference, detail: string): BackupError {
  return createRecordError('invalidRecord', reference, detail);
}

function addUniqueKey(keys: Set<string>, key: string, fieldName: string, reference: RecordReference): void {
  if (keys.has(key)) throw createInvalidError(reference, `${fieldName} must be unique, received ${key}`);
  keys.add(key);
}

/**
 * Checks the rules that span records: uniqueness and references. Records may arrive in any order, and only
 * their keys are kept. An appointment's `doctorId` is not checked, because it outlives the doctor.
 */
export class IntegrityChecker {
  private readonly ids = mapCollections(() => new Set<string>());
  private readonly labelKeys = new Set<string>();
  private readonly scheduledTimesByTreatmentId = new Map<string, Set<string>>();
  private readonly ownersByAttachmentId = new Map<string, AttachmentOwner>();
  private readonly unresolvedForeignKeys = new Map<string, ForeignKey>();
  private readonly attachments: Attachment[] = [];

  private readonly rules: RecordRules = {
    observations: ({ id, attachmentIds }, reference) => {
      for (const attachmentId of attachmentIds) {
        this.addOwner(attachmentId, { ownerType: 'observation', ownerId: id, reference });
      }
    },
    documents: ({ id, attachmentId }, reference) =>
      this.addOwner(attachmentId, { ownerType: 'document', ownerId: id, reference }),
    attachments: (attachment) => this.attachments.push(attachment),
    frequentSymptoms: ({ label }, reference) =>
      addUniqueKey(this.labelKeys, getLabelKey(label), 'label', reference),
    appointments: ({ prepItems }, reference) => {
      const itemIds = new Set<string>();
      for (const { id } of prepItems) addUniqueKey(itemIds, id, 'prepItems.id', reference);
    },
    doseRecords: ({ treatmentId, observationId, scheduledFor }, reference) => {
      this.addForeignKey('treatments', treatmentId, reference);
      this.addForeignKey('observations', observationId, reference);
      if (scheduledFor === null) return;
      const scheduledTimes = this.scheduledTimesByTreatmentId.get(treatmentId) ?? new Set();
      this.scheduledTimesByTreatmentId.set(treatmentId, scheduledTimes);
      addUniqueKey(scheduledTimes, scheduledFor, 'scheduledFor within a treatment', reference);
    },
    results: ({ documentId }, reference) => this.addForeignKey('documents', documentId, reference),
  };

  countRecords(collectionName: CollectionName): number {
    return this.ids[collectionName].size;
  }

  listIds(collectionName: CollectionName): ReadonlySet<string> {
    return this.ids[collectionName];
  }

  listAttachments(): readonly Attachment[] {
    return this.attachments;
  }

  addRecord<Name extends CollectionName>(collectionName: Name, record: RecordTypes[Name]): void {
    const reference = createRecordReference(collectionName, this.countRecords(collectionName) + 1, record);
    addUniqueKey(this.ids[collectionName], record.id, 'id', reference);
    this.rules[collectionName]?.(record, reference);
  }

  /** Call it after the last record. */
  checkReferences(): void {
    for (const { collectionName, id, reference } of this.unresolvedForeignKeys.values()) {
      if (this.ids[collectionName].has(id)) continue;
      throw createInvalidError(reference, `${collectionName} has no record with id ${id}`);
    }
    for (const [attachmentId, { reference }] of this.ownersByAttachmentId) {
      if (this.ids.attachments.has(attachmentId)) continue;
      throw createRecordError('missingAttachment', reference, `attachments has no id ${attachmentId}`);
    }
    for (const [index, attachment] of this.attachments.entries()) {
      const owner = this.ownersByAttachmentId.get(attachment.id);
      if (owner?.ownerType === attachment.ownerType && owner.ownerId === attachment.ownerId) continue;
      throw createInvalidError(
        createRecordReference('attachments', index + 1, attachment),
        `no ${attachment.ownerType} with id ${attachment.ownerId} lists attachment ${attachment.id}`,
      );
    }
  }

  /** Returns the observation or document that lists the attachment, which is what the patient knows it by. */
  getOwnerReference(attachmentId: string): RecordReference {
    return (
      this.ownersByAttachmentId.get(attachmentId)?.reference ?? createRecordReference('attachments', null)
    );
  }

  private addOwner(attachmentId: string, owner: AttachmentOwner): void {
    if (this.ownersByAttachmentId.has(attachmentId)) {
      throw createInvalidError(owner.reference, `attachment ${attachmentId} is listed more than once`);
    }
    this.ownersByAttachmentId.set(attachmentId, owner);
  }

  private addForeignKey(collectionName: CollectionName, id: string | null, reference: RecordReference): void {
    if (id === null || this.ids[collectionName].has(id)) return;
    this.unresolvedForeignKeys.set(`${collectionName}/${id}`, { collectionName, id, reference });
  }
}
