import type {ReactElement} from 'react';
import {Screen} from '../../components/ui/Screen';

export function ReceiptScanContainer(): ReactElement {
  return <Screen title="ReceiptScan">{null}</Screen>;
}
