import type {ReactElement} from 'react';
import {useAmountFormat} from '../../contexts/FormatContext';
import {formatHours} from '../../domain/dates/formatDuration';
import {formatAmount} from '../../domain/money/formatAmount';
import {formatFixedPercent} from '../../domain/money/formatNumber';
import type {CategoryShare} from '../../domain/reports/categoryShares';
import {calculateEarningMs} from '../../domain/reports/insights';
import {CategoryIcon} from '../categories/CategoryIcon';
import {ShareRow} from './ShareRow';

interface CategoryShareRowProps {
  share: CategoryShare;
  /** With a rate, the row leads with the hours that earn the amount. */
  hourlyRateMinor?: number | null;
  onOpenCategory(categoryId: string): void;
}

export function CategoryShareRow({
  share: {category, amountMinor, ratio},
  hourlyRateMinor = null,
  onOpenCategory,
}: CategoryShareRowProps): ReactElement {
  const format = useAmountFormat();
  const amountText = formatAmount(amountMinor, format);
  const texts =
    hourlyRateMinor === null
      ? {valueText: amountText, detailText: formatFixedPercent(ratio, format)}
      : {
          valueText: formatHours(
            calculateEarningMs(amountMinor, hourlyRateMinor),
            format,
          ),
          detailText: amountText,
        };
  return (
    <ShareRow
      {...texts}
      leading={<CategoryIcon category={category} />}
      name={category.name}
      color={category.color}
      ratio={ratio}
      onPress={() => onOpenCategory(category.id)}
    />
  );
}
