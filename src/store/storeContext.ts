import type {Database} from '../database/database';
import type {Services} from '../services/services';

/** The extra argument of every thunk and endpoint. */
export interface StoreContext {
  database: Database;
  services: Services;
}
