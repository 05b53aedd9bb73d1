import {Fragment, type ReactElement} from 'react';
import {Circle, Path, Rect} from 'react-native-svg';
import {useTheme} from '../../contexts/ThemeContext';
import {CATEGORY_COLORS} from '../../data/categoryColors';
import {lightenColor} from '../../styles/colorMath';
import {LockedFeature} from '../membership/LockedFeature';
import {Illustration} from '../report/Illustration';

const TRACK = {x: 96, width: 180, height: 10, rx: 5};
const EXAMPLE_BARS = [
  {y: 2, width: 150, color: CATEGORY_COLORS.cyan},
  {y: 21, width: 112, color: CATEGORY_COLORS.orange},
  {y: 40, width: 76, color: CATEGORY_COLORS.violet},
  {y: 59, width: 40, color: CATEGORY_COLORS.pink},
];

const TOPICS = {
  hourlyRate: {
    icon: 'zap',
    title: 'What is your hour worth?',
    message: 'See your spending as time.',
  },
  categoryTrend: {
    icon: 'trending-up',
    title: 'See this category’s trend',
    message: 'Compare its last 12 months.',
  },
  timeline: {
    icon: 'list',
    title: 'See every entry',
    message: 'Your whole history in one list.',
  },
} as const;

export type InsightsTopic = keyof typeof TOPICS;

interface LockedInsightsProps {
  /** The part of Insights that the user tried to open. */
  topic?: InsightsTopic;
  onUnlock(): void;
}

export function LockedInsights({
  topic = 'hourlyRate',
  onUnlock,
}: LockedInsightsProps): ReactElement {
  const {colors} = useTheme();
  return (
    <LockedFeature
      feature="insights"
      {...TOPICS[topic]}
      benefits={[
        'Your hourly rate and income mix',
        'Each category’s hours and trend',
        'A timeline of every entry',
      ]}
      onUnlock={onUnlock}>
      <Illustration>
        <Circle
          cx={36}
          cy={36}
          r={31}
          fill="none"
          stroke={colors.headerControl}
          strokeWidth={8}
        />
        <Path
          d="M36 5a31 31 0 1 1-29.5 40.6"
          fill="none"
          stroke={colors.headerLabel}
          strokeWidth={8}
          strokeLinecap="round"
        />
        <Path
          d="M36 20v16l11 7"
          fill="none"
          stroke={colors.onPrimary}
          strokeWidth={3}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
        {EXAMPLE_BARS.map(({y, width, color}) => (
          <Fragment key={y}>
            <Rect {...TRACK} y={y} fill={colors.headerControl} />
            <Rect
              {...TRACK}
              y={y}
              width={width}
              fill={lightenColor(color, 0.3)}
            />
          </Fragment>
        ))}
      </Illustration>
    </LockedFeature>
  );
}
