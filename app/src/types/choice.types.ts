/** Props of a control that selects one of several values. */
export interface ChoiceProps<Value> {
  label: string;
  choices: { value: Value; label: string }[];
  value: Value;
  onChange(value: Value): void;
}
