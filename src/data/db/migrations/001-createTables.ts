/** Lists and objects are JSON text. Columns after a blank line are derived, for indexes and search. */
export const CREATE_TABLES = `
CREATE TABLE settings (
  name TEXT PRIMARY KEY,
  value TEXT NOT NULL
) STRICT;

CREATE TABLE profile (
  id INTEGER PRIMARY KEY CHECK (id = 1),
  content TEXT NOT NULL
) STRICT;

CREATE TABLE observations (
  id TEXT PRIMARY KEY,
  occurredAt TEXT NOT NULL,
  symptoms TEXT NOT NULL,
  severity INTEGER,
  mood INTEGER,
  notes TEXT NOT NULL,
  triggers TEXT NOT NULL,
  durationMinutes INTEGER,
  seriousEvents TEXT NOT NULL,
  attachmentIds TEXT NOT NULL,
  createdAt TEXT NOT NULL,
  updatedAt TEXT NOT NULL,

  occurredAtMs INTEGER NOT NULL,
  recordedDate TEXT NOT NULL,
  searchText TEXT NOT NULL,
  symptomKeys TEXT NOT NULL,
  triggerKeys TEXT NOT NULL
) STRICT;
-- The columns after id let a search reject an observation without reading its row.
CREATE INDEX observationsByInstant
  ON observations (occurredAtMs, id, severity, searchText, symptomKeys, triggerKeys);
CREATE INDEX observationsByDate ON observations (recordedDate);
CREATE INDEX observationsWithPhotos ON observations (occurredAtMs, id) WHERE attachmentIds <> '[]';

CREATE TABLE observationDraft (
  id INTEGER PRIMARY KEY CHECK (id = 1),
  content TEXT NOT NULL
) STRICT;

CREATE TABLE frequentSymptoms (
  id TEXT PRIMARY KEY,
  label TEXT NOT NULL,
  useCount INTEGER NOT NULL,
  sortOrder INTEGER NOT NULL,

  labelKey TEXT NOT NULL UNIQUE
) STRICT;

CREATE TABLE attachments (
  id TEXT PRIMARY KEY,
  ownerType TEXT NOT NULL,
  ownerId TEXT NOT NULL,
  fileUri TEXT NOT NULL,
  mimeType TEXT NOT NULL,
  width INTEGER,
  height INTEGER,
  sizeBytes INTEGER NOT NULL,
  createdAt TEXT NOT NULL
) STRICT;
CREATE INDEX attachmentsByOwner ON attachments (ownerId);

CREATE TABLE pendingFiles (
  path TEXT PRIMARY KEY
) STRICT, WITHOUT ROWID;

CREATE TABLE doctors (
  id TEXT PRIMARY KEY,
  name TEXT NOT NULL,
  specialty TEXT NOT NULL,
  phone TEXT,
  email TEXT,
  address TEXT NOT NULL,
  notes TEXT NOT NULL
) STRICT;

CREATE TABLE appointments (
  id TEXT PRIMARY KEY,
  doctorId TEXT,
  title TEXT NOT NULL,
  startsAt TEXT NOT NULL,
  place TEXT NOT NULL,
  reminderMinutes INTEGER,
  prepItems TEXT NOT NULL,
  status TEXT NOT NULL,
  visitNotes TEXT NOT NULL,

  startsAtMs INTEGER NOT NULL
) STRICT;
CREATE INDEX appointmentsByInstant ON appointments (startsAtMs);
CREATE INDEX appointmentsByDoctor ON appointments (doctorId, startsAtMs);

CREATE TABLE treatments (
  id TEXT PRIMARY KEY,
  name TEXT NOT NULL,
  dose REAL,
  doseUnit TEXT NOT NULL,
  frequency TEXT NOT NULL,
  schedule TEXT NOT NULL,
  startDate TEXT NOT NULL,
  endDate TEXT,
  stopReason TEXT,
  reminderTimes TEXT NOT NULL,
  isRescue INTEGER NOT NULL,
  expiresOn TEXT,
  notes TEXT NOT NULL
) STRICT;
CREATE INDEX treatmentsByEndDate ON treatments (endDate);

CREATE TABLE doseRecords (
  id TEXT PRIMARY KEY,
  treatmentId TEXT NOT NULL REFERENCES treatments (id) ON DELETE CASCADE,
  status TEXT NOT NULL,
  takenAt TEXT,
  amount REAL,
  doseUnit TEXT NOT NULL,
  scheduledFor TEXT,
  observationId TEXT REFERENCES observations (id) ON DELETE SET NULL,

  doseDate TEXT NOT NULL,
  UNIQUE (treatmentId, scheduledFor)
) STRICT;
CREATE INDEX doseRecordsByDate ON doseRecords (doseDate);
CREATE INDEX doseRecordsByTreatment ON doseRecords (treatmentId, doseDate);
CREATE INDEX doseRecordsByObservation ON doseRecords (observationId) WHERE observationId IS NOT NULL;

CREATE TABLE documents (
  id TEXT PRIMARY KEY,
  title TEXT NOT NULL,
  category TEXT NOT NULL,
  docDate TEXT NOT NULL,
  attachmentId TEXT NOT NULL
) STRICT;
CREATE INDEX documentsByDate ON documents (docDate);

CREATE TABLE documentCapture (
  id INTEGER PRIMARY KEY CHECK (id = 1),
  content TEXT NOT NULL
) STRICT;

CREATE TABLE results (
  id TEXT PRIMARY KEY,
  testName TEXT NOT NULL,
  value REAL,
  valueText TEXT,
  unit TEXT NOT NULL,
  takenOn TEXT NOT NULL,
  takenTime TEXT,
  sampleContext TEXT,
  referenceRange TEXT NOT NULL,
  comment TEXT NOT NULL,
  documentId TEXT REFERENCES documents (id) ON DELETE SET NULL,

  testKey TEXT NOT NULL,
  sortName TEXT NOT NULL
) STRICT;
CREATE INDEX resultsByDate ON results (takenOn, takenTime);
CREATE INDEX resultsByName ON results (sortName, takenOn DESC, takenTime DESC);
CREATE INDEX resultsByTest ON results (testKey, takenOn);
CREATE INDEX resultsByDocument ON results (documentId) WHERE documentId IS NOT NULL;
`;
