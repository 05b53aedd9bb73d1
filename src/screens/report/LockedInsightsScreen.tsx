import type {ReactElement} from 'react';
import {LockedInsights} from '../../components/insights/LockedInsights';
import {Screen} from '../../components/ui/Screen';
import {ScrollBody} from '../../components/ui/ScrollBody';

interface LockedInsightsScreenProps {
  title: string;
  onUnlock(): void;
  onBack(): void;
}

export function LockedInsightsScreen({
  title,
  onUnlock,
  onBack,
}: LockedInsightsScreenProps): ReactElement {
  return (
    <Screen title={title} onBack={onBack}>
      <ScrollBody>
        <LockedInsights onUnlock={onUnlock} />
      </ScrollBody>
    </Screen>
  );
}
