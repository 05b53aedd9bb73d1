import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {createThemedStyles} from '../../contexts/ThemeContext';
import {GUTTER, spacing} from '../../styles/layout';
import {Button} from '../ui/Button';
import {Notice} from '../ui/Notice';
import type {DaySelection} from './daySelection';

/** Sits on the tab bar, so it needs no safe-area inset, unlike a screen's footer. */
export function SelectionBar({
  selection,
}: {
  selection: DaySelection;
}): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.bar}>
      {selection.hasCountFailed ? (
        <Notice
          tone="negative"
          message="Couldn’t count the entries on these days."
          action={{label: 'Retry', onPress: selection.onRetryCount}}
        />
      ) : (
        <Button
          variant="destructive"
          icon="trash-2"
          label="Clear entries"
          isDisabled={selection.entryCount === 0}
          onPress={selection.onRequestClear}
        />
      )}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  bar: {
    paddingHorizontal: GUTTER,
    paddingTop: spacing.md,
    paddingBottom: spacing.xl,
    borderTopWidth: StyleSheet.hairlineWidth,
    borderTopColor: colors.border,
  },
}));
