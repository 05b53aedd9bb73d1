import type {ReactElement} from 'react';
import {View} from 'react-native';
import {createThemedStyles} from '../../contexts/ThemeContext';
import {radius} from '../../styles/layout';
import {HeaderCard} from '../ui/HeaderCard';

/** Has DayBalanceCard's height, so that the header does not jump when data arrives. */
export function DayBalanceCardSkeleton(): ReactElement {
  const styles = useStyles();
  return (
    <HeaderCard footer={<View style={[styles.block, styles.stats]} />}>
      <View style={[styles.block, styles.figure]} />
    </HeaderCard>
  );
}

const useStyles = createThemedStyles(colors => ({
  block: {borderRadius: radius.control, backgroundColor: colors.barTrack},
  figure: {width: '60%', height: 52, marginVertical: 6},
  stats: {height: 38},
}));
