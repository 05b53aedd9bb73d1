import type {ReactElement} from 'react';
import {View} from 'react-native';
import {createThemedStyles} from '../../contexts/ThemeContext';
import {AUTO_BACKUP_LIMIT} from '../../domain/backup/rotation';
import type {Offer} from '../../domain/membership/offers';
import {
  PRODUCT_IDS,
  type ProductPrices,
} from '../../domain/membership/products';
import {type PaidTier, TIER_NAMES} from '../../domain/membership/tiers';
import {spacing} from '../../styles/layout';
import {Badge} from '../ui/Badge';
import {Button} from '../ui/Button';
import {Card} from '../ui/Card';
import {CheckList} from '../ui/CheckList';
import {Text} from '../ui/Text';

const TIER_BENEFITS: Record<PaidTier, string[]> = {
  tier1: ['Back up to your own iCloud', 'Annual summary'],
  tier2: [
    'Everything in Plus',
    'Earning power and detail views',
    `Daily backups, the last ${AUTO_BACKUP_LIMIT} kept`,
    'CSV export',
    'Unlimited income sources',
  ],
};

const FOOTNOTES: Partial<Record<Offer['kind'], string>> = {
  upgrade: 'You pay only the difference. Nothing renews.',
  requiresTier1: 'Your Pro upgrade needs Plus. Buy Plus to get Pro back.',
};

const HIGHLIGHT_BORDER_WIDTH = 2;

interface TierCardProps {
  tier: PaidTier;
  offer: Offer;
  prices: ProductPrices;
  isHighlighted: boolean;
  isLoadingPrices: boolean;
  /** The product whose purchase is in progress, on this card or the other. */
  purchasingProductId: string | undefined;
  isDisabled: boolean;
  onBuy(productId: string): void;
}

function OfferSummary({
  offer,
  fullPrice,
}: {
  offer: Offer;
  fullPrice: string | undefined;
}): ReactElement | null {
  switch (offer.kind) {
    case 'owned':
      return <Badge label="Owned" tone="positive" icon="check" />;
    case 'included':
      return <Badge label="Included in Pro" tone="positive" icon="check" />;
    case 'requiresTier1':
      return <Badge label="Needs Plus" />;
    case 'buy':
      return (
        <Text variant="secondary" color="secondaryText">
          One payment
        </Text>
      );
    case 'upgrade':
      return fullPrice === undefined ? null : (
        <Text variant="secondary" color="secondaryText">
          {fullPrice} on its own
        </Text>
      );
  }
}

function PurchaseButton({
  tier,
  offer,
  prices,
  isHighlighted,
  isLoadingPrices,
  purchasingProductId,
  isDisabled,
  onBuy,
}: TierCardProps): ReactElement | null {
  if (!('productId' in offer)) {
    return null;
  }
  const price = prices[offer.productId];
  const action =
    offer.kind === 'upgrade' ? 'Upgrade' : `Buy ${TIER_NAMES[tier]}`;
  const label = price === undefined ? action : `${action} for ${price}`;
  const isBusy = isLoadingPrices || purchasingProductId === offer.productId;
  return (
    <Button
      label={isLoadingPrices ? 'Loading price' : label}
      variant={isHighlighted ? 'primary' : 'secondary'}
      isBusy={isBusy}
      isDisabled={!isBusy && (isDisabled || price === undefined)}
      onPress={() => onBuy(offer.productId)}
    />
  );
}

export function TierCard(props: TierCardProps): ReactElement {
  const {tier, offer, prices, isHighlighted} = props;
  const styles = useStyles();
  const footnote = FOOTNOTES[offer.kind];
  return (
    <Card style={isHighlighted && styles.highlighted}>
      <View style={styles.titleRow}>
        <Text variant="sheetTitle" role="heading">
          {TIER_NAMES[tier]}
        </Text>
        <OfferSummary offer={offer} fullPrice={prices[PRODUCT_IDS[tier]]} />
      </View>
      <CheckList items={TIER_BENEFITS[tier]} />
      <PurchaseButton {...props} />
      {footnote !== undefined && (
        <Text variant="caption" color="secondaryText" align="center">
          {footnote}
        </Text>
      )}
    </Card>
  );
}

const useStyles = createThemedStyles(colors => ({
  highlighted: {
    padding: spacing.lg - HIGHLIGHT_BORDER_WIDTH,
    borderWidth: HIGHLIGHT_BORDER_WIDTH,
    borderColor: colors.brand,
  },
  titleRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.md,
  },
}));
