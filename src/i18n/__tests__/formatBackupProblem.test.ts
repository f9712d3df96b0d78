import { FakeLocaleSource } from '../../../test/fakes/FakeLocaleSource';
import { BackupError, type BackupProblem, type RecordReference } from '../../domain/backup/BackupError';
import { LANGUAGES } from '../../domain/settings/settings';
import { createLocalization } from '../createLocalization';
import { formatImportProblem, formatRecordReference } from '../formatBackupProblem';

const locale = new FakeLocaleSource().getLocale();
const localization = createLocalization('en', locale);
const record: RecordReference = { kind: 'observations', recordNumber: 12, label: '2027-01-10' };

const PROBLEMS: BackupProblem[] = [
  ...(
    [
      'notABackup',
      'empty',
      'truncated',
      'damaged',
      'newerSchema',
      'tooLarge',
      'limitExceeded',
      'mixedBackups',
      'unreadable',
    ] as const
  ).map((type) => ({ type })),
  ...(['invalidRecord', 'missingAttachment', 'damagedAttachment'] as const).map((type) => ({ type, record })),
  { type: 'notEnoughSpace', missingByteCount: 1 },
  { type: 'missingParts', partNumbers: [2], partCount: 2 },
];

it.each(LANGUAGES)('gives each refusal its own title in %s', (language) => {
  const titles = PROBLEMS.map(
    (problem) =>
      formatImportProblem(createLocalization(language, locale), new BackupError(problem, '')).title,
  );

  expect(new Set(titles).size).toBe(PROBLEMS.length);
});

it('names a record by its kind, number and date', () => {
  expect(formatRecordReference(localization, record)).toBe('Observation no. 12 (10 Jan 2027)');
});
