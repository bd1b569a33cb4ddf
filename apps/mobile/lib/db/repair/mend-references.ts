import { stampAt } from '@rdt/core';

import { t } from '../../i18n';
import type { Query } from '../statements';

/** Older than any edit, so that a restored record takes a stand-in's place. */
const LONG_AGO = stampAt(0, 0);

/**
 * Makes the rows that were copied fit together, with foreign keys off. A lost owner or dog gets a
 * stand-in, so that what belongs to them is kept. Any other lost row counts as deleted.
 */
export async function mendReferences(query: Query, email: string): Promise<void> {
  // Location starts off, since the owner may have switched it off.
  await query(
    `INSERT INTO users (id, email, createdAt, locationEnabled)
     SELECT 'owner', ?, ?, 0 WHERE NOT EXISTS (SELECT 1 FROM users)`,
    [email, LONG_AGO],
  );
  await query('UPDATE dogs SET userId = (SELECT id FROM users)');

  const references = await query(
    `SELECT name, "from", "table", on_delete FROM sqlite_schema, pragma_foreign_key_list(name)
     WHERE type = 'table' ORDER BY on_delete`,
  );
  let standIns = 0;
  for (const [table, column, parent, onDelete] of references) {
    const orphaned = `${column} IS NOT NULL AND ${column} NOT IN (SELECT id FROM ${parent})`;
    if (onDelete === 'SET NULL') {
      await query(`UPDATE ${table} SET ${column} = NULL WHERE ${orphaned}`);
    } else if (parent !== 'dogs') {
      await query(`DELETE FROM ${table} WHERE ${orphaned}`);
    } else {
      for (const id of await query(`SELECT DISTINCT ${column} FROM ${table} WHERE ${orphaned}`)) {
        await query(
          `INSERT INTO dogs (id, name, createdAt, updatedAt, userId, sex, knownTriggers)
           SELECT ?, ?, ?, ?, id, 'unknown', '[]' FROM users`,
          [...id, t('errors.repair.standIn', { number: ++standIns }), LONG_AGO, LONG_AGO],
        );
      }
    }
  }
}
