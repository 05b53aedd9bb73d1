import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {useTheme} from '../../contexts/ThemeContext';
import {useAnnouncement} from '../../hooks/useAnnouncement';
import {radius, spacing} from '../../styles/layout';
import {type Tone, TONES} from '../../styles/tones';
import {Icon, type IconName} from './Icon';
import {LinkButton} from './LinkButton';
import {Text} from './Text';

export const SAVE_FAILURE_MESSAGE =
  'Couldn’t save. Check that your iPhone has free storage, then try again.';

interface NoticeProps {
  message: string;
  tone?: Tone;
  icon?: IconName;
  action?: {label: string; onPress(): void};
}

/** An inline message that VoiceOver reads when it appears. */
export function Notice({
  message,
  tone = 'accent',
  icon = tone === 'negative' ? 'alert-circle' : 'info',
  action,
}: NoticeProps): ReactElement {
  const {colors} = useTheme();
  const {background, foreground} = TONES[tone];
  useAnnouncement(message);
  return (
    <View style={[styles.notice, {backgroundColor: colors[background]}]}>
      <Icon name={icon} size={18} color={foreground} />
      <Text variant="secondary" color={foreground} style={styles.message}>
        {message}
      </Text>
      {action && <LinkButton text={action.label} onPress={action.onPress} />}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.md,
    borderRadius: radius.control,
  },
  message: {flex: 1},
});
