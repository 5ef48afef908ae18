import { listCorrectionEvents } from '@larkshift/domain/corrections/listCorrectionEvents';
import { summarizeEvents } from '@larkshift/domain/corrections/summarizeEvents';
import { type ReactNode, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';

import { Banner } from '@/components/ui/Banner';
import type { CorrectionEvaluation } from '@/hooks/corrections/evaluateCorrection';
import { describeViolation } from '@/hooks/feedback/describeError';

interface CorrectionOutcomeProps {
  evaluation: CorrectionEvaluation;
  isOwn: boolean;
}

/** The time that the day will count, or the rule that the correction breaks. */
export function CorrectionOutcome({ evaluation, isOwn }: CorrectionOutcomeProps): ReactNode {
  const { t } = useTranslation();
  const { correction, violation } = evaluation;
  const problem = violation && describeViolation(violation);
  useEffect(() => {
    if (problem) AccessibilityInfo.announceForAccessibility(problem);
  }, [problem]);
  if (problem) return <Banner tone="danger" icon="alert-circle-outline" message={problem} />;

  const minutes = summarizeEvents(correction ? listCorrectionEvents(correction) : []).workedMinutes;
  const message = t(isOwn ? 'corrections.result' : 'corrections.resultOnBehalf', { minutes });
  return <Banner tone="primary" icon="time-outline" message={message} />;
}
