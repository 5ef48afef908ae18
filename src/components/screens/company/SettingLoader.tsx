import { type ReactNode, useState } from 'react';

import { UnavailableScreen } from '@/components/navigation/UnavailableScreen';
import { FormLoader } from '@/components/ui/FormLoader';
import type { QueryResult } from '@/hooks/queries/queryResult';
import { useIdParam } from '@/hooks/useIdParam';

interface SettingLoaderProps<Setting> {
  title: string;
  result: QueryResult<Setting[]>;
  children: (setting: Setting) => ReactNode;
}

/** Finds the center or activity that the route names. The form keeps it after a deletion. */
export function SettingLoader<Setting extends { id: string }>({
  title,
  result,
  children,
}: SettingLoaderProps<Setting>): ReactNode {
  const id = useIdParam();
  const [setting, setSetting] = useState<Setting>();
  const listedSetting = result.data?.find((record) => record.id === id);
  if (listedSetting && !setting) setSetting(listedSetting);

  if (setting) return children(setting);
  return (
    <FormLoader title={title} result={result}>
      {() => <UnavailableScreen cause="not_found" />}
    </FormLoader>
  );
}
