// A search scans the covering *_for_search indexes and never reads the tables. Other queries use the smaller *_by_date indexes,
// which are created second because SQLite prefers the later of two indexes of equal estimated cost.
export const VERSION_1_SQL = `
  CREATE TABLE settings (
    id INTEGER PRIMARY KEY CHECK (id = 1),
    locale TEXT NOT NULL,
    weekStart TEXT NOT NULL,
    lockDelaySec INTEGER NOT NULL DEFAULT 60 CHECK (lockDelaySec >= 0),
    pinHash TEXT CHECK (length(pinHash) = 64),
    pinSalt TEXT CHECK (length(pinSalt) = 32),
    failedAttempts INTEGER NOT NULL CHECK (failedAttempts >= 0),
    lockedUntil TEXT,
    onboarded INTEGER NOT NULL CHECK (onboarded IN (0, 1)),
    createdAt TEXT NOT NULL,
    CHECK ((pinHash IS NULL) = (pinSalt IS NULL))
  ) STRICT;

  CREATE TABLE checkins (
    id TEXT PRIMARY KEY,
    date TEXT NOT NULL UNIQUE CHECK (date IS date(date)),
    mood INTEGER NOT NULL CHECK (mood BETWEEN 1 AND 5),
    createdAt TEXT NOT NULL,
    updatedAt TEXT NOT NULL
  ) STRICT;

  CREATE TABLE notes (
    id TEXT PRIMARY KEY,
    entryDate TEXT NOT NULL CHECK (entryDate IS date(entryDate)),
    createdAt TEXT NOT NULL,
    updatedAt TEXT NOT NULL,
    mood INTEGER CHECK (mood BETWEEN 1 AND 5),
    searchText TEXT NOT NULL,
    body TEXT NOT NULL CHECK (length(body) BETWEEN 1 AND 20000)
  ) STRICT;
  CREATE INDEX notes_for_search ON notes (entryDate, createdAt, id, searchText);
  CREATE INDEX notes_by_date ON notes (entryDate, createdAt, id);

  CREATE TABLE thought_records (
    id TEXT PRIMARY KEY,
    entryDate TEXT NOT NULL CHECK (entryDate IS date(entryDate)),
    createdAt TEXT NOT NULL,
    updatedAt TEXT NOT NULL,
    status TEXT NOT NULL CHECK (status IN ('draft', 'complete')),
    currentStep INTEGER NOT NULL CHECK (currentStep BETWEEN 1 AND 7),
    moodBefore INTEGER CHECK (moodBefore BETWEEN 1 AND 5),
    moodAfter INTEGER CHECK (moodAfter BETWEEN 1 AND 5),
    emotionIntensityBefore INTEGER NOT NULL CHECK (emotionIntensityBefore BETWEEN 0 AND 100),
    beliefBefore INTEGER NOT NULL CHECK (beliefBefore BETWEEN 0 AND 100),
    beliefAfter INTEGER CHECK (beliefAfter BETWEEN 0 AND 100),
    traps TEXT CHECK (traps IS NULL OR json_valid(traps)),
    searchText TEXT NOT NULL,
    situation TEXT NOT NULL,
    automaticThought TEXT NOT NULL,
    evidenceFor TEXT NOT NULL,
    evidenceAgainst TEXT NOT NULL,
    balancedThought TEXT NOT NULL,
    CHECK (
      status = 'draft' OR (
        moodBefore IS NOT NULL AND moodAfter IS NOT NULL AND beliefAfter IS NOT NULL AND traps IS NOT NULL
        AND length(situation) BETWEEN 1 AND 20000
        AND length(automaticThought) BETWEEN 1 AND 20000
        AND length(evidenceFor) <= 20000
        AND length(evidenceAgainst) <= 20000
        AND length(balancedThought) BETWEEN 1 AND 20000
      )
    )
  ) STRICT;
  CREATE INDEX thought_records_for_search ON thought_records (entryDate, createdAt, id, searchText);
  CREATE INDEX thought_records_by_date ON thought_records (entryDate, createdAt, id);
  CREATE INDEX drafts_by_date ON thought_records (status, entryDate, createdAt, id) WHERE status = 'draft';

  CREATE TABLE tags (
    id TEXT PRIMARY KEY,
    name TEXT NOT NULL UNIQUE CHECK (length(name) BETWEEN 1 AND 30),
    createdAt TEXT NOT NULL
  ) STRICT;

  CREATE TABLE note_tags (
    entryId TEXT NOT NULL REFERENCES notes (id) ON DELETE CASCADE,
    tagId TEXT NOT NULL REFERENCES tags (id) ON DELETE CASCADE,
    PRIMARY KEY (entryId, tagId)
  ) STRICT, WITHOUT ROWID;
  CREATE INDEX note_tags_by_tag ON note_tags (tagId);

  CREATE TABLE record_tags (
    entryId TEXT NOT NULL REFERENCES thought_records (id) ON DELETE CASCADE,
    tagId TEXT NOT NULL REFERENCES tags (id) ON DELETE CASCADE,
    PRIMARY KEY (entryId, tagId)
  ) STRICT, WITHOUT ROWID;
  CREATE INDEX record_tags_by_tag ON record_tags (tagId);

  CREATE TABLE unsaved_edits (
    id TEXT PRIMARY KEY,
    kind TEXT NOT NULL CHECK (kind IN ('note', 'record')),
    updatedAt TEXT NOT NULL,
    valuesJson TEXT NOT NULL CHECK (json_valid(valuesJson))
  ) STRICT;
`;
