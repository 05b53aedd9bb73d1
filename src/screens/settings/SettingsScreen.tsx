import type {ReactElement} from 'react';
import {
  AppLockRow,
  type AppLockRowProps,
} from '../../components/appLock/AppLockRow';
import {MembershipCard} from '../../components/settings/MembershipCard';
import {ThemeRow} from '../../components/settings/ThemeRow';
import {ListGroup} from '../../components/ui/ListGroup';
import {ListRow} from '../../components/ui/ListRow';
import {Screen} from '../../components/ui/Screen';
import {ScrollBody} from '../../components/ui/ScrollBody';
import {Text} from '../../components/ui/Text';
import {APP_VERSION} from '../../data/appVersion';
import {
  type Feature,
  getRequiredTierName,
  hasFeature,
  type Tier,
} from '../../domain/membership/tiers';
import {
  isItemActive,
  type RecurringItem,
} from '../../domain/recurring/recurringItem';
import type {ThemePreference} from '../../domain/settings';

type SettingsDestination =
  | 'Membership'
  | 'IncomeSources'
  | 'FixedCosts'
  | 'Categories'
  | 'Currency'
  | 'Backup'
  | 'CsvExport'
  | 'Privacy';

interface SettingsScreenProps {
  tier: Tier;
  /** Both lists are undefined until read. Their own screens report a failed read. */
  incomeSources: readonly RecurringItem[] | undefined;
  fixedCosts: readonly RecurringItem[] | undefined;
  currencyCode: string;
  lastBackupText: string;
  hasAutoBackupFailed: boolean;
  appLock: AppLockRowProps;
  theme: ThemePreference;
  onChangeTheme(theme: ThemePreference): void;
  onOpen(destination: SettingsDestination): void;
}

function formatActiveCount(items: readonly RecurringItem[]): string {
  return items.length === 0
    ? 'None'
    : `${items.filter(isItemActive).length} active`;
}

/** Returns the name of the tier that unlocks feature, or undefined if tier has it. */
function getTierBadge(tier: Tier, feature: Feature): string | undefined {
  return hasFeature(tier, feature) ? undefined : getRequiredTierName(feature);
}

export function SettingsScreen({
  tier,
  incomeSources,
  fixedCosts,
  currencyCode,
  lastBackupText,
  hasAutoBackupFailed,
  appLock,
  theme,
  onChangeTheme,
  onOpen,
}: SettingsScreenProps): ReactElement {
  return (
    <Screen
      title="Settings"
      subtitle="No account. No tracking."
      headerContent={
        <MembershipCard tier={tier} onPress={() => onOpen('Membership')} />
      }>
      <ScrollBody>
        <ListGroup title="Money">
          <ListRow
            icon="briefcase"
            title="Income sources"
            value={incomeSources && formatActiveCount(incomeSources)}
            onPress={() => onOpen('IncomeSources')}
          />
          <ListRow
            icon="repeat"
            title="Fixed costs"
            value={fixedCosts && formatActiveCount(fixedCosts)}
            onPress={() => onOpen('FixedCosts')}
          />
          <ListRow
            icon="grid"
            title="Categories"
            onPress={() => onOpen('Categories')}
          />
          <ListRow
            icon="dollar-sign"
            title="Currency"
            value={currencyCode}
            onPress={() => onOpen('Currency')}
          />
        </ListGroup>
        <ListGroup title="Your data">
          <ListRow
            icon="cloud"
            title="iCloud backup"
            error={hasAutoBackupFailed ? 'Automatic backup failed' : undefined}
            value={
              hasFeature(tier, 'backup') && !hasAutoBackupFailed
                ? lastBackupText
                : undefined
            }
            badge={getTierBadge(tier, 'backup')}
            onPress={() => onOpen('Backup')}
          />
          <ListRow
            icon="share"
            title="Export CSV"
            badge={getTierBadge(tier, 'csvExport')}
            onPress={() => onOpen('CsvExport')}
          />
        </ListGroup>
        <ListGroup title="App">
          <ThemeRow value={theme} onChange={onChangeTheme} />
          <AppLockRow {...appLock} />
          <ListRow
            icon="shield"
            title="Privacy"
            onPress={() => onOpen('Privacy')}
          />
        </ListGroup>
        <Text variant="caption" color="secondaryText" align="center">
          Greenby {APP_VERSION}
        </Text>
      </ScrollBody>
    </Screen>
  );
}
