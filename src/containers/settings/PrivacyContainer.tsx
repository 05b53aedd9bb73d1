import type {ReactElement} from 'react';
import type {RootScreenProps} from '../../navigation/routes';
import {PrivacyScreen} from '../../screens/settings/PrivacyScreen';

export function PrivacyContainer({
  navigation,
}: RootScreenProps<'Privacy'>): ReactElement {
  return <PrivacyScreen onBack={navigation.goBack} />;
}
