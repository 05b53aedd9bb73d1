import type {LocalDate} from '../../domain/dates/localDate';

/** The state and actions of the calendar's select mode. */
export interface DaySelection {
  dates: readonly LocalDate[];
  /** The number of entries on dates. */
  entryCount: number;
  isConfirming: boolean;
  isClearing: boolean;
  hasCountFailed: boolean;
  hasClearFailed: boolean;
  onToggleDate(date: LocalDate): void;
  onRetryCount(): void;
  onRequestClear(): void;
  onConfirmClear(): void;
  onDismissConfirmation(): void;
  onCancel(): void;
}
