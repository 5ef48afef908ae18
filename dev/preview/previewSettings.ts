import { z } from 'zod';

export const PREVIEW_SETTINGS_KEY = 'preview.settings';

const PREVIEW_LOCATIONS = [
  'at_workplace',
  'far_away',
  'denied',
  'approximate',
  'services_off',
  'timeout',
  'checking',
] as const;

export const previewSettingsSchema = z.object({
  emulators: z.enum(['development', 'test']).default('development'),
  showsControls: z.boolean().default(true),
  isAppMounted: z.boolean().default(true),
  isOnline: z.boolean().default(true),
  location: z.enum(PREVIEW_LOCATIONS).default('at_workplace'),
  biometrics: z.enum(['none', 'recognized', 'not_recognized']).default('none'),
  notificationPermission: z.enum(['granted', 'undetermined', 'denied']).default('granted'),
  fontScale: z.number().default(1),
  clockOffsetMs: z.number().default(0),
});
export type PreviewSettings = z.infer<typeof previewSettingsSchema>;
