import {
  correctionFormSchema,
  type CorrectionFormValues,
} from '@larkshift/domain/corrections/correctionFormSchema';
import type { Employee } from '@larkshift/domain/employees/employee';
import { type Control, useWatch } from 'react-hook-form';

import { useSchemaForm } from '../forms/useSchemaForm';
import type { QueryResult } from '../queries/queryResult';
import { useSubmitRequest } from '../requests/useSubmitRequest';
import { useSession } from '../session/useSession';
import { useNow, useServerClock } from '../time/useCurrentTime';
import { type CorrectionEvaluation, evaluateCorrection } from './evaluateCorrection';
import { type CorrectionDay, useCorrectionDay } from './useCorrectionDay';

type Choices = Omit<CorrectionFormValues, 'note'>;

export interface CorrectionFormState extends Choices {
  control: Control<CorrectionFormValues>;
  isDirty: boolean;
  isOwn: boolean;
  day: QueryResult<CorrectionDay>;
  /** Undefined until the day has loaded. */
  evaluation: CorrectionEvaluation | undefined;
  changeChoices: (choices: Partial<Choices>) => void;
  /** Also resets the other choices, which belong to the previous date. */
  changeDate: (date: string) => void;
  submission: ReturnType<typeof useSubmitRequest>;
  submitForm: () => void;
}

export function useCorrectionForm(employee: Employee, initialDate: string): CorrectionFormState {
  const { company, employee: user } = useSession();
  const initialChoices = { date: initialDate, didNotWork: false, editedTimes: null };
  const form = useSchemaForm(correctionFormSchema, { ...initialChoices, note: '' });
  const { control } = form;
  const [date, didNotWork, editedTimes] = useWatch({
    control,
    name: ['date', 'didNotWork', 'editedTimes'],
  });
  const choices = { date, didNotWork, editedTimes };
  const submission = useSubmitRequest(employee.id);
  const day = useCorrectionDay(employee, date);

  // useNow renders the form each minute, but would put a clock-out of seconds ago in the future.
  const now = Math.max(useNow(), useServerClock()());
  // While it is sent, the request itself arrives as the date's pending correction.
  const isSending = submission.isPending || submission.isSuccess;
  const evaluation =
    day.data &&
    evaluateCorrection(
      choices,
      { ...day.data, hasPendingCorrection: day.data.hasPendingCorrection && !isSending },
      { timezone: company.timezone, now },
    );

  const changeChoices = (changedChoices: Partial<Choices>): void =>
    form.reset(
      { ...form.getValues(), ...changedChoices },
      { keepDefaultValues: true, keepErrors: true, keepIsSubmitted: true },
    );
  const changeDate = (newDate: string): void => {
    if (newDate !== date) changeChoices({ ...initialChoices, date: newDate });
  };
  const submitForm = form.handleSubmit(({ note }) => {
    if (!evaluation || evaluation.violation) return;
    const { correction } = evaluation;
    const dates = { startDate: date, endDate: date, halfDay: false };
    submission.submitRequest({
      draft: { category: 'correction', ...dates, note, correction },
      attachment: null,
    });
  });

  return {
    ...choices,
    control,
    isDirty: form.formState.isDirty,
    isOwn: user.id === employee.id,
    day,
    evaluation,
    changeChoices,
    changeDate,
    submission,
    submitForm: () => void submitForm(),
  };
}
