const draftGoesWithItsRecord = (kind: string) => `
CREATE TRIGGER deleted_${kind}_takes_its_draft AFTER DELETE ON ${kind}s
  BEGIN DELETE FROM drafts WHERE kind = '${kind}' AND id = old.id; END;`;

/** In the save's own transaction, so that a kill just after it cannot offer the record again. */
const draftGoesWhenSaved = (kind: string) => `
CREATE TRIGGER saved_${kind}_takes_its_draft AFTER INSERT ON ${kind}s
  BEGIN DELETE FROM drafts WHERE kind = '${kind}' AND form ->> 'id' = new.id; END;`;

export const EVENTS_AND_PRACTICE = `
ALTER TABLE reactions ADD COLUMN isPractice INTEGER NOT NULL DEFAULT 0;
CREATE INDEX reactions_by_category ON reactions (dogId, triggerCategory, day, isPractice, at);

ALTER TABLE users ADD COLUMN distanceUnit TEXT NOT NULL DEFAULT 'metres'
  CHECK (distanceUnit IN ('metres', 'feet'));

ALTER TABLE users ADD COLUMN logsUntilReminder INTEGER NOT NULL DEFAULT 100;
UPDATE users SET logsUntilReminder = 100 - (
  SELECT count(*) FROM reactions WHERE at > coalesce(unixepoch(lastExportAt) * 1000, 0)
) WHERE NOT exportReminderDismissed;
ALTER TABLE users DROP COLUMN exportReminderDismissed;
CREATE TRIGGER reaction_brings_the_reminder_nearer AFTER INSERT ON reactions
  BEGIN UPDATE users SET logsUntilReminder = logsUntilReminder - 1; END;

CREATE TABLE events (
  id TEXT PRIMARY KEY NOT NULL,
  dogId TEXT NOT NULL REFERENCES dogs (id) ON DELETE CASCADE,
  date TEXT NOT NULL,
  kind TEXT NOT NULL
    CHECK (kind IN ('medication', 'training', 'equipment', 'health', 'home', 'other')),
  label TEXT NOT NULL CHECK (length(label) BETWEEN 1 AND 80),
  note TEXT CHECK (length(note) <= 2000),
  updatedAt TEXT NOT NULL
) STRICT;
CREATE INDEX events_by_date ON events (dogId, date, id);

CREATE TABLE draftsOfAnyForm (
  kind TEXT NOT NULL,
  id TEXT NOT NULL,
  dogId TEXT REFERENCES dogs (id) ON DELETE CASCADE,
  isNew INTEGER NOT NULL,
  form TEXT NOT NULL,
  PRIMARY KEY (kind, id)
) STRICT;
INSERT INTO draftsOfAnyForm
  SELECT 'reaction', id, dogId, 1, json_set(form, '$.isPractice', json('false'))
  FROM drafts ORDER BY rowid;
DROP TABLE drafts;
ALTER TABLE draftsOfAnyForm RENAME TO drafts;

${['reaction', 'walk', 'event'].map(draftGoesWithItsRecord).join('')}
${['dog', 'walk', 'event'].map(draftGoesWhenSaved).join('')}
`;
