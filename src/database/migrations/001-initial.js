/**
 * Column names equal the property names in the app, so rows need no mapping.
 * TEXT dates are YYYY-MM-DD, checked with date(); INTEGER instants are epoch milliseconds.
 */
export const initialMigration = `
  CREATE TABLE children (
    id TEXT PRIMARY KEY,
    name TEXT NOT NULL CHECK (length(name) BETWEEN 1 AND 40),
    birthDate TEXT NOT NULL CHECK (birthDate IS date(birthDate)),
    expectedBirthDate TEXT CHECK (expectedBirthDate IS date(expectedBirthDate)),
    sex TEXT NOT NULL CHECK (sex IN ('girl', 'boy', 'unstated')),
    color TEXT,
    createdAt INTEGER NOT NULL
  ) STRICT;

  CREATE TABLE milestoneStatuses (
    childId TEXT NOT NULL REFERENCES children ON DELETE CASCADE,
    milestoneId INTEGER NOT NULL CHECK (milestoneId BETWEEN 1 AND 14),
    celebratedAt INTEGER NOT NULL,
    PRIMARY KEY (childId, milestoneId)
  ) STRICT;

  CREATE TABLE skillObservations (
    childId TEXT NOT NULL REFERENCES children ON DELETE CASCADE,
    skillId TEXT NOT NULL,
    date TEXT NOT NULL CHECK (date IS date(date)),
    PRIMARY KEY (childId, skillId)
  ) STRICT;

  CREATE TABLE sleepLogs (
    id TEXT PRIMARY KEY,
    childId TEXT NOT NULL REFERENCES children ON DELETE CASCADE,
    start INTEGER NOT NULL,
    -- NULL while the timer runs; otherwise at most 24 hours after start.
    end INTEGER CHECK (end > start AND end - start <= 86400000),
    note TEXT
  ) STRICT;
  CREATE INDEX sleepLogsByStart ON sleepLogs (childId, start, id);
  CREATE UNIQUE INDEX runningSleepLogs ON sleepLogs (childId) WHERE end IS NULL;

  CREATE TABLE feedLogs (
    id TEXT PRIMARY KEY,
    childId TEXT NOT NULL REFERENCES children ON DELETE CASCADE,
    kind TEXT NOT NULL CHECK (kind IN ('breast_l', 'breast_r', 'breast_both', 'bottle', 'solids')),
    start INTEGER NOT NULL,
    durationMin INTEGER CHECK (durationMin BETWEEN 1 AND 240),
    amountMl INTEGER CHECK (amountMl BETWEEN 1 AND 1000),
    note TEXT,
    isRunning INTEGER NOT NULL DEFAULT 0 CHECK (isRunning IN (0, 1))
  ) STRICT;
  CREATE INDEX feedLogsByStart ON feedLogs (childId, start, id);
  CREATE INDEX feedLogsByKind ON feedLogs (childId, kind, start);
  CREATE UNIQUE INDEX runningFeedLogs ON feedLogs (childId) WHERE isRunning = 1;

  CREATE TABLE growthEntries (
    id TEXT PRIMARY KEY,
    childId TEXT NOT NULL REFERENCES children ON DELETE CASCADE,
    date TEXT NOT NULL CHECK (date IS date(date)),
    weightKg REAL CHECK (weightKg BETWEEN 0.3 AND 40),
    lengthCm REAL CHECK (lengthCm BETWEEN 30 AND 130),
    headCm REAL CHECK (headCm BETWEEN 25 AND 60),
    createdAt INTEGER NOT NULL,
    CHECK (coalesce(weightKg, lengthCm, headCm) IS NOT NULL)
  ) STRICT;
  CREATE INDEX growthEntriesByDate ON growthEntries (childId, date, createdAt, id);
  CREATE INDEX growthWeightsByDate ON growthEntries (childId, date, createdAt, id)
    WHERE weightKg IS NOT NULL;
  CREATE INDEX growthLengthsByDate ON growthEntries (childId, date, createdAt, id)
    WHERE lengthCm IS NOT NULL;
  CREATE INDEX growthHeadsByDate ON growthEntries (childId, date, createdAt, id)
    WHERE headCm IS NOT NULL;

  CREATE TABLE diaryEntries (
    id TEXT PRIMARY KEY,
    childId TEXT NOT NULL REFERENCES children ON DELETE CASCADE,
    date TEXT NOT NULL CHECK (date IS date(date)),
    milestoneId INTEGER CHECK (milestoneId BETWEEN 1 AND 14),
    createdAt INTEGER NOT NULL,
    updatedAt INTEGER NOT NULL,
    title TEXT NOT NULL,
    body TEXT NOT NULL,
    -- Title and body folded in JavaScript, because SQLite's lower() handles only ASCII.
    searchText TEXT NOT NULL
  ) STRICT;
  CREATE INDEX diaryEntriesByDate ON diaryEntries (childId, date, createdAt, id);
  CREATE INDEX diaryEntriesByMilestone ON diaryEntries (childId, milestoneId, date, createdAt, id);

  -- Paths are relative to the photo directory, whose absolute path changes on iOS updates.
  CREATE TABLE diaryPhotos (
    id TEXT PRIMARY KEY,
    entryId TEXT NOT NULL REFERENCES diaryEntries ON DELETE CASCADE,
    path TEXT NOT NULL,
    thumbnailPath TEXT NOT NULL,
    width INTEGER NOT NULL CHECK (width > 0),
    height INTEGER NOT NULL CHECK (height > 0),
    sortIndex INTEGER NOT NULL CHECK (sortIndex BETWEEN 0 AND 9)
  ) STRICT;
  CREATE INDEX diaryPhotosByEntry ON diaryPhotos (entryId, sortIndex);

  CREATE TABLE diaryDrafts (
    -- No foreign key: the draft of a new entry holds the id that the entry gets when it is saved.
    entryId TEXT PRIMARY KEY,
    childId TEXT NOT NULL REFERENCES children ON DELETE CASCADE,
    content TEXT NOT NULL CHECK (json_valid(content)),
    updatedAt INTEGER NOT NULL
  ) STRICT;

  CREATE TABLE checkupRecords (
    childId TEXT NOT NULL REFERENCES children ON DELETE CASCADE,
    checkupId TEXT NOT NULL,
    doneDate TEXT CHECK (doneDate IS date(doneDate)),
    isSkipped INTEGER NOT NULL DEFAULT 0 CHECK (isSkipped IN (0, 1)),
    note TEXT,
    appointmentAt INTEGER,
    questionsText TEXT,
    PRIMARY KEY (childId, checkupId),
    CHECK (doneDate IS NULL OR isSkipped = 0)
  ) STRICT;

  -- Work outside the database that a committed deletion still has to do.
  -- target is a photo path for 'photoFile', a child id for 'child', and empty for 'settings'.
  CREATE TABLE pendingDeletions (
    kind TEXT NOT NULL CHECK (kind IN ('photoFile', 'child', 'settings')),
    target TEXT NOT NULL,
    PRIMARY KEY (kind, target)
  ) STRICT;
`;
