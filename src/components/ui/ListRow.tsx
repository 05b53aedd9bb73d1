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
  value,
  badge,
  onPress,
}: ListRowProps): ReactElement {
  const content = (
    <RowLayout
      leading={<IconCircle icon={icon} />}
      title={title}
      description={description}>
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
      label={[title, value, badge].filter(Boolean).join(', ')}
      accessibilityHint={description}
      onPress={onPress}>
      {content}
    </Touchable>
  );
}
