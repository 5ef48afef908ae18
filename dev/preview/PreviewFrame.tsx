import type { ReactNode } from 'react';

import { PreviewControls } from './PreviewControls';
import { usePreviewSettings } from './previewSettingsStore';

/** With the controls shown, preview.css confines the app and its sheets to a phone-sized area. */
export function PreviewFrame({ children }: { children: ReactNode }): ReactNode {
  const showsControls = usePreviewSettings((settings) => settings.showsControls);
  const isAppMounted = usePreviewSettings((settings) => settings.isAppMounted);
  return (
    <>
      {isAppMounted && children}
      {showsControls && <PreviewControls />}
    </>
  );
}
