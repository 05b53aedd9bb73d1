import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {useAmountFormat} from '../../contexts/FormatContext';
import {formatAmount} from '../../domain/money/formatAmount';
import {formatPercent} from '../../domain/money/formatNumber';
import type {Insights} from '../../domain/reports/insights';
import {spacing} from '../../styles/layout';
import {CategoryShareRow} from '../report/CategoryShareRow';
import {Figure} from '../report/Figure';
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
      <View style={styles.figures}>
        <Figure
          label="All income"
          value={formatAmount(insights.incomeMinor, format)}
          style={styles.income}
        />
        <Figure
          label="Extra income"
          value={formatPercent(insights.extraIncomeRatio, format)}
          align="right"
          style={styles.extraIncome}
        />
      </View>
      {insights.sourceShares.map(({id, label, color, amountMinor, ratio}) => (
        <ShareRow
          key={id}
          leading={<IconCircle icon="briefcase" />}
          name={label}
          color={color}
          ratio={ratio}
          valueText={formatAmount(amountMinor, format)}
          detailText={formatPercent(ratio, format)}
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

const styles = StyleSheet.create({
  figures: {flexDirection: 'row', gap: spacing.sm},
  income: {flex: 1},
  extraIncome: {width: 112},
});
