import type { ProblemText } from '../../formatBackupProblem';

const USE_ANOTHER_COPY = 'Try another copy, or export again from the device that made it.';

export const backup = {
  kilobytes: (amount: string): string => `${amount} kB`,
  megabytes: (amount: string): string => `${amount} MB`,
  percentage: (value: number): string => `${value}%`,
  keepOpen: 'Keep Mastlight open until this is finished.',
  nothingChanged: 'Nothing was changed.',
  supportDetail: 'Details for support',
  numberedRecord: (kindName: string, recordNumber: number): string => `${kindName} no. ${recordNumber}`,
  recordKinds: {
    profile: 'Profile',
    settings: 'Settings',
    observations: 'Observation',
    documents: 'Document',
    attachments: 'Attached file',
    frequentSymptoms: 'Frequent symptom',
    doctors: 'Doctor',
    appointments: 'Appointment',
    treatments: 'Treatment',
    doseRecords: 'Dose',
    results: 'Result',
  },
  counts: {
    observations: 'Observations',
    photos: 'Photos',
    documents: 'Documents',
    results: 'Results',
    treatments: 'Treatments',
    doseRecords: 'Doses',
    appointments: 'Appointments',
    doctors: 'Doctors',
    frequentSymptoms: 'Frequent symptoms',
    profile: 'Profile',
  },
  lastExport: {
    never: 'No export yet',
    today: 'Last export: today',
    daysAgo: (count: number): string =>
      count === 1 ? 'Last export: yesterday' : `Last export: ${count} days ago`,
    hint: (date: string): string =>
      `Your entries since ${date} haven’t been exported from this device. When you have a moment, an export keeps them safe.`,
  },
  export: {
    title: 'Export',
    introTitle: 'Keep your history safe',
    introMessage:
      'A backup holds all your records, photos and documents. It brings them back on a new phone.',
    contents: 'What it will hold',
    unencryptedTitle: 'The file is not encrypted',
    unencryptedMessage: 'Anyone who has it can read it. Keep it somewhere private, off this phone.',
    create: 'Create backup',
    emptyTitle: 'Nothing to export yet',
    emptyMessage: 'Once you have added something, you can save a backup of it here.',
    creating: 'Creating your backup',
    failedTitle: 'The backup couldn’t be created',
    failedMessage: 'Your records are safe. Please try again.',
    invalidRecord: (record: string): string =>
      `This record can’t be exported: ${record}. Open it and save it again, or delete it, then try again.`,
    readyTitle: 'Your backup is ready',
    readyMessage: (partCount: number): string =>
      partCount === 1
        ? 'It is still only on this phone. Share it or save it to a folder.'
        : `It is too large for one file, so it has ${partCount} parts. You need all of them to restore it.`,
    partName: (partNumber: number, partCount: number): string => `Part ${partNumber} of ${partCount}`,
    fileName: 'Backup file',
    sharePart: (partNumber: number): string => `Share part ${partNumber}`,
    shareTitle: 'Mastlight backup',
    saveToDirectory: 'Save to a folder',
    saveFailed:
      'The backup couldn’t be saved there. Check that there is enough space, or choose another folder.',
    shareUnavailableTitle: 'Sharing isn’t available',
    shareUnavailableMessage: (locations: string): string =>
      `Use “Save to a folder” instead. Until the app restarts, the backup is here:\n${locations}`,
    omissionsTitle: (count: number): string =>
      count === 1 ? '1 file is no longer on this device' : `${count} files are no longer on this device`,
    omissionsMessage: (records: string): string =>
      `The backup holds everything else. Keep your earlier backups, which may still have what is missing from:\n${records}`,
    confirmTitle: (partCount: number): string =>
      partCount === 1 ? 'Did you save the file?' : 'Did you save every part?',
    confirmMessage: 'Mastlight can’t see whether sharing worked. Check that the backup arrived.',
    confirm: 'Yes, it’s saved',
    savedTitle: 'Backup saved',
    savedMessage: 'Keep a copy off this phone. To restore it, choose Import in Settings & data.',
  },
  import: {
    title: 'Import',
    introTitle: 'Restore from a backup',
    introMessage:
      'Choose a file exported from Mastlight. You will see what it holds before anything changes.',
    partsHint: 'If your backup has several parts, select them all together.',
    choose: 'Choose backup file',
    chooseAnother: 'Choose another file',
    checking: 'Checking your backup',
    checkedTitle: 'This backup is complete',
    exportedAt: (date: string, time: string): string => `Exported on ${date} at ${time}`,
    contents: 'What it holds',
    noRecords: 'This backup holds no records.',
    replaceAll: 'Replace all',
    confirmationWord: 'REPLACE',
    confirmTitle: 'Replace all data?',
    replaceWarning: 'Everything on this device will be replaced by the backup. This can’t be undone.',
    currentContents: (counts: string): string => `On this device now: ${counts}.`,
    nothingToLose: 'There are no records on this device yet, so there is nothing to lose.',
    exportFirst: 'Export this device first',
    restoring: 'Restoring your records',
    restoredTitle: 'Your backup is restored',
    restoredMessage: 'Your records, photos and documents are back on this device.',
    openJournal: 'Open Journal',
  },
  problems: {
    notABackup: {
      title: 'This file isn’t a backup',
      message: 'Choose a file exported from Mastlight. Its name usually starts with “mastlight-backup”.',
    },
    empty: {
      title: 'This file is empty',
      message: 'It may not have finished downloading. Check it, or choose another copy.',
    },
    truncated: {
      title: 'This backup is incomplete',
      message: 'The end of the file is missing. Copy or download it again.',
    },
    damaged: {
      title: 'This backup is damaged',
      message: `Part of the file can’t be read. ${USE_ANOTHER_COPY}`,
    },
    newerSchema: {
      title: 'Update the app first',
      message: 'This backup was made by a newer version of Mastlight.',
    },
    tooLarge: {
      title: 'This file is over 500 MB',
      message: 'Mastlight splits a larger backup into parts of up to 500 MB. Choose those parts instead.',
    },
    limitExceeded: {
      title: 'This file can’t be imported',
      message: `Something in it is far larger or more complex than in any real backup. ${USE_ANOTHER_COPY}`,
    },
    mixedBackups: {
      title: 'These files don’t belong together',
      message: 'Choose one backup, or each part of the same backup once.',
    },
    unreadable: {
      title: 'This file couldn’t be opened',
      message: 'If it is stored online, download it to this device first, then choose it again.',
    },
    storageFull: {
      title: 'Not enough free space',
      message: 'Free up some space on this device and try again.',
    },
    unexpected: { title: 'The import didn’t finish', message: 'Please try again.' },
    notEnoughSpace: (size: string): ProblemText => ({
      title: 'Not enough free space',
      message: `Free up at least ${size} on this device and try again.`,
    }),
    missingParts: (partNumbers: number[], partCount: number): ProblemText => ({
      title:
        partNumbers.length === 1
          ? `Part ${partNumbers.join()} is missing`
          : `Parts ${partNumbers.join(', ')} are missing`,
      message: `This backup has ${partCount} parts. Select all of them together.`,
    }),
    invalidRecord: (record: string): ProblemText => ({
      title: 'A record in this backup is damaged',
      message: `The problem is in: ${record}. ${USE_ANOTHER_COPY}`,
    }),
    missingAttachment: (record: string): ProblemText => ({
      title: 'A photo or document is missing',
      message: `The backup lacks a file of: ${record}. ${USE_ANOTHER_COPY}`,
    }),
    damagedAttachment: (record: string): ProblemText => ({
      title: 'A photo or document is damaged',
      message: `The damaged file belongs to: ${record}. ${USE_ANOTHER_COPY}`,
    }),
  },
};
