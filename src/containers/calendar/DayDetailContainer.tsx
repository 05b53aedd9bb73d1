import type {ReactElement} from 'react';
import {Screen} from '../../components/ui/Screen';

export function DayDetailContainer(): ReactElement {
  return <Screen title="DayDetail">{null}</Screen>;
}
