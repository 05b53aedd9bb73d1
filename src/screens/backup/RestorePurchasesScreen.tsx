import type {ReactElement} from 'react';
import {
  MembershipNotice,
  type MembershipStatus,
} from '../../components/membership/MembershipNotice';
import {Screen} from '../../components/ui/Screen';
import {ScrollBody} from '../../components/ui/ScrollBody';
import {StateMessage} from '../../components/ui/StateMessage';

interface RestorePurchasesScreenProps {
  status: MembershipStatus | null;
  isRestoring: boolean;
  onRestorePurchases(): void;
  onBack(): void;
}

export function RestorePurchasesScreen({
  status,
  isRestoring,
  onRestorePurchases,
  onBack,
}: RestorePurchasesScreenProps): ReactElement {
  return (
    <Screen title="Restore from iCloud" onBack={onBack}>
      <ScrollBody>
        {status && <MembershipNotice status={status} tier="free" />}
        <StateMessage
          icon="download-cloud"
          title="Welcome back"
          message="Backups come with Plus and Pro, so Greenby restores your purchase first. The App Store may ask you to sign in."
          action={{
            label: 'Restore purchases',
            isBusy: isRestoring,
            onPress: onRestorePurchases,
          }}
          secondaryAction={{label: 'Start without a backup', onPress: onBack}}
        />
      </ScrollBody>
    </Screen>
  );
}
