import {uniformInt} from 'pure-rand/distribution/uniformInt';
import {mersenne} from 'pure-rand/generator/mersenne';
import {type DateRange, listDates} from '../../src/domain/dates/localDate';
import type {Entry} from '../../src/domain/entries/entry';
import {buildEntry} from './builders';

type EntryTemplate = [
  categoryId: string,
  weight: number,
  amountRangeMinor: [number, number],
  hourRange: [number, number],
  notes: string[],
];

const ENTRY_TEMPLATES: EntryTemplate[] = [
  ['coffee', 52, [320, 680], [7, 15], ['', '', 'Flat white', 'Café Olé']],
  ['food', 54, [900, 4800], [12, 20], ['', 'Lunch', 'Dinner out', 'Ramen']],
  ['groceries', 26, [1800, 11_500], [9, 19], ['', 'Weekly shop', 'Market']],
  ['transport', 28, [275, 3200], [7, 22], ['', 'Metro', 'Taxi home']],
  ['shopping', 10, [1900, 19_000], [11, 19], ['', 'Running shoes', 'Books']],
  ['fun', 10, [1400, 14_800], [18, 22], ['Cinema', 'Concert tickets']],
  ['home', 4, [1200, 16_000], [10, 18], ['Plants', 'Kitchen things']],
  ['health', 4, [900, 12_000], [9, 17], ['Pharmacy', 'Dentist']],
  ['bills', 3, [4500, 13_000], [8, 12], ['Electricity', 'Water']],
  ['travel', 2, [16_000, 48_000], [9, 21], ['Train tickets', 'Hotel']],
  ['sideWork', 3, [6000, 32_000], [14, 18], ['Logo touch-up', 'Tutoring']],
  ['reimbursements', 2, [1800, 9000], [10, 16], ['Client lunch', '']],
  ['investmentGains', 1, [2500, 14_000], [9, 10], ['Dividend']],
  ['gifts', 1, [2000, 10_000], [12, 20], ['From Grandma']],
];

const WEIGHTED_TEMPLATES = ENTRY_TEMPLATES.flatMap(template =>
  Array<EntryTemplate>(template[1]).fill(template),
);

/** Returns entryCount believable entries spread evenly over range. */
export function generateEntries(
  range: DateRange,
  entryCount: number,
  seed: number,
): Entry[] {
  const generator = mersenne(seed);
  const pickInteger = (minimum: number, maximum: number): number =>
    uniformInt(generator, minimum, maximum);
  const pickItem = <Item>(items: Item[]): Item =>
    items[pickInteger(0, items.length - 1)] as Item;
  const dates = listDates(range);

  return Array.from({length: entryCount}, (_, entryIndex) => {
    const [categoryId, , amountRangeMinor, hourRange, notes] =
      pickItem(WEIGHTED_TEMPLATES);
    const timeParts = [pickInteger(...hourRange), pickInteger(0, 59)];
    return buildEntry({
      categoryId,
      amountMinor: Math.round(pickInteger(...amountRangeMinor) / 5) * 5,
      note: pickItem(notes),
      localDate: dates[Math.floor((entryIndex * dates.length) / entryCount)],
      time: timeParts.map(part => String(part).padStart(2, '0')).join(':'),
    });
  });
}
