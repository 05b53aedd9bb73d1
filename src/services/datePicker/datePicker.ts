import type {LocalDateTime} from '../../domain/dates/localTime';

export interface DatePickerProps {
  /** The part of value that the picker edits. */
  mode: 'date' | 'time';
  value: LocalDateTime;
  minimum: LocalDateTime;
  maximum: LocalDateTime;
  isDark: boolean;
  onChange(value: LocalDateTime): void;
}
