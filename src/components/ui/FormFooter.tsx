import type {ReactElement} from 'react';
import {useFormState} from 'react-hook-form';
import {Button} from './Button';
import {Notice, SAVE_FAILURE_MESSAGE} from './Notice';
import {Text} from './Text';

export interface FormSubmission {
  hasFailed: boolean;
  onSave(): void;
}

interface FormFooterProps {
  saveLabel: string;
  submission: FormSubmission;
}

export function FormFooter({
  saveLabel,
  submission,
}: FormFooterProps): ReactElement {
  const {errors} = useFormState();
  return (
    <>
      {Object.keys(errors).length > 0 && (
        <Text variant="caption" color="negative" align="center">
          Check the fields marked in red.
        </Text>
      )}
      {submission.hasFailed && (
        <Notice tone="negative" message={SAVE_FAILURE_MESSAGE} />
      )}
      <Button label={saveLabel} onPress={submission.onSave} />
    </>
  );
}
