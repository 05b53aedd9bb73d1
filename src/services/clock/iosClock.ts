import type {Clock} from '../../domain/dates/localTime';
import NativeSystemCalendar from '../specs/NativeSystemCalendar';

export const iosClock: Clock = {
  getNowMs: () => Date.now(),
  getUtcOffsetMinutes: epochMs =>
    NativeSystemCalendar.getUtcOffsetMinutes(epochMs),
};
