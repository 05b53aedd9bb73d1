import type {ReactElement} from 'react';
import {WelcomeHeader} from '../../components/onboarding/WelcomeHeader';
import {FormFooter, type FormSubmission} from '../../components/ui/FormFooter';
import {IncomeFields} from '../../components/recurring/IncomeFields';
import {IncomeRateCard} from '../../components/recurring/IncomeRateCard';
import {HeaderButton} from '../../components/ui/HeaderButton';
import {IconButton} from '../../components/ui/IconButton';
import {ScreenLayout} from '../../components/ui/ScreenLayout';
import {ScrollBody} from '../../components/ui/ScrollBody';
import type {LocalDate} from '../../domain/dates/localDate';
import type {IncomeTerms} from '../../domain/recurring/incomeSource';

interface OnboardingIncomeScreenProps {
  terms: IncomeTerms | null;
  today: LocalDate;
  submission: FormSubmission;
  onSkip(): void;
  onBack(): void;
}

export function OnboardingIncomeScreen({
  terms,
  today,
  submission,
  onSkip,
  onBack,
}: OnboardingIncomeScreenProps): ReactElement {
  return (
    <ScreenLayout
      onBack={onBack}
      header={
        <WelcomeHeader
          stepNumber={2}
          icon="briefcase"
          title="What do you earn?"
          leading={
            <IconButton
              icon="chevron-left"
              label="Back"
              tone="header"
              onPress={onBack}
            />
          }
          trailing={<HeaderButton label="Skip" onPress={onSkip} />}>
          <IncomeRateCard terms={terms} />
        </WelcomeHeader>
      }
      footer={
        <FormFooter saveLabel="Save and start" submission={submission} />
      }>
      <ScrollBody avoidsKeyboard>
        <IncomeFields today={today} />
      </ScrollBody>
    </ScreenLayout>
  );
}
