import {
  CATEGORIES,
  DISTANCE_UNITS,
  DISTANCES,
  EVENT_KINDS,
  SCORE_SOURCES,
  SEXES,
  WALK_STATES,
} from '@rdt/core';
import { integer, real, sqliteTable, text } from 'drizzle-orm/sqlite-core';

// These describe the columns for queries. Constraints and indexes are in the migrations.
// `at`, `until`, `day`, `hour` and `detailKey` are derived from the record: see rows.ts.

const flag = () => integer({ mode: 'boolean' }).notNull();
const textList = () => text({ mode: 'json' }).$type<string[]>().notNull();

export const users = sqliteTable('users', {
  id: text().primaryKey(),
  email: text().notNull(),
  createdAt: text().notNull(),
  diagnosticsOptIn: flag().default(false),
  locationEnabled: flag().default(true),
  recordRoutes: flag().default(true),
  activeDogId: text(),
  lastExportAt: text(),
  /** Counts down with each new log, so that no wrong clock or deletion silences the reminder. */
  logsUntilReminder: integer().notNull().default(100),
  distanceUnit: text({ enum: DISTANCE_UNITS }).notNull().default('metres'),
});

export const dogs = sqliteTable('dogs', {
  id: text().primaryKey(),
  userId: text().notNull(),
  name: text().notNull(),
  breed: text(),
  birthDate: text(),
  sex: text({ enum: SEXES }).notNull(),
  photoUri: text(),
  knownTriggers: textList(),
  thresholdNotes: text(),
  createdAt: text().notNull(),
  updatedAt: text().notNull(),
});

export const walks = sqliteTable('walks', {
  id: text().primaryKey(),
  dogId: text().notNull(),
  startedAt: text().notNull(),
  endedAt: text(),
  state: text({ enum: WALK_STATES }).notNull(),
  overallScore: integer(),
  weatherFeel: text(),
  isWin: flag(),
  note: text(),
  updatedAt: text().notNull(),
  at: integer().notNull(),
  until: integer().notNull(),
  day: integer().notNull(),
});

export const routePoints = sqliteTable('routePoints', {
  walkId: text().notNull(),
  at: integer().notNull(),
  utcOffset: integer().notNull(),
  lat: real().notNull(),
  lng: real().notNull(),
});

export const reactions = sqliteTable('reactions', {
  id: text().primaryKey(),
  dogId: text().notNull(),
  walkId: text(),
  occurredAt: text().notNull(),
  triggerCategory: text({ enum: CATEGORIES }).notNull(),
  triggerDetail: text(),
  distanceBand: text({ enum: DISTANCES }).notNull(),
  score: integer().notNull(),
  scoreSource: text({ enum: SCORE_SOURCES }).notNull(),
  behaviours: textList(),
  recoveryMinutes: integer(),
  lat: real(),
  lng: real(),
  note: text(),
  detailPending: flag(),
  isPractice: flag(),
  updatedAt: text().notNull(),
  at: integer().notNull(),
  day: integer().notNull(),
  hour: integer().notNull(),
  detailKey: text(),
  /** No recovery timer runs for this reaction: it was dismissed, or the reaction was restored. */
  timerOff: flag().default(false),
});

export const events = sqliteTable('events', {
  id: text().primaryKey(),
  dogId: text().notNull(),
  date: text().notNull(),
  kind: text({ enum: EVENT_KINDS }).notNull(),
  label: text().notNull(),
  note: text(),
  updatedAt: text().notNull(),
});

export const drafts = sqliteTable('drafts', {
  kind: text().notNull(),
  id: text().notNull(),
  dogId: text(),
  isNew: flag(),
  form: text({ mode: 'json' }).$type<object>().notNull(),
});

export const errorLog = sqliteTable('errorLog', {
  id: integer().primaryKey(),
  occurredAt: text().notNull(),
  message: text().notNull(),
});
