import type {ReactElement} from 'react';
import {Screen} from '../../components/ui/Screen';

export function CategoryDetailContainer(): ReactElement {
  return <Screen title="CategoryDetail">{null}</Screen>;
}
