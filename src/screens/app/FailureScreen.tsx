import type {ReactElement} from 'react';
import {Screen} from '../../components/ui/Screen';
import {ScrollBody} from '../../components/ui/ScrollBody';
import {StateMessage} from '../../components/ui/StateMessage';

const FAILURE_TEXTS = {
  startup: {
    title: 'Couldn’t open your data',
    message:
      'Nothing has been deleted. Check that your iPhone has free storage, then try again.',
  },
  databaseTooNew: {
    title: 'Update Greenby to continue',
    message:
      'Your data was saved by a newer version of Greenby. It hasn’t been changed.',
  },
  render: {
    title: 'Something went wrong',
    message:
      'Greenby couldn’t show this screen. Everything you saved is still here.',
  },
};

export type FailureKind = keyof typeof FAILURE_TEXTS;

interface FailureScreenProps {
  kind: FailureKind;
  onRetry(): void;
}

export function FailureScreen({
  kind,
  onRetry,
}: FailureScreenProps): ReactElement {
  return (
    <Screen title="Greenby">
      <ScrollBody>
        <StateMessage
          {...FAILURE_TEXTS[kind]}
          icon="alert-triangle"
          tone="negative"
          action={{label: 'Retry', onPress: onRetry}}
        />
      </ScrollBody>
    </Screen>
  );
}
