import {type Tier, TIERS} from '../../src/domain/membership/tiers';
import {FAULTS, type Faults} from '../fakes/faults';
import {SCENARIOS} from '../samples/scenarios';

export interface PreviewOptions {
  /** Without a scenario the ledger is kept across reloads. */
  scenario: string | undefined;
  now: string | null;
  tier: Tier | undefined;
  faults: Faults;
}

/** Reads a parameter that may be repeated or hold comma-separated values. */
function parseValues<Value extends string>(
  parameters: URLSearchParams,
  name: string,
  allowedValues: readonly Value[],
): Value[] {
  return parameters
    .getAll(name)
    .flatMap(text => text.split(','))
    .map(text => {
      const value = allowedValues.find(allowedValue => allowedValue === text);
      if (!value) {
        throw new RangeError(
          `${name} must be one of ${allowedValues.join(', ')}, got ${text}`,
        );
      }
      return value;
    });
}

export function parsePreviewOptions(
  parameters: URLSearchParams,
): PreviewOptions {
  return {
    scenario: parseValues(parameters, 'scenario', Object.keys(SCENARIOS))[0],
    now: parameters.get('now'),
    tier: parseValues(parameters, 'tier', TIERS)[0],
    faults: new Set(parseValues(parameters, 'fault', FAULTS)),
  };
}
