import type {
  AmountCondition,
  EntryCursor,
  EntryFilter,
  SearchTerm,
} from '../domain/entries/entryFilter';
import type {SqlValue} from './sqlConnection';

interface SqlFragment {
  sql: string;
  parameters: SqlValue[];
}

function joinConditions(
  conditions: readonly SqlFragment[],
  operator: 'AND' | 'OR',
): SqlFragment {
  return {
    sql: conditions.map(({sql}) => `(${sql})`).join(` ${operator} `),
    parameters: conditions.flatMap(({parameters}) => parameters),
  };
}

function buildAmountCondition({
  minimumMinor,
  maximumMinor,
  type,
}: AmountCondition): SqlFragment {
  return {
    sql: 'amountMinor BETWEEN ? AND ? AND type = COALESCE(?, type)',
    parameters: [minimumMinor, maximumMinor, type],
  };
}

function buildTermCondition({
  noteText,
  categoryIds,
  amount,
}: SearchTerm): SqlFragment {
  // instr, unlike LIKE, gives no meaning to % and _.
  const alternatives: SqlFragment[] = [
    {sql: 'instr(normalizedNote, ?) > 0', parameters: [noteText]},
  ];
  if (categoryIds.length > 0) {
    alternatives.push({
      sql: 'categoryId IN (SELECT value FROM json_each(?))',
      parameters: [JSON.stringify(categoryIds)],
    });
  }
  if (amount) {
    alternatives.push(buildAmountCondition(amount));
  }
  return joinConditions(alternatives, 'OR');
}

/** Builds the WHERE clause over the entries table; empty without conditions. */
export function buildWhereClause(
  {range, dates, categoryId, searchTerms = []}: EntryFilter,
  cursor: EntryCursor | null = null,
): SqlFragment {
  const conditions = searchTerms.map(buildTermCondition);
  if (range) {
    conditions.push({
      sql: 'localDate BETWEEN ? AND ?',
      // SQLite seeks by one upper bound only. Without the cursor's date here,
      // each page would scan from the end of the range again.
      parameters: [range.firstDate, cursor?.localDate ?? range.lastDate],
    });
  }
  if (dates) {
    conditions.push({
      sql: 'localDate IN (SELECT value FROM json_each(?))',
      parameters: [JSON.stringify(dates)],
    });
  }
  if (categoryId !== undefined) {
    conditions.push({sql: 'categoryId = ?', parameters: [categoryId]});
  }
  if (cursor) {
    conditions.push({
      sql: '(localDate, occurredAt, id) < (?, ?, ?)',
      parameters: [cursor.localDate, cursor.occurredAt, cursor.id],
    });
  }
  const {sql, parameters} = joinConditions(conditions, 'AND');
  return {sql: sql === '' ? '' : `WHERE ${sql}`, parameters};
}
