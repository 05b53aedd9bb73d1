import type {ReactElement} from 'react';
import {Screen} from '../../components/ui/Screen';

export function PrivacyContainer(): ReactElement {
  return <Screen title="Privacy">{null}</Screen>;
}
