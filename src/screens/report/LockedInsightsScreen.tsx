import type {ReactElement} from 'react';
import {
  type InsightsTopic,
  LockedInsights,
} from '../../components/insights/LockedInsights';
import {Screen} from '../../components/ui/Screen';
import {ScrollBody} from '../../components/ui/ScrollBody';

interface LockedInsightsScreenProps {
  title: string;
  subtitle?: string;
  topic: InsightsTopic;
  onUnlock(): void;
  onBack(): void;
}

export function LockedInsightsScreen({
  title,
  subtitle,
  topic,
  onUnlock,
  onBack,
}: LockedInsightsScreenProps): ReactElement {
  return (
    <Screen title={title} subtitle={subtitle} onBack={onBack}>
      <ScrollBody>
        <LockedInsights topic={topic} onUnlock={onUnlock} />
      </ScrollBody>
    </Screen>
  );
}
