import type {ReactElement} from 'react';
import {View} from 'react-native';
import {Switch} from 'react-native-paper';
import {useTheme} from '../../contexts/ThemeContext';
import type {IconName} from './Icon';
import {IconCircle} from './IconCircle';
import {RowLayout} from './RowLayout';

interface SwitchRowProps {
  icon: IconName;
  title: string;
  description?: string;
  value: boolean;
  isDisabled?: boolean;
  onChange(value: boolean): void;
}

export function SwitchRow({
  icon,
  title,
  description,
  value,
  isDisabled = false,
  onChange,
}: SwitchRowProps): ReactElement {
  const {colors} = useTheme();
  return (
    <RowLayout
      leading={<IconCircle icon={icon} />}
      title={title}
      description={description}>
      {/* On iOS a Switch aligns itself to the top of a row. */}
      <View>
        <Switch
          // The native switch ignores aria-label.
          accessibilityLabel={title}
          color={colors.brand}
          trackColor={{true: colors.brand}}
          value={value}
          disabled={isDisabled}
          onValueChange={onChange}
        />
      </View>
    </RowLayout>
  );
}
