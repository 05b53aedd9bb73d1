import {screen} from '@testing-library/react-native';
import {getAnimatedStyle, isSharedValue} from 'react-native-reanimated';

/** Returns the text that the frame callback last gave the balance figure. */
export function getBalanceText(): string {
  const [textNode] = screen
    .getByTestId('balance-amount', {includeHiddenElements: true})
    .findAll(node => isSharedValue(node.props.children));
  return textNode.props.children.get();
}

/** Returns the share of the bar's width that a fill covers. */
export function getFillLength(color: 'green' | 'red'): number {
  return getAnimatedStyle(screen.getByTestId(`${color}-fill`)).transform[0]
    .scaleX;
}
