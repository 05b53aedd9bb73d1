import type {ReactElement} from 'react';
import {Screen} from '../../components/ui/Screen';

export function CalendarContainer(): ReactElement {
  return <Screen title="Calendar">{null}</Screen>;
}
