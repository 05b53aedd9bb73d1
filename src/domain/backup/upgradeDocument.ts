import * as v from 'valibot';
import {ALL_WEEKDAYS} from '../dates/localDate';
import {BackupError} from './backupError';
import {
  BACKUP_FORMAT,
  CURRENT_SCHEMA_VERSION,
  parseValue,
} from './backupSchema';

const headerSchema = v.object({
  format: v.literal(BACKUP_FORMAT),
  schemaVersion: v.pipe(v.number(), v.safeInteger(), v.minValue(1)),
});

/** Only the part that the upgrade reads. The result is validated in full. */
const version1Schema = v.looseObject({
  incomeSources: v.array(v.looseObject({periods: v.array(v.looseObject({}))})),
});

function addFixedCostsAndWorkDays(document: unknown): unknown {
  const version1 = parseValue(version1Schema, document);
  return {
    ...version1,
    fixedCosts: [],
    incomeSources: version1.incomeSources.map(source => ({
      ...source,
      periods: source.periods.map(period => ({
        ...period,
        workDays: ALL_WEEKDAYS,
      })),
    })),
  };
}

/** Append only: the function at index 0 converts schemaVersion 1 to 2. */
const UPGRADES = [addFixedCostsAndWorkDays];

/** Converts the parsed JSON of any released version to the current version's shape. */
export function upgradeDocument(document: unknown): unknown {
  const header = v.safeParse(headerSchema, document);
  if (!header.success) {
    throw new BackupError(
      'notBackup',
      `The document must have format "${BACKUP_FORMAT}" and a positive integer schemaVersion`,
    );
  }
  const {schemaVersion} = header.output;
  if (schemaVersion > CURRENT_SCHEMA_VERSION) {
    throw new BackupError(
      'newerVersion',
      `schemaVersion must be at most ${CURRENT_SCHEMA_VERSION}, got ${schemaVersion}`,
    );
  }
  return UPGRADES.slice(schemaVersion - 1).reduce(
    (olderDocument, applyUpgrade) => applyUpgrade(olderDocument),
    document,
  );
}
