import {openDatabase} from '../database/database';
import {initializeLedger} from '../database/operations/initializeLedger';
import {readHomeSummary} from '../database/operations/readHomeSummary';
import {getLocalNow} from '../domain/dates/localTime';
import type {HomeSummary} from '../domain/reports/homeSummary';
import {loadPreferences} from '../services/preferences/preferenceStorage';
import type {Services} from '../services/services';
import {ledgerApi} from './ledgerApi';
import type {SessionState} from './sessionSlice';
import {type AppStore, createAppStore} from './store';
import type {StoreContext} from './storeContext';

interface LaunchData {
  session: SessionState;
  /** Null if the read failed. Home then shows the error, and Backup stays reachable. */
  homeSummary: HomeSummary | null;
}

async function loadLaunchData({
  database,
  services,
}: StoreContext): Promise<LaunchData> {
  const region = services.region.getRegionSettings();
  const preferences = await loadPreferences(services.preferenceStorage);
  const today = getLocalNow(services.clock).localDate;
  return database.runTransaction(async repositories => {
    await initializeLedger(repositories, region.currencyCode);
    const homeSummary = await readHomeSummary(repositories, today).catch(
      () => null,
    );
    const session = {
      settings: await repositories.settings.getSettings(),
      categories:
        homeSummary?.todayAggregate.categories ??
        (await repositories.categories.listAll()),
      entitlement: await repositories.entitlement.getEntitlement(),
      preferences,
      region,
      today,
    };
    return {session, homeSummary};
  });
}

/**
 * Opens the database and loads the session and Home, so that the first screen
 * needs no loading state. Safe to retry.
 */
export async function openStore(services: Services): Promise<AppStore> {
  const connection = await services.openSqlConnection();
  try {
    const context = {database: await openDatabase(connection), services};
    const {session, homeSummary} = await loadLaunchData(context);
    const store = createAppStore(context, session);
    if (homeSummary) {
      // Freezing stops Immer from walking every row.
      const value = Object.freeze(homeSummary);
      store.dispatch(
        ledgerApi.util.upsertQueryEntries([
          {endpointName: 'getHomeSummary', arg: session.today, value},
        ]),
      );
    }
    return store;
  } catch (error) {
    connection.close();
    throw error;
  }
}
