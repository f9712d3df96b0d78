import { BackupError, type RecordReference } from '../domain/backup/BackupError';
import { isLocalDate } from '../domain/time/localDate';
import { StorageFullError } from '../platform/errors';
import type { Localization } from './createLocalization';
import { formatByteCount } from './formatByteCount';

export interface ProblemText {
  title: string;
  message: string;
}

/** Returns, for example, "Observation no. 12 (10 Jan 2027)". */
export function formatRecordReference(
  { text, formatDate }: Localization,
  { kind, recordNumber, label }: RecordReference,
): string {
  const kindName = text.backup.recordKinds[kind];
  const name = recordNumber === null ? kindName : text.backup.numberedRecord(kindName, recordNumber);
  if (label === null) return name;
  return `${name} (${isLocalDate(label) ? formatDate(label) : label})`;
}

export function formatImportProblem(localization: Localization, error: Error): ProblemText {
  const { problems } = localization.text.backup;
  if (error instanceof StorageFullError) return problems.storageFull;
  if (!(error instanceof BackupError)) return problems.unexpected;

  const { problem } = error;
  switch (problem.type) {
    case 'notEnoughSpace':
      return problems.notEnoughSpace(formatByteCount(localization, problem.missingByteCount));
    case 'missingParts':
      return problems.missingParts(problem.partNumbers, problem.partCount);
    case 'invalidRecord':
    case 'missingAttachment':
    case 'damagedAttachment':
      return problems[problem.type](formatRecordReference(localization, problem.record));
    default:
      return problems[problem.type];
  }
}

export function formatExportProblem(localization: Localization, error: Error): ProblemText {
  const labels = localization.text.backup.export;
  const problem = error instanceof BackupError ? error.problem : null;
  if (problem && 'record' in problem) {
    return {
      title: labels.failedTitle,
      message: labels.invalidRecord(formatRecordReference(localization, problem.record)),
    };
  }
  if (problem || error instanceof StorageFullError) return formatImportProblem(localization, error);
  return { title: labels.failedTitle, message: labels.failedMessage };
}
