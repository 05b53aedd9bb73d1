import type {SqlConnection} from '../sqlConnection';

const STATEMENTS = [
  `ALTER TABLE incomePeriods ADD COLUMN workDays TEXT NOT NULL
    DEFAULT '[0,1,2,3,4,5,6]' CHECK (json_array_length(workDays) BETWEEN 1 AND 7)`,

  `CREATE TABLE fixedCosts (
    id TEXT PRIMARY KEY,
    name TEXT NOT NULL CHECK (length(name) BETWEEN 1 AND 40),
    categoryId TEXT NOT NULL REFERENCES categories (id),
    createdAt INTEGER NOT NULL,
    deletedAt INTEGER
  ) STRICT`,

  `CREATE TABLE fixedCostPeriods (
    itemId TEXT NOT NULL REFERENCES fixedCosts (id) ON DELETE CASCADE,
    periodIndex INTEGER NOT NULL,
    amountMinor INTEGER NOT NULL CHECK (amountMinor BETWEEN 1 AND 9007199254740991),
    cycle TEXT NOT NULL
      CHECK (cycle IN ('monthly', 'biweekly', 'weekly', 'daily', 'yearly', 'custom')),
    customDays INTEGER CHECK (customDays BETWEEN 1 AND 3650),
    startDate TEXT NOT NULL CHECK (startDate IS date(startDate)),
    endDate TEXT CHECK (endDate IS date(endDate) AND endDate >= startDate),
    PRIMARY KEY (itemId, periodIndex),
    CHECK ((cycle = 'custom') = (customDays IS NOT NULL))
  ) STRICT`,
];

export async function addFixedCostsAndWorkDays(
  connection: SqlConnection,
): Promise<void> {
  for (const statement of STATEMENTS) {
    await connection.execute(statement);
  }
}
