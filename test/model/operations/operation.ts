import fc from 'fast-check';
import type {HeadlessApp} from '../app/headlessApp';
import {type Model, UNIT_MILLS} from '../reference/model';

/** One user action, which run applies to both the model and the app. */
export interface Operation {
  name: string;
  isApplicable(model: Model): boolean;
  run(model: Model, app: HeadlessApp): Promise<void> | void;
}

interface OperationDefinition<Input> {
  name: string;
  /** The relative frequency in a sequence. */
  weight: number;
  input?: {[Key in keyof Input]: fc.Arbitrary<Input[Key]>};
  isApplicable?(model: Model): boolean;
  run(model: Model, app: HeadlessApp, input: Input): Promise<void> | void;
}

export function defineOperation<Input>({
  name,
  weight,
  input: arbitraries,
  isApplicable = () => true,
  run,
}: OperationDefinition<Input>): fc.WeightedArbitrary<Operation> & {
  name: string;
} {
  const arbitrary = fc.record(arbitraries ?? {}).map(input => ({
    name,
    isApplicable,
    run: (model: Model, app: HeadlessApp) => run(model, app, input as Input),
    toString: () => `\n${name} ${JSON.stringify(input)}`,
  }));
  return {name, weight, arbitrary};
}

/** An amount as a count of the currency's smallest displayed unit. */
export const unitCountArbitrary = fc.integer({min: 1, max: 999_999});

export function convertToMills({ledger}: Model, unitCount: number) {
  return unitCount * UNIT_MILLS[ledger.currencyCode];
}

export const targetIndexArbitrary = fc.nat(99);

/** Wraps targetIndex, which is generated before the length of targets is known. */
export function selectTarget<Target>(
  targets: readonly Target[],
  targetIndex: number,
) {
  return targets[targetIndex % targets.length];
}
