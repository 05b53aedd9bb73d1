import {type ReactElement, useState} from 'react';
import {CurrencyChangeDialog} from '../../components/settings/CurrencyChangeDialog';
import {type Currency, getCurrency} from '../../domain/money/currencies';
import {useSubmit} from '../../hooks/useSubmit';
import type {RootScreenProps} from '../../navigation/routes';
import {CurrencyScreen} from '../../screens/settings/CurrencyScreen';
import {useSetting} from '../../store/hooks';
import {useChangeCurrencyMutation} from '../../store/settingsApi';

export function CurrencyContainer({
  navigation,
}: RootScreenProps<'Currency'>): ReactElement {
  const currencyCode = useSetting('currencyCode');
  const [nextCurrency, setNextCurrency] = useState<Currency | null>(null);
  const [changeCurrency, {isLoading, isError, reset}] =
    useChangeCurrencyMutation();
  const {submitOnce} = useSubmit();

  function selectCurrency(currency: Currency): void {
    if (currency.code === currencyCode) {
      navigation.goBack();
    } else {
      reset();
      setNextCurrency(currency);
    }
  }

  function confirmCurrency({code}: Currency): void {
    submitOnce(async () => {
      await changeCurrency(code).unwrap();
      setNextCurrency(null);
      navigation.goBack();
    });
  }

  function dismissDialog(): void {
    // The transaction cannot be cancelled once it has started.
    if (!isLoading) {
      setNextCurrency(null);
    }
  }

  return (
    <>
      <CurrencyScreen
        currencyCode={currencyCode}
        onSelect={selectCurrency}
        onBack={navigation.goBack}
      />
      {nextCurrency && (
        <CurrencyChangeDialog
          currency={getCurrency(currencyCode)}
          nextCurrency={nextCurrency}
          isBusy={isLoading}
          hasFailed={isError}
          onConfirm={() => confirmCurrency(nextCurrency)}
          onDismiss={dismissDialog}
        />
      )}
    </>
  );
}
