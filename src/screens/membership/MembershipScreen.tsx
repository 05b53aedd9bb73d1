import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {MembershipHeadline} from '../../components/membership/MembershipHeadline';
import {
  MembershipNotice,
  type MembershipStatus,
} from '../../components/membership/MembershipNotice';
import {TierCard} from '../../components/membership/TierCard';
import {Button} from '../../components/ui/Button';
import {LinkButton} from '../../components/ui/LinkButton';
import {Notice} from '../../components/ui/Notice';
import {Screen} from '../../components/ui/Screen';
import {ScrollBody} from '../../components/ui/ScrollBody';
import {Text} from '../../components/ui/Text';
import type {Offers} from '../../domain/membership/offers';
import type {ProductPrices} from '../../domain/membership/products';
import {
  ACTIVE_SOURCE_LIMIT,
  type Feature,
  FEATURE_TIERS,
  getRequiredTierName,
  type PaidTier,
  type Tier,
} from '../../domain/membership/tiers';
import {spacing} from '../../styles/layout';

/** Each is completed by "with Plus." or "with Pro." */
const LOCK_REASONS: Record<Feature, string> = {
  backup: 'iCloud backup comes',
  annualSummary: 'The annual summary comes',
  insights: 'Insights come',
  autoBackup: 'Daily backups come',
  csvExport: 'CSV export comes',
  unlimitedIncomeSources: `You can have ${ACTIVE_SOURCE_LIMIT} active income sources at a time, or as many as you like`,
};

export interface MembershipRequests {
  prices: ProductPrices;
  isLoadingPrices: boolean;
  purchasingProductId: string | undefined;
  isRestoring: boolean;
  status: MembershipStatus | null;
  onBuy(productId: string): void;
  onRestore(): void;
}

interface MembershipScreenProps extends MembershipRequests {
  tier: Tier;
  offers: Offers;
  /** The feature that led here, for as long as it is locked. */
  lockedFeature: Feature | undefined;
  onOpenPrivacy(): void;
  onBack(): void;
}

export function MembershipScreen({
  tier,
  offers,
  lockedFeature,
  prices,
  isLoadingPrices,
  purchasingProductId,
  isRestoring,
  status,
  onBuy,
  onRestore,
  onOpenPrivacy,
  onBack,
}: MembershipScreenProps): ReactElement {
  const isPurchasing = purchasingProductId !== undefined;
  const requiredTier =
    offers.tier2.kind === 'requiresTier1'
      ? 'tier1'
      : lockedFeature && FEATURE_TIERS[lockedFeature];
  // The tier that the user needs comes first, so its button shows without scrolling.
  const cardTiers: PaidTier[] =
    requiredTier === 'tier2' ? ['tier2', 'tier1'] : ['tier1', 'tier2'];

  return (
    <Screen
      title="Membership"
      onBack={onBack}
      headerContent={<MembershipHeadline tier={tier} />}
      footer={status && <MembershipNotice status={status} tier={tier} />}>
      <ScrollBody>
        {lockedFeature && (
          <Notice
            icon="lock"
            message={`${LOCK_REASONS[lockedFeature]} with ${getRequiredTierName(lockedFeature)}.`}
          />
        )}
        {cardTiers.map(cardTier => (
          <TierCard
            key={cardTier}
            tier={cardTier}
            offer={offers[cardTier]}
            prices={prices}
            isHighlighted={cardTier === (requiredTier ?? 'tier2')}
            isLoadingPrices={isLoadingPrices}
            purchasingProductId={purchasingProductId}
            isDisabled={isPurchasing || isRestoring}
            onBuy={onBuy}
          />
        ))}
        <Button
          label="Restore purchases"
          variant="text"
          isBusy={isRestoring}
          isDisabled={isPurchasing}
          onPress={onRestore}
        />
        <View style={styles.privacy}>
          <Text variant="secondary" color="secondaryText" align="center">
            No subscription. No tracking.
          </Text>
          <LinkButton text="Privacy" onPress={onOpenPrivacy} />
        </View>
      </ScrollBody>
    </Screen>
  );
}

const styles = StyleSheet.create({
  privacy: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    gap: spacing.sm,
  },
});
