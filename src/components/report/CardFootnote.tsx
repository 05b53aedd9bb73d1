import type {ReactElement} from 'react';
import {View} from 'react-native';
import {createThemedStyles} from '../../contexts/ThemeContext';
import {spacing} from '../../styles/layout';
import {Icon, type IconName} from '../ui/Icon';
import {Text} from '../ui/Text';

interface CardFootnoteProps {
  icon: IconName;
  text: string;
}

/** Explains a card's figures, under a divider. */
export function CardFootnote({icon, text}: CardFootnoteProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.footnote}>
      <View style={styles.icon}>
        <Icon name={icon} size={14} color="secondaryText" />
      </View>
      <Text variant="caption" color="secondaryText" style={styles.text}>
        {text}
      </Text>
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  footnote: {
    flexDirection: 'row',
    gap: spacing.sm,
    paddingTop: spacing.md,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
  icon: {paddingTop: 1},
  text: {flex: 1},
}));
