import type {RegionSettings} from '../../domain/settings';

export interface Region {
  getRegionSettings(): RegionSettings;
}
