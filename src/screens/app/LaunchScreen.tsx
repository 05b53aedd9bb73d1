import type {ReactElement} from 'react';
import {View} from 'react-native';
import {createThemedStyles} from '../../contexts/ThemeContext';

/** Continues the native launch screen's indigo, which suits either theme. */
export function LaunchScreen(): ReactElement {
  const styles = useStyles();
  return <View style={styles.screen} />;
}

const useStyles = createThemedStyles(colors => ({
  screen: {flex: 1, backgroundColor: colors.header},
}));
