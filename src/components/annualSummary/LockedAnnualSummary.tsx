import type {ReactElement} from 'react';
import {Rect} from 'react-native-svg';
import {useTheme} from '../../contexts/ThemeContext';
import {LockedFeature} from '../membership/LockedFeature';
import {Illustration} from '../report/Illustration';

const CELL_PITCH = 18.6;
const CELL_SIZE = 15.5;
/** Shade levels from 1 to 4. A negative level is a red day. */
const EXAMPLE_ROWS = [
  [2, 3, 1, -2, 3, 4, 2, 3, -1, 2, 4, 3, 4, 2, 4],
  [1, -3, 2, 3, 2, 1, 4, 2, 3, 4, -2, 4, 3, 4, 4],
  [-1, 2, 3, 1, 4, -4, 2, 3, 4, 2, 3, 4, 2, 4, 3],
  [2, 1, -2, 2, 3, 2, 3, -1, 2, 3, 4, 2, 4, 3, 4],
];

export function LockedAnnualSummary({
  onUnlock,
}: {
  onUnlock(): void;
}): ReactElement {
  const {colors} = useTheme();
  return (
    <LockedFeature
      feature="annualSummary"
      icon="award"
      title="Your year at a glance"
      message="Every day of the year on one page."
      benefits={[
        'Yearly totals and savings rate',
        'Your green and red days, counted',
        'Top categories and your best month',
      ]}
      onUnlock={onUnlock}>
      <Illustration>
        {EXAMPLE_ROWS.flatMap((levels, rowIndex) =>
          levels.map((level, columnIndex) => (
            <Rect
              key={`${rowIndex}/${columnIndex}`}
              x={columnIndex * CELL_PITCH}
              y={rowIndex * CELL_PITCH}
              width={CELL_SIZE}
              height={CELL_SIZE}
              rx={4}
              fill={level > 0 ? colors.headerPositive : colors.headerNegative}
              opacity={0.2 + 0.2 * Math.abs(level)}
            />
          )),
        )}
      </Illustration>
    </LockedFeature>
  );
}
