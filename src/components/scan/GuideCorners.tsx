import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import Svg, {Path} from 'react-native-svg';
import {useTheme} from '../../contexts/ThemeContext';
import type {ColorName} from '../../styles/colors';
import {radius} from '../../styles/layout';

const CORNER_SIZE = 44;
const STROKE_WIDTH = 4;
const INSET = STROKE_WIDTH / 2;
const TOP_LEFT_PATH = [
  `M${INSET} ${CORNER_SIZE - INSET}`,
  `V${INSET + radius.sheet}`,
  `a${radius.sheet} ${radius.sheet} 0 0 1 ${radius.sheet} ${-radius.sheet}`,
  `H${CORNER_SIZE - INSET}`,
].join(' ');

const CORNERS = [
  {rotate: '0deg', position: {top: -INSET, left: -INSET}},
  {rotate: '90deg', position: {top: -INSET, right: -INSET}},
  {rotate: '180deg', position: {bottom: -INSET, right: -INSET}},
  {rotate: '270deg', position: {bottom: -INSET, left: -INSET}},
];

/** Four brackets on the corners of the parent view. */
export function GuideCorners({color}: {color: ColorName}): ReactElement {
  const {colors} = useTheme();
  return (
    <>
      {CORNERS.map(({rotate, position}) => (
        <View
          key={rotate}
          style={[styles.corner, position, {transform: [{rotate}]}]}>
          <Svg width={CORNER_SIZE} height={CORNER_SIZE}>
            <Path
              d={TOP_LEFT_PATH}
              fill="none"
              stroke={colors[color]}
              strokeWidth={STROKE_WIDTH}
              strokeLinecap="round"
            />
          </Svg>
        </View>
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  corner: {position: 'absolute'},
});
