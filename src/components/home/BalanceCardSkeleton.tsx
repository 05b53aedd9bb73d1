import type {ReactElement} from 'react';
import {View} from 'react-native';
import {createThemedStyles} from '../../contexts/ThemeContext';
import {radius} from '../../styles/layout';
import {HeaderCard} from '../ui/HeaderCard';

/** Has BalanceCard's height, so that the header does not jump when data arrives. */
export function BalanceCardSkeleton(): ReactElement {
  const styles = useStyles();
  return (
    <HeaderCard>
      <View style={styles.column}>
        <View style={[styles.block, styles.label]} />
        <View style={[styles.block, styles.figure]} />
        <View style={styles.block} />
        <View style={styles.block} />
      </View>
    </HeaderCard>
  );
}

const useStyles = createThemedStyles(colors => ({
  column: {height: 205, justifyContent: 'space-around'},
  block: {
    height: 36,
    borderRadius: radius.control,
    backgroundColor: colors.barTrack,
  },
  label: {width: '35%', height: 16},
  figure: {width: '60%', height: 48},
}));
