import {Children, Fragment, type ReactElement, type ReactNode} from 'react';
import {View} from 'react-native';
import {createThemedStyles} from '../../contexts/ThemeContext';
import {spacing} from '../../styles/layout';
import {Card} from './Card';
import {SectionHeader} from './SectionHeader';
import {Text} from './Text';

interface ListGroupProps {
  title?: string;
  footnote?: string;
  /** ListRow or SwitchRow elements. */
  children: ReactNode;
}

export function ListGroup({
  title,
  footnote,
  children,
}: ListGroupProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.group}>
      {title !== undefined && <SectionHeader title={title} />}
      <Card style={styles.card}>
        {Children.toArray(children).map((row, index) => (
          <Fragment key={index}>
            {index > 0 && <View style={styles.divider} />}
            {row}
          </Fragment>
        ))}
      </Card>
      {footnote !== undefined && (
        <Text variant="caption" color="secondaryText">
          {footnote}
        </Text>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  group: {gap: spacing.sm, marginBottom: spacing.xs},
  card: {gap: 0, padding: 0},
  divider: {height: 1, marginLeft: 66, backgroundColor: colors.border},
}));
