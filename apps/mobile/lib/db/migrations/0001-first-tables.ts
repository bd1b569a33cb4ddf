export const FIRST_TABLES = `
CREATE TABLE users (
  id TEXT PRIMARY KEY NOT NULL,
  email TEXT NOT NULL UNIQUE,
  createdAt TEXT NOT NULL,
  diagnosticsOptIn INTEGER NOT NULL DEFAULT 0,
  locationEnabled INTEGER NOT NULL DEFAULT 1,
  recordRoutes INTEGER NOT NULL DEFAULT 1,
  activeDogId TEXT REFERENCES dogs (id) ON DELETE SET NULL,
  lastExportAt TEXT,
  exportReminderDismissed INTEGER NOT NULL DEFAULT 0
) STRICT;

CREATE TABLE dogs (
  id TEXT PRIMARY KEY NOT NULL,
  userId TEXT NOT NULL REFERENCES users (id),
  name TEXT NOT NULL CHECK (length(name) BETWEEN 1 AND 40),
  breed TEXT,
  birthDate TEXT,
  sex TEXT NOT NULL CHECK (sex IN ('male', 'female', 'unknown')),
  photoUri TEXT,
  knownTriggers TEXT NOT NULL,
  thresholdNotes TEXT CHECK (length(thresholdNotes) <= 1000),
  createdAt TEXT NOT NULL,
  updatedAt TEXT NOT NULL
) STRICT;

CREATE TABLE walks (
  id TEXT PRIMARY KEY NOT NULL,
  dogId TEXT NOT NULL REFERENCES dogs (id) ON DELETE CASCADE,
  startedAt TEXT NOT NULL,
  endedAt TEXT,
  state TEXT NOT NULL CHECK (state IN ('active', 'completed')),
  overallScore INTEGER CHECK (overallScore BETWEEN 1 AND 10),
  weatherFeel TEXT CHECK (length(weatherFeel) <= 80),
  isWin INTEGER NOT NULL,
  note TEXT CHECK (length(note) <= 2000),
  updatedAt TEXT NOT NULL,
  at INTEGER NOT NULL,
  until INTEGER NOT NULL CHECK (until >= at),
  day INTEGER NOT NULL
) STRICT;
CREATE INDEX walks_by_start ON walks (dogId, at, id);
CREATE INDEX walks_by_end ON walks (dogId, until, at);
CREATE INDEX walks_by_day ON walks (dogId, day);
CREATE INDEX walks_won ON walks (dogId, at) WHERE isWin = 1;
CREATE UNIQUE INDEX walks_active ON walks (dogId) WHERE state = 'active';

CREATE TABLE routePoints (
  walkId TEXT NOT NULL REFERENCES walks (id) ON DELETE CASCADE,
  at INTEGER NOT NULL,
  utcOffset INTEGER NOT NULL,
  lat REAL NOT NULL CHECK (lat BETWEEN -90 AND 90),
  lng REAL NOT NULL CHECK (lng BETWEEN -180 AND 180),
  PRIMARY KEY (walkId, at)
) STRICT, WITHOUT ROWID;

CREATE TABLE reactions (
  id TEXT PRIMARY KEY NOT NULL,
  dogId TEXT NOT NULL REFERENCES dogs (id) ON DELETE CASCADE,
  walkId TEXT REFERENCES walks (id) ON DELETE SET NULL,
  occurredAt TEXT NOT NULL,
  triggerCategory TEXT NOT NULL
    CHECK (triggerCategory IN ('dog', 'person', 'noise', 'vehicle', 'unpredictable', 'other')),
  triggerDetail TEXT CHECK (length(triggerDetail) <= 80),
  distanceBand TEXT NOT NULL CHECK (distanceBand IN ('lt5', '5to15', '15to30', 'gt30', 'unknown')),
  score INTEGER NOT NULL CHECK (score BETWEEN 1 AND 10),
  scoreSource TEXT NOT NULL CHECK (scoreSource IN ('chosen', 'preset', 'calmTap')),
  behaviours TEXT NOT NULL,
  recoveryMinutes INTEGER CHECK (recoveryMinutes BETWEEN 0 AND 240),
  lat REAL CHECK (lat BETWEEN -90 AND 90),
  lng REAL CHECK (lng BETWEEN -180 AND 180),
  note TEXT CHECK (length(note) <= 2000),
  detailPending INTEGER NOT NULL,
  updatedAt TEXT NOT NULL,
  at INTEGER NOT NULL,
  day INTEGER NOT NULL,
  hour INTEGER NOT NULL CHECK (hour BETWEEN 0 AND 23),
  detailKey TEXT,
  timerOff INTEGER NOT NULL DEFAULT 0
) STRICT;
CREATE INDEX reactions_by_time ON reactions (dogId, at, id);
CREATE INDEX reactions_by_day ON reactions (dogId, day);
CREATE INDEX reactions_by_kind ON reactions (dogId, triggerCategory, score, at, id, day, lat, lng);
CREATE INDEX reactions_by_walk ON reactions (walkId) WHERE walkId IS NOT NULL;
CREATE INDEX reactions_recovered ON reactions (dogId, at, id) WHERE recoveryMinutes IS NOT NULL;
CREATE INDEX reactions_not_calm ON reactions (dogId, at) WHERE score > 3;
CREATE INDEX reactions_unfinished ON reactions (dogId, at)
  WHERE scoreSource = 'preset' OR detailPending = 1;

CREATE TABLE drafts (
  id TEXT PRIMARY KEY NOT NULL,
  dogId TEXT NOT NULL REFERENCES dogs (id) ON DELETE CASCADE,
  form TEXT NOT NULL
) STRICT;

CREATE TABLE errorLog (
  id INTEGER PRIMARY KEY,
  occurredAt TEXT NOT NULL,
  message TEXT NOT NULL
) STRICT
`;
