import type {ReactElement} from 'react';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import type {Tier} from '../../domain/membership/tiers';
import {SHORT_SCREEN_HEIGHT, spacing} from '../../styles/layout';
import {Text} from '../ui/Text';

const OFFER_HEADLINE = {
  sentences: ['Pay once.', 'Keep it for life.'],
  caption: 'The bar, calendar and monthly report stay free.',
};

const OWNER_HEADLINE = {
  sentences: ['Pro is yours.', 'For life.'],
  caption: 'Everything is unlocked. Thank you!',
};

export function MembershipHeadline({tier}: {tier: Tier}): ReactElement {
  const {height, fontScale} = useWindowDimensions();
  // The header does not scroll, so it must leave room for the cards.
  const isCondensed = height / fontScale < SHORT_SCREEN_HEIGHT;
  const {sentences, caption} =
    tier === 'tier2' ? OWNER_HEADLINE : OFFER_HEADLINE;
  return (
    <View style={styles.headline}>
      <Text
        variant={isCondensed ? 'section' : 'figure'}
        color="onPrimary"
        isCompact>
        {sentences.join(isCondensed ? ' ' : '\n')}
      </Text>
      <Text variant="secondary" color="headerSecondaryText" isCompact>
        {caption}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  headline: {gap: spacing.xs},
});
