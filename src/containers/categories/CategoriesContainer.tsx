import type {ReactElement} from 'react';
import {Screen} from '../../components/ui/Screen';

export function CategoriesContainer(): ReactElement {
  return <Screen title="Categories">{null}</Screen>;
}
