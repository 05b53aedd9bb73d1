import type {ReactElement} from 'react';
import {Screen} from '../../components/ui/Screen';

export function SearchContainer(): ReactElement {
  return <Screen title="Search">{null}</Screen>;
}
