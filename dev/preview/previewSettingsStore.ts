import { create } from 'zustand';

import {
  PREVIEW_SETTINGS_KEY,
  type PreviewSettings,
  previewSettingsSchema,
} from './previewSettings';

declare global {
  /** For the screenshot and benchmark scripts, which hide the preview's controls. */
  var updatePreviewSettings: (changes: Partial<PreviewSettings>) => void;
}

export const usePreviewSettings = create<PreviewSettings>(() =>
  previewSettingsSchema.parse(JSON.parse(localStorage.getItem(PREVIEW_SETTINGS_KEY) ?? '{}')),
);

usePreviewSettings.subscribe((settings) =>
  localStorage.setItem(PREVIEW_SETTINGS_KEY, JSON.stringify(settings)),
);

globalThis.updatePreviewSettings = usePreviewSettings.setState;
