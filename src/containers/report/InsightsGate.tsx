import {useNavigation} from '@react-navigation/native';
import type {ReactNode} from 'react';
import type {InsightsTopic} from '../../components/insights/LockedInsights';
import {LockedInsightsScreen} from '../../screens/report/LockedInsightsScreen';
import {useHasFeature} from '../../store/hooks';

interface InsightsGateProps {
  title: string;
  subtitle?: string;
  topic: InsightsTopic;
  children: ReactNode;
}

/** Mounts children, and so runs their queries, only while the tier has insights. */
export function InsightsGate({
  children,
  ...screenProps
}: InsightsGateProps): ReactNode {
  const navigation = useNavigation();
  const hasInsights = useHasFeature('insights');
  if (hasInsights) {
    return children;
  }
  return (
    <LockedInsightsScreen
      {...screenProps}
      onUnlock={() => navigation.navigate('Membership', {feature: 'insights'})}
      onBack={navigation.goBack}
    />
  );
}
