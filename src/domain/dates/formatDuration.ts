import moment from 'moment';
import type {AmountFormat} from '../money/amountFormat';
import {groupDigits} from '../money/formatAmount';
import {MS_PER_HOUR} from './localTime';

/** A duration of this many hours or more is shown without minutes. */
const WHOLE_HOURS_THRESHOLD = 10;

/** Returns "14 h 30 min", "2 h", "5 min" or "Under 1 min". */
export function formatDuration(durationMs: number): string {
  const totalMinutes = Math.round(moment.duration(durationMs).asMinutes());
  const hours = Math.floor(totalMinutes / 60);
  const minutes = totalMinutes % 60;
  if (hours === 0) {
    return minutes === 0 ? 'Under 1 min' : `${minutes} min`;
  }
  return minutes === 0 ? `${hours} h` : `${hours} h ${minutes} min`;
}

/** Returns "4 h 30 min" or "1,420 h". */
export function formatHours(durationMs: number, format: AmountFormat): string {
  const hourCount = durationMs / MS_PER_HOUR;
  return hourCount < WHOLE_HOURS_THRESHOLD
    ? formatDuration(durationMs)
    : `${groupDigits(hourCount.toFixed(0), format)} h`;
}
