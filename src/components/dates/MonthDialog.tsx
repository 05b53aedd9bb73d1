import {type ReactElement, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {formatDate} from '../../domain/dates/formatDate';
import {
  getYear,
  listMonths,
  type YearMonth,
} from '../../domain/dates/localDate';
import {spacing} from '../../styles/layout';
import {Chip} from '../ui/Chip';
import {Dialog} from '../ui/Dialog';
import {YearPicker} from './YearPicker';

interface MonthDialogProps {
  month: YearMonth;
  lastMonth: YearMonth;
  onChange(month: YearMonth): void;
  onClose(): void;
}

export function MonthDialog({
  month,
  lastMonth,
  onChange,
  onClose,
}: MonthDialogProps): ReactElement {
  const [year, setYear] = useState(getYear(month));
  return (
    <Dialog title="Choose a month" onDismiss={onClose}>
      <YearPicker
        year={year}
        lastYear={getYear(lastMonth)}
        onChange={setYear}
      />
      <View role="radiogroup" aria-label="Month" style={styles.grid}>
        {listMonths(year).map(choice => (
          <Chip
            key={choice}
            role="radio"
            label={formatDate(choice, 'monthYear')}
            text={formatDate(choice, 'shortMonth')}
            flexBasis="30%"
            isSelected={choice === month}
            isDisabled={choice > lastMonth}
            onPress={() => {
              onChange(choice);
              onClose();
            }}
          />
        ))}
      </View>
    </Dialog>
  );
}

const styles = StyleSheet.create({
  grid: {flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm},
});
