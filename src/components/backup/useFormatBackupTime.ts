import {useRegion} from '../../contexts/FormatContext';
import {useServices} from '../../contexts/ServicesContext';
import {formatRelativeDate, formatTime} from '../../domain/dates/formatDate';
import {getLocalDateTime, getLocalNow} from '../../domain/dates/localTime';

/** Returns a function that gives "Today, 16:00" or "3 Jan, 4:00 PM". */
export function useFormatBackupTime(): (epochMs: number) => string {
  const {clock} = useServices();
  const {uses24HourClock} = useRegion();
  return epochMs => {
    const {localDate, msOfDay} = getLocalDateTime(epochMs, clock);
    const dateText = formatRelativeDate(
      localDate,
      getLocalNow(clock).localDate,
    );
    return `${dateText}, ${formatTime(msOfDay, uses24HourClock)}`;
  };
}
