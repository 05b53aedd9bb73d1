import type {ReactElement} from 'react';
import {View} from 'react-native';
import {createThemedStyles} from '../../contexts/ThemeContext';
import {radius, spacing} from '../../styles/layout';
import {Icon} from '../ui/Icon';
import {IconCircle} from '../ui/IconCircle';

/** Shows data going from one iPhone through iCloud to another. */
export function BackupIllustration(): ReactElement {
  const styles = useStyles();
  const phone = <Icon name="smartphone" size={40} color="headerLabel" />;
  const arrow = <Icon name="chevrons-right" size={22} color="headerLabel" />;
  return (
    <View aria-hidden style={styles.frame}>
      {phone}
      {arrow}
      <IconCircle icon="upload-cloud" tone="header" size={76} />
      {arrow}
      {phone}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  frame: {
    alignSelf: 'stretch',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    padding: spacing.xl,
    borderRadius: radius.control,
    backgroundColor: colors.headerCard,
  },
}));
