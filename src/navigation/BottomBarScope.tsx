import {useIsFocused} from '@react-navigation/native';
import {type ReactElement, type ReactNode, useEffect, useState} from 'react';
import {
  BottomBarContext,
  useSetBottomBarHeight,
} from '../contexts/BottomBarContext';

/** Holds the bottom bar height of one screen, and forwards it while that screen is focused. */
export function BottomBarScope({
  children,
}: {
  children: ReactNode;
}): ReactElement {
  const setBottomBarHeight = useSetBottomBarHeight();
  const isFocused = useIsFocused();
  const [height, setHeight] = useState(0);

  useEffect(() => {
    if (isFocused) {
      setBottomBarHeight(height);
    }
  }, [height, isFocused, setBottomBarHeight]);

  return <BottomBarContext value={setHeight}>{children}</BottomBarContext>;
}
