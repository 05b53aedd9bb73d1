import {useCallback, useState} from 'react';
import type {LayoutChangeEvent} from 'react-native';

interface LayoutSize {
  /** Both are 0 until the first layout. */
  width: number;
  height: number;
  onLayout(event: LayoutChangeEvent): void;
}

export function useLayoutSize(): LayoutSize {
  const [size, setSize] = useState({width: 0, height: 0});
  const onLayout = useCallback((event: LayoutChangeEvent) => {
    const {width, height} = event.nativeEvent.layout;
    // A screen under another one can be laid out with no size.
    if (width > 0) {
      setSize({width, height});
    }
  }, []);
  return {...size, onLayout};
}
