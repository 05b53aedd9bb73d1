import {useEffect, useState} from 'react';
import {AccessibilityInfo} from 'react-native';
import {useServices} from '../contexts/ServicesContext';

export function useIsScreenReaderEnabled(): boolean {
  const {screenReader} = useServices();
  const [isEnabled, setIsEnabled] = useState(false);
  useEffect(() => {
    screenReader.isScreenReaderEnabled().then(setIsEnabled);
    const subscription = AccessibilityInfo.addEventListener(
      'screenReaderChanged',
      setIsEnabled,
    );
    return () => subscription.remove();
  }, [screenReader]);
  return isEnabled;
}
