import {
  type ComponentRef,
  type ReactElement,
  type ReactNode,
  useEffect,
  useRef,
} from 'react';
import type {ScrollView} from 'react-native';
import type {Choice} from '../../components/ui/choice';
import {Screen} from '../../components/ui/Screen';
import {ScrollBody} from '../../components/ui/ScrollBody';
import {SegmentedControl} from '../../components/ui/SegmentedControl';

export type ReportSegment = 'month' | 'year' | 'insights';

const SEGMENT_CHOICES: Choice<ReportSegment>[] = [
  {value: 'month', label: 'Month'},
  {value: 'year', label: 'Year'},
  {value: 'insights', label: 'Insights'},
];

const SUBTITLES: Record<ReportSegment, string> = {
  month: 'Where your money went',
  year: 'Your year in green and red',
  insights: 'What your time is worth',
};

interface ReportScreenProps {
  segment: ReportSegment;
  onChangeSegment(segment: ReportSegment): void;
  /** The content of segment. */
  children: ReactNode;
}

export function ReportScreen({
  segment,
  onChangeSegment,
  children,
}: ReportScreenProps): ReactElement {
  const scrollView = useRef<ComponentRef<typeof ScrollView>>(null);
  // A month can be opened from far down the Year segment.
  useEffect(() => {
    scrollView.current?.scrollTo({y: 0, animated: false});
  }, [segment]);

  return (
    <Screen title="Report" subtitle={SUBTITLES[segment]}>
      <ScrollBody ref={scrollView}>
        <SegmentedControl
          label="Report"
          choices={SEGMENT_CHOICES}
          value={segment}
          onChange={onChangeSegment}
        />
        {children}
      </ScrollBody>
    </Screen>
  );
}
