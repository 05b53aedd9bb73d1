import type {ReactElement} from 'react';
import {Screen} from '../../components/ui/Screen';

export function MembershipContainer(): ReactElement {
  return <Screen title="Membership">{null}</Screen>;
}
