import {Fragment, type ReactElement} from 'react';
import Svg, {G, Path, Rect} from 'react-native-svg';
import {useTheme} from '../../contexts/ThemeContext';

const VIEW_BOX_WIDTH = 120;
const VIEW_BOX_HEIGHT = 156;
const TORN_EDGE = 'l-7.5 -6 l-7.5 6 '.repeat(8);
const PAPER_PATH = `M0 8 a8 8 0 0 1 8 -8 H112 a8 8 0 0 1 8 8 V156 ${TORN_EDGE} Z`;
const ITEM_ROWS = [
  {y: 50, labelWidth: 48},
  {y: 66, labelWidth: 34},
  {y: 82, labelWidth: 42},
];

export function ReceiptIllustration({width}: {width: number}): ReactElement {
  const {colors} = useTheme();
  return (
    <Svg
      width={width}
      height={(width * VIEW_BOX_HEIGHT) / VIEW_BOX_WIDTH}
      viewBox={`0 0 ${VIEW_BOX_WIDTH} ${VIEW_BOX_HEIGHT}`}>
      <Path d={PAPER_PATH} fill={colors.receiptPaper} />
      <Rect x={8} y={102} width={104} height={30} rx={8} fill={colors.brand} />
      <G strokeWidth={6} strokeLinecap="round" stroke={colors.receiptPrint}>
        <Path d="M42 24 H78" stroke={colors.chartNeutral} />
        {ITEM_ROWS.map(({y, labelWidth}) => (
          <Fragment key={y}>
            <Path d={`M20 ${y} h${labelWidth}`} />
            <Path d={`M86 ${y} H100`} />
          </Fragment>
        ))}
        <Path d="M20 117 H46 M76 117 H100" stroke={colors.onPrimary} />
      </G>
    </Svg>
  );
}
