import type {ReactElement} from 'react';
import {useAmountFormat} from '../../contexts/FormatContext';
import {formatAmount} from '../../domain/money/formatAmount';
import {
  formatFixedPercent,
  formatPercent,
} from '../../domain/money/formatNumber';
import type {Insights} from '../../domain/reports/insights';
import {CategoryShareRow} from '../report/CategoryShareRow';
import {FigurePair} from '../report/FigurePair';
import type {ReportActions} from '../report/reportActions';
import {ShareRow} from '../report/ShareRow';
import {Card} from '../ui/Card';
import {IconCircle} from '../ui/IconCircle';

interface IncomeSharesCardProps {
  insights: Insights;
  actions: Pick<ReportActions, 'onOpenIncome' | 'onOpenCategory'>;
}

export function IncomeSharesCard({
  insights,
  actions,
}: IncomeSharesCardProps): ReactElement {
  const format = useAmountFormat();
  return (
    <Card title="Where it came from">
      <FigurePair
        amount={{
          label: 'All income',
          value: formatAmount(insights.incomeMinor, format),
        }}
        percentage={{
          label: 'Extra income',
          value: formatPercent(insights.extraIncomeRatio, format),
        }}
      />
      {insights.sourceShares.map(({id, label, color, amountMinor, ratio}) => (
        <ShareRow
          key={id}
          leading={<IconCircle icon="briefcase" />}
          name={label}
          color={color}
          ratio={ratio}
          valueText={formatAmount(amountMinor, format)}
          detailText={formatFixedPercent(ratio, format)}
          onPress={actions.onOpenIncome}
        />
      ))}
      {insights.extraIncomeShares.map(share => (
        <CategoryShareRow
          key={share.category.id}
          share={share}
          onOpenCategory={actions.onOpenCategory}
        />
      ))}
    </Card>
  );
}
