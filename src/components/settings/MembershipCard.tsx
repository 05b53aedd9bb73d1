import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {type Tier, TIER_NAMES} from '../../domain/membership/tiers';
import {spacing} from '../../styles/layout';
import {HeaderCard} from '../ui/HeaderCard';
import {Icon} from '../ui/Icon';
import {IconCircle} from '../ui/IconCircle';
import {Text} from '../ui/Text';
import {Touchable} from '../ui/Touchable';

interface MembershipCardProps {
  tier: Tier;
  onPress(): void;
}

export function MembershipCard({
  tier,
  onPress,
}: MembershipCardProps): ReactElement {
  const title = `Greenby ${TIER_NAMES[tier]}`;
  const description =
    tier === 'free'
      ? `Pay once for ${TIER_NAMES.tier1} or ${TIER_NAMES.tier2}`
      : 'Yours for life';
  return (
    <Touchable
      label={`Membership, ${title}`}
      accessibilityHint={description}
      onPress={onPress}>
      <HeaderCard>
        <View style={styles.row}>
          <IconCircle icon="award" tone="header" size={40} />
          <View style={styles.texts}>
            <Text variant="section" color="onPrimary" isCompact>
              {title}
            </Text>
            <Text variant="secondary" color="headerLabel" isCompact>
              {description}
            </Text>
          </View>
          <Icon name="chevron-right" size={18} color="onPrimary" />
        </View>
      </HeaderCard>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center', gap: spacing.md},
  texts: {flex: 1},
});
