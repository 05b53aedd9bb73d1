import type {ReactElement, ReactNode} from 'react';
import {View} from 'react-native';
import {useAmountFormat} from '../../contexts/FormatContext';
import {createThemedStyles} from '../../contexts/ThemeContext';
import type {LocalDate} from '../../domain/dates/localDate';
import {
  describeCycleTerms,
  describeUpcomingPeriod,
} from '../../domain/recurring/describeTerms';
import {findPeriodOn, getCurrentTerms} from '../../domain/recurring/periods';
import {
  isItemActive,
  type RecurringItem,
} from '../../domain/recurring/recurringItem';
import {MIN_TOUCH_SIZE, spacing} from '../../styles/layout';
import {Badge} from '../ui/Badge';
import {Card} from '../ui/Card';
import {Icon} from '../ui/Icon';
import {LinkButton} from '../ui/LinkButton';
import {Text} from '../ui/Text';
import {Touchable} from '../ui/Touchable';

interface RecurringItemCardProps {
  item: RecurringItem;
  today: LocalDate;
  icon: ReactNode;
  detail: string;
  onPause(): void;
  onResume(): void;
  onCancelChange(): void;
  onEdit(): void;
  onDelete(): void;
}

export function RecurringItemCard({
  item,
  today,
  icon,
  detail,
  onPause,
  onResume,
  onCancelChange,
  onEdit,
  onDelete,
}: RecurringItemCardProps): ReactElement {
  const styles = useStyles();
  const format = useAmountFormat();
  const isActive = isItemActive(item);
  const upcomingText = describeUpcomingPeriod(item, today, format);
  const hasScheduledChange =
    upcomingText !== null && findPeriodOn(item.periods, today) !== undefined;
  const actions = [
    isActive
      ? ({text: 'Pause', icon: 'pause', onPress: onPause} as const)
      : ({text: 'Resume', icon: 'play', onPress: onResume} as const),
    {text: 'Edit', icon: 'edit-2', onPress: onEdit},
    {text: 'Delete', icon: 'trash-2', onPress: onDelete},
  ] as const;

  return (
    <Card style={styles.card}>
      <View style={styles.summary}>
        {icon}
        <View style={styles.texts}>
          <Text variant="section">{item.name}</Text>
          <Text variant="secondary">
            {describeCycleTerms(getCurrentTerms(item.periods, today), format)}
          </Text>
          <Text variant="caption" color="secondaryText">
            {detail}
          </Text>
          {upcomingText !== null && (
            <Text variant="captionMedium">{upcomingText}</Text>
          )}
          {hasScheduledChange && (
            <LinkButton text="Cancel this change" onPress={onCancelChange} />
          )}
        </View>
        {!isActive && <Badge label="Paused" tone="neutral" />}
      </View>
      <View style={styles.actions}>
        {actions.map(action => (
          <Touchable
            key={action.text}
            label={`${action.text} ${item.name}`}
            onPress={action.onPress}
            style={styles.action}>
            <Icon name={action.icon} size={15} color="accent" />
            <Text variant="label" color="accent" isCompact>
              {action.text}
            </Text>
          </Touchable>
        ))}
      </View>
    </Card>
  );
}

const useStyles = createThemedStyles(colors => ({
  card: {gap: 0, padding: 0},
  summary: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: spacing.md,
    padding: spacing.lg,
  },
  texts: {flex: 1, gap: 2},
  actions: {
    flexDirection: 'row',
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
  action: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    minHeight: MIN_TOUCH_SIZE,
  },
}));
