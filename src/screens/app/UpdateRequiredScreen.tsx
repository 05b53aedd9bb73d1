import type {ReactElement} from 'react';
import {Screen} from '../../components/ui/Screen';
import {ScrollBody} from '../../components/ui/ScrollBody';
import {StateMessage} from '../../components/ui/StateMessage';

/** Shown when a later release has written the database. */
export function UpdateRequiredScreen({
  onOpenAppStore,
}: {
  onOpenAppStore(): void;
}): ReactElement {
  return (
    <Screen title="Greenby">
      <ScrollBody>
        <StateMessage
          icon="download"
          title="Update Greenby to continue"
          message="Your data is safe, but only a newer version can open it. Don’t delete the app, as that erases your data."
          action={{label: 'Open the App Store', onPress: onOpenAppStore}}
        />
      </ScrollBody>
    </Screen>
  );
}
