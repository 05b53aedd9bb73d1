export interface Choice<Value> {
  value: Value;
  label: string;
}

/** The props of every control that picks one of a few values. */
export interface ChoiceGroupProps<Value> {
  /** Names the group for VoiceOver. */
  label: string;
  choices: readonly Choice<Value>[];
  value: Value;
  onChange(value: NoInfer<Value>): void;
}
