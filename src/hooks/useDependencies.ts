import { createContext } from 'react';

import type { Dependencies } from '@/ports/dependencies';

import { useRequiredContext } from './useRequiredContext';

export const DependenciesContext = createContext<Dependencies | null>(null);

export function useDependencies(): Dependencies {
  return useRequiredContext(DependenciesContext, 'DependenciesContext');
}
