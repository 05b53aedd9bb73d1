import {createRequiredContext} from './createRequiredContext';

/** Receives the height of a screen's tab bar or footer, or 0 when it has none. */
export const [BottomBarContext, useSetBottomBarHeight] =
  createRequiredContext<(height: number) => void>('BottomBarContext');
