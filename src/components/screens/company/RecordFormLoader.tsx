import type {
  CollectionName,
  CollectionRecords,
} from '@larkshift/domain/records/collectionSchemas';
import type { ReactNode } from 'react';

import { UnavailableScreen } from '@/components/navigation/UnavailableScreen';
import { FormLoader } from '@/components/ui/FormLoader';
import { useLiveRecord } from '@/hooks/queries/useLiveQuery';
import { useIdParam } from '@/hooks/useIdParam';

interface RecordFormLoaderProps<Name extends CollectionName> {
  title: string;
  collectionName: Name;
  children: (record: CollectionRecords[Name]) => ReactNode;
}

function LiveRecordLoader<Name extends CollectionName>({
  id,
  collectionName,
  ...props
}: RecordFormLoaderProps<Name> & { id: string }): ReactNode {
  return <FormLoader result={useLiveRecord(collectionName, id)} {...props} />;
}

/** Loads the record that the route's [id] segment names. The form keeps it after a deletion. */
export function RecordFormLoader<Name extends CollectionName>(
  props: RecordFormLoaderProps<Name>,
): ReactNode {
  const id = useIdParam();
  return id ? <LiveRecordLoader id={id} {...props} /> : <UnavailableScreen cause="not_found" />;
}
