import type { RequestCategory } from '@larkshift/domain/requests/employeeRequest';

import type { IconName } from '@/components/ui/Icon';
import type { Tone } from '@/styles/colors';

export const CATEGORY_APPEARANCE: Record<RequestCategory, { icon: IconName; tone: Tone }> = {
  vacation: { icon: 'sunny-outline', tone: 'success' },
  absence: { icon: 'walk-outline', tone: 'warning' },
  sick: { icon: 'medkit-outline', tone: 'danger' },
  training: { icon: 'school-outline', tone: 'primary' },
  documentation: { icon: 'document-text-outline', tone: 'muted' },
  correction: { icon: 'create-outline', tone: 'info' },
};
