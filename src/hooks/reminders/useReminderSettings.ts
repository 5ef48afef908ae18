import {
  type ReminderSettings,
  reminderSettingsSchema,
} from '@larkshift/domain/reminders/planReminders';
import { useQuery, useQueryClient } from '@tanstack/react-query';

import {
  getUserStorageKey,
  readStoredValue,
  writeStoredValue,
} from '@/services/localStorage.service';

import { showError } from '../feedback/outcomeFeedback';
import { useSession } from '../session/useSession';

const QUERY_KEY = ['device', 'reminderSettings'];
const DEFAULT_SETTINGS: ReminderSettings = { shift_start: true, shift_end: true };

interface ReminderSettingsState {
  /** Undefined until they are read from storage. */
  settings: ReminderSettings | undefined;
  saveSettings: (settings: ReminderSettings) => void;
}

export function useReminderSettings(): ReminderSettingsState {
  const queryClient = useQueryClient();
  const key = getUserStorageKey(useSession().employee.id, 'reminders');
  const storedSettings = { key, version: 1, schema: reminderSettingsSchema };
  const { data: settings } = useQuery({
    queryKey: QUERY_KEY,
    queryFn: async () => (await readStoredValue(storedSettings)) ?? DEFAULT_SETTINGS,
    networkMode: 'always',
    staleTime: Infinity,
  });
  return {
    settings,
    saveSettings: (nextSettings) => {
      queryClient.setQueryData(QUERY_KEY, nextSettings);
      writeStoredValue(storedSettings, nextSettings).catch((error: unknown) => {
        queryClient.setQueryData(QUERY_KEY, settings);
        showError(error);
      });
    },
  };
}
