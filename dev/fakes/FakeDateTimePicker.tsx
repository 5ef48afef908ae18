import { dateSchema, timeOfDaySchema } from '@larkshift/domain/records/fieldSchemas';
import { type ReactNode, useState } from 'react';

import { Button } from '@/components/ui/Button';
import { Sheet } from '@/components/ui/Sheet';
import { TextField } from '@/components/ui/TextField';
import type { DateTimePickerProps } from '@/ports/dateTimePicker';

/** A text field in place of the native picker, which neither a browser nor Jest can run. */
export function FakeDateTimePicker({
  mode,
  value,
  label,
  onSelect,
  onDismiss,
}: DateTimePickerProps): ReactNode {
  const [text, setText] = useState(value);
  const isValid = (mode === 'date' ? dateSchema : timeOfDaySchema).safeParse(text).success;
  return (
    <Sheet title={label} onClose={onDismiss}>
      <TextField
        label="Picker value"
        hint={mode === 'date' ? 'YYYY-MM-DD' : 'HH:mm'}
        value={text}
        onChangeText={setText}
      />
      <Button label="Confirm value" disabled={!isValid} onPress={() => onSelect(text)} />
    </Sheet>
  );
}
