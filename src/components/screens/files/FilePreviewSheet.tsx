import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { Sheet } from '@/components/ui/Sheet';
import type { LocalFile } from '@/ports/files';
import { radius } from '@/styles/tokens';

import { FileContent } from './FileContent';

const PREVIEW_HEIGHT_FRACTION = 0.42;

interface FilePreviewSheetProps {
  file: LocalFile;
  onClose: () => void;
  /** Actions, shown under the preview. */
  children?: ReactNode;
}

/** Shows a picked file before it is uploaded. */
export function FilePreviewSheet({ file, onClose, children }: FilePreviewSheetProps): ReactNode {
  const height = useWindowDimensions().height * PREVIEW_HEIGHT_FRACTION;
  return (
    <Sheet title={file.name} onClose={onClose} isGrouped>
      {/* On Android a Modal is outside the app's gesture root. */}
      <GestureHandlerRootView style={[styles.preview, { height }]}>
        <FileContent file={file} label={file.name} />
      </GestureHandlerRootView>
      {children}
    </Sheet>
  );
}

const styles = StyleSheet.create({ preview: { overflow: 'hidden', borderRadius: radius.card } });
