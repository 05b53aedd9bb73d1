/** The failures that the fakes can produce. */
export const FAULTS = [
  // Database
  'databaseOpen',
  'databaseRead',
  'databaseSlow',
  'diskFull',
] as const;

export type Fault = (typeof FAULTS)[number];

/** Fakes check the set on every call, so a fault can start or end at any time. */
export type Faults = ReadonlySet<Fault>;
