import {type ReactElement, useState} from 'react';
import type {RootScreenProps} from '../../navigation/routes';
import {OnboardingCurrencyScreen} from '../../screens/onboarding/OnboardingCurrencyScreen';
import {useSetting} from '../../store/hooks';
import {useChangeCurrencyMutation} from '../../store/settingsApi';
import {useFailureToast} from '../common/useFailureToast';

export function OnboardingCurrencyContainer({
  navigation,
}: RootScreenProps<'OnboardingCurrency'>): ReactElement {
  const [currencyCode, setCurrencyCode] = useState(useSetting('currencyCode'));
  const [changeCurrency] = useChangeCurrencyMutation();
  const reportFailure = useFailureToast();

  async function saveCurrency(): Promise<void> {
    if (await reportFailure(changeCurrency(currencyCode))) {
      navigation.navigate('OnboardingIncome');
    }
  }

  return (
    <OnboardingCurrencyScreen
      currencyCode={currencyCode}
      onSelect={setCurrencyCode}
      onContinue={saveCurrency}
      onRestore={() => navigation.navigate('OnboardingRestore')}
    />
  );
}
