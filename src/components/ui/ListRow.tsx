import type {ReactElement} from 'react';
import {Badge} from './Badge';
import {Icon, type IconName} from './Icon';
import {IconCircle} from './IconCircle';
import {RowLayout} from './RowLayout';
import {Text} from './Text';
import {Touchable} from './Touchable';

interface ListRowProps {
  icon: IconName;
  title: string;
  description?: string;
  /** Replaces description, and turns it and the icon red. */
  error?: string;
  value?: string;
  /** The text of an amber badge, such as the tier that unlocks the row. */
  badge?: string;
  /** Without it the row only displays. */
  onPress?(): void;
}

export function ListRow({
  icon,
  title,
  description,
  error,
  value,
  badge,
  onPress,
}: ListRowProps): ReactElement {
  const hasError = error !== undefined;
  const content = (
    <RowLayout
      leading={
        <IconCircle icon={icon} tone={hasError ? 'negative' : 'accent'} />
      }
      title={title}
      description={error ?? description}
      descriptionColor={hasError ? 'negative' : 'secondaryText'}>
      {value !== undefined && (
        <Text variant="secondary" color="secondaryText" isCompact>
          {value}
        </Text>
      )}
      {badge !== undefined && <Badge label={badge.toUpperCase()} />}
      {onPress && <Icon name="chevron-right" size={18} color="secondaryText" />}
    </RowLayout>
  );
  if (!onPress) {
    return content;
  }
  return (
    <Touchable
      label={[title, value, badge, error].filter(Boolean).join(', ')}
      accessibilityHint={description}
      onPress={onPress}>
      {content}
    </Touchable>
  );
}
