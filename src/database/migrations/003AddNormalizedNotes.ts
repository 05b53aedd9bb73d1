import {normalizeSearchText} from '../../domain/text';
import type {SqlConnection} from '../sqlConnection';

export async function addNormalizedNotes(
  connection: SqlConnection,
): Promise<void> {
  await connection.execute(
    "ALTER TABLE entries ADD COLUMN normalizedNote TEXT NOT NULL DEFAULT ''",
  );
  const rows = await connection.execute<{id: string; note: string}>(
    "SELECT id, note FROM entries WHERE note <> ''",
  );
  for (const {id, note} of rows) {
    await connection.execute(
      'UPDATE entries SET normalizedNote = ? WHERE id = ?',
      [normalizeSearchText(note), id],
    );
  }
}
