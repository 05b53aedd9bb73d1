import {type ReactElement, type ReactNode, useMemo} from 'react';
import {useWindowDimensions} from 'react-native';
import {
  SafeAreaFrameContext,
  SafeAreaInsetsContext,
} from 'react-native-safe-area-context';
import {SHORT_SCREEN_HEIGHT} from '../../src/styles/layout';

const NOTCH_INSETS = {top: 47, bottom: 34, left: 0, right: 0};
const HOME_BUTTON_INSETS = {top: 20, bottom: 0, left: 0, right: 0};

/** Provides the insets of the iPhone whose height is nearest to the window's. */
export function FakeSafeAreaProvider({
  children,
}: {
  children: ReactNode;
}): ReactElement {
  const {width, height} = useWindowDimensions();
  const frame = useMemo(() => ({x: 0, y: 0, width, height}), [width, height]);
  return (
    <SafeAreaFrameContext value={frame}>
      <SafeAreaInsetsContext
        value={
          height < SHORT_SCREEN_HEIGHT ? HOME_BUTTON_INSETS : NOTCH_INSETS
        }>
        {children}
      </SafeAreaInsetsContext>
    </SafeAreaFrameContext>
  );
}
