import type {ReactElement} from 'react';
import {CurrencyPicker} from '../../components/currency/CurrencyPicker';
import {Screen} from '../../components/ui/Screen';
import type {Currency} from '../../domain/money/currencies';

interface CurrencyScreenProps {
  currencyCode: string;
  onSelect(currency: Currency): void;
  onBack(): void;
}

export function CurrencyScreen({
  currencyCode,
  onSelect,
  onBack,
}: CurrencyScreenProps): ReactElement {
  return (
    <Screen title="Currency" onBack={onBack}>
      <CurrencyPicker selectedCode={currencyCode} onSelect={onSelect} />
    </Screen>
  );
}
