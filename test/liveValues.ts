import {screen} from '@testing-library/react-native';
import {getAnimatedStyle, isSharedValue} from 'react-native-reanimated';

/** Returns the text that the frame callback last gave an animated figure. */
function getLiveText(testID: string): string {
  const [textNode] = screen
    .getByTestId(testID, {includeHiddenElements: true})
    .findAll(node => isSharedValue(node.props.children));
  return textNode.props.children.get();
}

export const getBalanceText = () => getLiveText('balance-amount');
export const getEarnedText = () => getLiveText('earned-amount');

/** Returns the share of the bar's width that a fill covers. */
export function getFillLength(color: 'green' | 'red'): number {
  return getAnimatedStyle(screen.getByTestId(`${color}-fill`)).transform[0]
    .scaleX;
}
