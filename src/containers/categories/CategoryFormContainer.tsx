import type {ReactElement} from 'react';
import {Screen} from '../../components/ui/Screen';

export function CategoryFormContainer(): ReactElement {
  return <Screen title="CategoryForm">{null}</Screen>;
}
