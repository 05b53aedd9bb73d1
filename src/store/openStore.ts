import {openDatabase} from '../database/database';
import {initializeLedger} from '../database/operations/initializeLedger';
import {getLocalNow} from '../domain/dates/localTime';
import {loadPreferences} from '../services/preferences/preferenceStorage';
import type {Services} from '../services/services';
import type {SessionState} from './sessionSlice';
import {type AppStore, createAppStore} from './store';
import type {StoreContext} from './storeContext';

async function loadSession({
  database,
  services,
}: StoreContext): Promise<SessionState> {
  const region = services.region.getRegionSettings();
  const preferences = await loadPreferences(services.preferenceStorage);
  return database.runTransaction(async repositories => {
    await initializeLedger(repositories, region.currencyCode);
    return {
      settings: await repositories.settings.getSettings(),
      categories: await repositories.categories.listAll(),
      entitlement: await repositories.entitlement.getEntitlement(),
      preferences,
      region,
      today: getLocalNow(services.clock).localDate,
    };
  });
}

/** Opens the database and loads what the first screen needs. Safe to retry. */
export async function openStore(services: Services): Promise<AppStore> {
  const connection = await services.openSqlConnection();
  try {
    const context = {database: await openDatabase(connection), services};
    return createAppStore(context, await loadSession(context));
  } catch (error) {
    connection.close();
    throw error;
  }
}
