import { createContext, type ReactNode, use, useLayoutEffect, useState } from 'react';

import { OfflineNotice } from './OfflineNotice';

type CountUpdater = (update: (count: number) => number) => void;

const SuppressionContext = createContext<CountUpdater | null>(null);

/** Hides the screen's OfflineNotice while the caller, which has no saved copy to show, is mounted. */
export function useOfflineNoticeSuppression(): void {
  const updateCount = use(SuppressionContext);
  useLayoutEffect(() => {
    updateCount?.((count) => count + 1);
    return () => updateCount?.((count) => count - 1);
  }, [updateCount]);
}

interface OfflineNoticeScopeProps {
  showsNotice: boolean;
  children: ReactNode;
}

/** Renders a screen's body, followed by its OfflineNotice. */
export function OfflineNoticeScope({ showsNotice, children }: OfflineNoticeScopeProps): ReactNode {
  const [suppressionCount, setSuppressionCount] = useState(0);
  return (
    <SuppressionContext value={setSuppressionCount}>
      {children}
      {showsNotice && suppressionCount === 0 && <OfflineNotice />}
    </SuppressionContext>
  );
}
