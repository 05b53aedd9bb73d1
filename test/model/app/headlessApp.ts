import {createOffsetReader} from '../../../dev/fakes/zonedClock';
import {getLocalNow} from '../../../src/domain/dates/localTime';
import {createAmountFormat} from '../../../src/domain/money/amountFormat';
import {getCurrency} from '../../../src/domain/money/currencies';
import {openStore} from '../../../src/store/openStore';
import {setToday} from '../../../src/store/sessionSlice';
import {createTestDevice} from '../../testDevice';
import {type ReferenceClock, TIME_ZONES} from '../reference/calendar';

const OFFSET_READERS = Object.fromEntries(
  TIME_ZONES.map(timeZone => [timeZone, createOffsetReader(timeZone)]),
);

/** The real store on a test device, with nothing rendered. */
export type HeadlessApp = Awaited<ReturnType<typeof launchHeadlessApp>>;

export async function launchHeadlessApp() {
  const {connection, services} = await createTestDevice({tier: 'tier2'});
  return {connection, services, store: await openStore(services)};
}

/** Sets the phone's clock, and the store's date as useDeviceSync does. */
export function setDeviceClock(
  {services: {clock}, store}: HeadlessApp,
  {nowMs, timeZone}: ReferenceClock,
) {
  // Jest's clock is not used, because it advances between a backup's chunks.
  clock.getNowMs = () => nowMs;
  clock.getUtcOffsetMinutes = OFFSET_READERS[timeZone];
  store.dispatch(setToday(getLocalNow(clock).localDate));
}

export function getAmountFormat({store}: HeadlessApp) {
  const {settings, region} = store.getState().session;
  return createAmountFormat(
    getCurrency(settings.currencyCode),
    settings.storedMinorDigits,
    region,
  );
}

/** Returns the text that a user types for amountMills, such as "12.5". */
export function formatTypedAmount(amountMills: number) {
  return String(amountMills / 1000);
}
