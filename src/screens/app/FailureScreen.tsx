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
  render: {
    title: 'Something went wrong',
    message:
      'Greenby couldn’t show this screen. Everything you saved is still here.',
  },
};

interface FailureScreenProps {
  kind: keyof typeof FAILURE_TEXTS;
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
