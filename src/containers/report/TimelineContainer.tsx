import type {ReactElement} from 'react';
import {Screen} from '../../components/ui/Screen';

export function TimelineContainer(): ReactElement {
  return <Screen title="Timeline">{null}</Screen>;
}
