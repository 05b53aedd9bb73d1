import type {ReactElement} from 'react';
import {Screen} from '../../components/ui/Screen';

export function OnboardingRestoreContainer(): ReactElement {
  return <Screen title="OnboardingRestore">{null}</Screen>;
}
