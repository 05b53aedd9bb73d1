import type {ReactElement} from 'react';
import {Screen} from '../../components/ui/Screen';

export function CurrencyContainer(): ReactElement {
  return <Screen title="Currency">{null}</Screen>;
}
