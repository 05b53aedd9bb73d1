import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {TimelineScreen} from '../../screens/report/TimelineScreen';
import {usePagedEntries} from '../entries/usePagedEntries';
import {InsightsGate} from './InsightsGate';

function UnlockedTimeline(): ReactElement {
  const navigation = useNavigation();
  const pagedEntries = usePagedEntries({});
  return (
    <TimelineScreen
      pagedEntries={pagedEntries}
      onAddEntry={() => navigation.navigate('QuickEntry')}
      onBack={navigation.goBack}
    />
  );
}

export function TimelineContainer(): ReactElement {
  return (
    <InsightsGate title="Timeline" topic="timeline">
      <UnlockedTimeline />
    </InsightsGate>
  );
}
