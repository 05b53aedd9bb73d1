import type {ReactElement, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {useAnnouncement} from '../../hooks/useAnnouncement';
import {Text} from './Text';

interface FormFieldProps {
  label: string;
  hint?: string;
  error?: string;
  children: ReactNode;
}

/** A control with its label above, and its error or hint below. */
export function FormField({
  label,
  hint,
  error,
  children,
}: FormFieldProps): ReactElement {
  useAnnouncement(error);
  return (
    <View style={styles.field}>
      <Text variant="label" color="secondaryText">
        {label}
      </Text>
      {children}
      {error !== undefined && (
        <Text variant="secondary" color="negative" role="alert">
          {error}
        </Text>
      )}
      {error === undefined && hint !== undefined && (
        <Text variant="caption" color="secondaryText">
          {hint}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: {gap: 6},
});
