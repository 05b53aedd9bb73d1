import type {ReactElement} from 'react';
import {useWindowDimensions, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {createThemedStyles} from '../../contexts/ThemeContext';
import {GUTTER, spacing} from '../../styles/layout';
import {Button} from '../ui/Button';
import {Card} from '../ui/Card';
import {IconCircle} from '../ui/IconCircle';
import {Text} from '../ui/Text';

const TITLE = 'Greenby is locked';

interface LockPanelProps {
  /** Without it the panel has no button, as in the app switcher. */
  onUnlock?(): void;
}

export function LockPanel({onUnlock}: LockPanelProps): ReactElement {
  const styles = useStyles();
  const {height} = useWindowDimensions();
  const bottom = Math.max(useSafeAreaInsets().bottom, spacing.lg);
  return (
    <View role="dialog" aria-label={TITLE} style={[styles.panel, {height}]}>
      <IconCircle icon="lock" tone="header" size={88} />
      <Text variant="title" color="onPrimary" align="center" role="heading">
        {TITLE}
      </Text>
      {onUnlock && (
        <Card style={[styles.footer, {bottom}]}>
          <Text variant="secondary" color="secondaryText" align="center">
            You can also use your passcode.
          </Text>
          <Button label="Unlock" icon="unlock" onPress={onUnlock} />
        </Card>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  panel: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xl,
    paddingHorizontal: GUTTER,
    backgroundColor: colors.header,
  },
  footer: {position: 'absolute', left: GUTTER, right: GUTTER},
}));
