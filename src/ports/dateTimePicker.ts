export interface DateTimePickerProps {
  mode: 'date' | 'time';
  /** YYYY-MM-DD or HH:mm. Both are wall-clock values that belong to no timezone. */
  value: string;
  label: string;
  onSelect: (value: string) => void;
  onDismiss: () => void;
}
