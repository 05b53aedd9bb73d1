import {type ReactElement, useEffect} from 'react';
import {View, type ViewProps} from 'react-native';
import {useSetBottomBarHeight} from '../../contexts/BottomBarContext';
import {useLayoutSize} from '../../hooks/useLayoutSize';

/** A view on the bottom edge of a screen, which a toast stays above. */
export function BottomBar(
  props: Pick<ViewProps, 'style' | 'children'>,
): ReactElement {
  const setBottomBarHeight = useSetBottomBarHeight();
  const {height, onLayout} = useLayoutSize();

  useEffect(() => {
    setBottomBarHeight(height);
    return () => setBottomBarHeight(0);
  }, [height, setBottomBarHeight]);

  return <View onLayout={onLayout} {...props} />;
}
