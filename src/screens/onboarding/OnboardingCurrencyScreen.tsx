import type {ReactElement} from 'react';
import {Keyboard} from 'react-native';
import {CurrencyPicker} from '../../components/currency/CurrencyPicker';
import {WelcomeHeader} from '../../components/onboarding/WelcomeHeader';
import {Button} from '../../components/ui/Button';
import {HeaderButton} from '../../components/ui/HeaderButton';
import {ScreenLayout} from '../../components/ui/ScreenLayout';

interface OnboardingCurrencyScreenProps {
  currencyCode: string;
  onSelect(currencyCode: string): void;
  onContinue(): void;
  onRestore(): void;
}

export function OnboardingCurrencyScreen({
  currencyCode,
  onSelect,
  onContinue,
  onRestore,
}: OnboardingCurrencyScreenProps): ReactElement {
  return (
    <ScreenLayout
      header={
        <WelcomeHeader
          stepNumber={1}
          icon="trending-up"
          title="Welcome to Greenby"
          message={
            'Watch today’s pay add up, second by second.\nFirst, choose your currency.'
          }
          trailing={<HeaderButton label="Restore" onPress={onRestore} />}
        />
      }
      footer={
        <Button label={`Continue with ${currencyCode}`} onPress={onContinue} />
      }>
      <CurrencyPicker
        selectedCode={currencyCode}
        onSelect={({code}) => {
          // The keyboard covers the Continue button.
          Keyboard.dismiss();
          onSelect(code);
        }}
      />
    </ScreenLayout>
  );
}
