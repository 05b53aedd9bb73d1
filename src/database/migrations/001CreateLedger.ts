import type {SqlConnection} from '../sqlConnection';

const STATEMENTS = [
  `CREATE TABLE settings (
    id INTEGER PRIMARY KEY CHECK (id = 1),
    currencyCode TEXT NOT NULL CHECK (length(currencyCode) = 3),
    storedMinorDigits INTEGER NOT NULL CHECK (storedMinorDigits BETWEEN 0 AND 3),
    isOnboarded INTEGER NOT NULL CHECK (isOnboarded IN (0, 1)),
    autoBackup INTEGER NOT NULL CHECK (autoBackup IN (0, 1)),
    lastBackupAt INTEGER,
    installationId TEXT NOT NULL
  ) STRICT`,

  `CREATE TABLE categories (
    id TEXT PRIMARY KEY,
    type TEXT NOT NULL CHECK (type IN ('expense', 'extraIncome')),
    name TEXT NOT NULL CHECK (length(name) BETWEEN 1 AND 40),
    normalizedName TEXT NOT NULL,
    icon TEXT NOT NULL,
    color TEXT NOT NULL,
    sortOrder INTEGER NOT NULL,
    archived INTEGER NOT NULL CHECK (archived IN (0, 1)),
    builtIn INTEGER NOT NULL CHECK (builtIn IN (0, 1)),
    UNIQUE (id, type),
    UNIQUE (type, normalizedName)
  ) STRICT`,

  `CREATE TABLE entries (
    id TEXT PRIMARY KEY,
    type TEXT NOT NULL,
    categoryId TEXT NOT NULL,
    amountMinor INTEGER NOT NULL CHECK (amountMinor BETWEEN 1 AND 9007199254740991),
    note TEXT NOT NULL CHECK (length(note) <= 500),
    occurredAt INTEGER NOT NULL,
    localDate TEXT NOT NULL CHECK (localDate IS date(localDate)),
    utcOffsetMinutes INTEGER NOT NULL CHECK (abs(utcOffsetMinutes) <= 1080),
    source TEXT NOT NULL CHECK (source IN ('manual', 'scan')),
    createdAt INTEGER NOT NULL,
    updatedAt INTEGER NOT NULL,
    FOREIGN KEY (categoryId, type) REFERENCES categories (id, type)
  ) STRICT`,
  // The last three columns let totals be computed from the index alone.
  `CREATE INDEX entriesByDate
    ON entries (localDate, occurredAt, id, type, categoryId, amountMinor)`,
  'CREATE INDEX entriesByCategory ON entries (categoryId, localDate, occurredAt, id)',

  `CREATE TABLE incomeSources (
    id TEXT PRIMARY KEY,
    name TEXT NOT NULL CHECK (length(name) BETWEEN 1 AND 40),
    createdAt INTEGER NOT NULL,
    deletedAt INTEGER
  ) STRICT`,

  `CREATE TABLE incomePeriods (
    itemId TEXT NOT NULL REFERENCES incomeSources (id) ON DELETE CASCADE,
    periodIndex INTEGER NOT NULL,
    amountMinor INTEGER NOT NULL CHECK (amountMinor BETWEEN 1 AND 9007199254740991),
    cycle TEXT NOT NULL
      CHECK (cycle IN ('monthly', 'biweekly', 'weekly', 'daily', 'yearly', 'custom')),
    customDays INTEGER CHECK (customDays BETWEEN 1 AND 3650),
    window TEXT NOT NULL CHECK (window IN ('allDay24h', 'workHours')),
    workStart TEXT CHECK (workStart IS strftime('%H:%M', workStart)),
    workEnd TEXT CHECK (workEnd IS strftime('%H:%M', workEnd)),
    startDate TEXT NOT NULL CHECK (startDate IS date(startDate)),
    endDate TEXT CHECK (endDate IS date(endDate) AND endDate >= startDate),
    PRIMARY KEY (itemId, periodIndex),
    CHECK ((cycle = 'custom') = (customDays IS NOT NULL)),
    CHECK ((window = 'workHours') = (workStart IS NOT NULL)),
    CHECK ((window = 'workHours') = (workEnd IS NOT NULL)),
    CHECK (workStart <> workEnd)
  ) STRICT`,

  `CREATE TABLE entitlement (
    id INTEGER PRIMARY KEY CHECK (id = 1),
    tier TEXT NOT NULL CHECK (tier IN ('free', 'tier1', 'tier2')),
    productIds TEXT NOT NULL CHECK (json_type(productIds) = 'array'),
    verifiedAt INTEGER
  ) STRICT`,
  "INSERT INTO entitlement VALUES (1, 'free', '[]', NULL)",

  `CREATE TABLE backupRecords (
    fileName TEXT PRIMARY KEY,
    createdAt INTEGER NOT NULL,
    kind TEXT NOT NULL CHECK (kind IN ('manual', 'auto', 'undo')),
    sizeBytes INTEGER NOT NULL CHECK (sizeBytes > 0),
    schemaVersion INTEGER NOT NULL
  ) STRICT`,
];

export async function createLedger(connection: SqlConnection): Promise<void> {
  for (const statement of STATEMENTS) {
    await connection.execute(statement);
  }
}
