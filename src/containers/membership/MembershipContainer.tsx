import type {ReactElement} from 'react';
import {getOffers, listOfferedProductIds} from '../../domain/membership/offers';
import {hasFeature} from '../../domain/membership/tiers';
import type {RootScreenProps} from '../../navigation/routes';
import {MembershipScreen} from '../../screens/membership/MembershipScreen';
import {useAppSelector} from '../../store/hooks';
import {useMembershipRequests} from './useMembershipRequests';

export function MembershipContainer({
  navigation,
  route,
}: RootScreenProps<'Membership'>): ReactElement {
  const entitlement = useAppSelector(state => state.session.entitlement);
  const offers = getOffers(entitlement);
  const requests = useMembershipRequests(
    entitlement,
    listOfferedProductIds(offers),
  );
  const feature = route.params?.feature;

  return (
    <MembershipScreen
      {...requests}
      tier={entitlement.tier}
      offers={offers}
      lockedFeature={
        feature && !hasFeature(entitlement.tier, feature) ? feature : undefined
      }
      onOpenPrivacy={() => navigation.navigate('Privacy')}
      onBack={navigation.goBack}
    />
  );
}
