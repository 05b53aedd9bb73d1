import type {ReactElement} from 'react';
import {createThemedStyles} from '../../contexts/ThemeContext';
import {radius, spacing} from '../../styles/layout';
import {Text} from './Text';
import {Touchable} from './Touchable';

interface HeaderButtonProps {
  label: string;
  onPress(): void;
}

/** A text button on the indigo header. */
export function HeaderButton({
  label,
  onPress,
}: HeaderButtonProps): ReactElement {
  const styles = useStyles();
  return (
    <Touchable
      label={label}
      hitSlop={spacing.xs}
      onPress={onPress}
      style={styles.button}>
      <Text variant="labelStrong" color="onPrimary" isCompact>
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = createThemedStyles(colors => ({
  button: {
    justifyContent: 'center',
    height: 40,
    paddingHorizontal: spacing.lg,
    borderRadius: radius.round,
    backgroundColor: colors.headerControl,
  },
}));
