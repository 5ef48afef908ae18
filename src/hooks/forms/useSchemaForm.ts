import { zodResolver } from '@hookform/resolvers/zod';
import { violationSchema } from '@larkshift/domain/violations/violation';
import { type DefaultValues, type FieldValues, useForm, type UseFormReturn } from 'react-hook-form';
import type { z } from 'zod';

import { i18n } from '@/i18n/i18n';

import { describeViolation } from '../feedback/describeError';

function describeIssue(issue: z.core.$ZodRawIssue): string {
  const { t } = i18n;
  const isText = issue.origin === 'string';
  switch (issue.code) {
    case 'too_small':
      if (issue.origin === 'number')
        return t('common.validation.tooSmall', { minimum: issue.minimum });
      return issue.minimum === 1
        ? t('common.validation.required')
        : t('common.validation.tooShort', { minimum: issue.minimum });
    case 'too_big':
      return t(isText ? 'common.validation.tooLong' : 'common.validation.tooLarge', {
        maximum: issue.maximum,
      });
    case 'not_multiple_of':
      return t('common.validation.step', { divisor: issue.divisor });
    case 'invalid_type':
      return t(
        issue.expected === 'number' ? 'common.validation.number' : 'common.validation.required',
      );
    case 'invalid_format':
      if (issue.input === '') return t('common.validation.required');
      return t(issue.format === 'email' ? 'common.validation.email' : 'common.validation.invalid');
    default: {
      const violation = violationSchema.safeParse(issue.params).data;
      return violation ? describeViolation(violation) : t('common.validation.invalid');
    }
  }
}

/**
 * A form validated by a domain schema, with translated messages. A refinement names its message
 * by passing a Violation as the issue's `params`.
 */
export function useSchemaForm<Input extends FieldValues, Output>(
  schema: z.ZodType<Output, Input>,
  defaultValues: DefaultValues<Input>,
): UseFormReturn<Input, unknown, Output> {
  return useForm({ defaultValues, resolver: zodResolver(schema, { error: describeIssue }) });
}
