import type {ReactElement, ReactNode} from 'react';
import {type Feature, getRequiredTierName} from '../../domain/membership/tiers';
import {CheckList} from '../ui/CheckList';
import type {IconName} from '../ui/Icon';
import {StateMessage} from '../ui/StateMessage';

interface LockedFeatureProps {
  feature: Feature;
  icon: IconName;
  title: string;
  message: string;
  benefits: readonly string[];
  /** An illustration, shown above the benefits. */
  children?: ReactNode;
  onUnlock(): void;
}

export function LockedFeature({
  feature,
  benefits,
  children,
  onUnlock,
  ...messageProps
}: LockedFeatureProps): ReactElement {
  const tierName = getRequiredTierName(feature);
  return (
    <StateMessage
      {...messageProps}
      action={{
        label: `Unlock with ${tierName}`,
        icon: 'lock',
        onPress: onUnlock,
      }}>
      {children}
      <CheckList items={benefits} />
    </StateMessage>
  );
}
