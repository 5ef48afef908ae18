import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Badge } from '@/components/ui/Badge';
import { EmptyState } from '@/components/ui/EmptyState';
import { ScrollContent } from '@/components/ui/ScrollContent';
import { useDependencies } from '@/hooks/useDependencies';
import type { LocalFile } from '@/ports/files';
import { createStyles } from '@/styles/theme';
import { spacing } from '@/styles/tokens';

import { ZoomableImage } from './ZoomableImage';

/** Renders a PDF or an image, or the reason why it cannot. It fills its parent. */
export function FileContent({ file, label }: { file: LocalFile; label: string }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { PdfViewer } = useDependencies();
  const [position, setPosition] = useState<{ pageNumber: number; pageCount: number } | null>(null);
  const [problem, setProblem] = useState<'password_protected' | 'damaged' | null>(null);

  if (problem) {
    return (
      <ScrollContent>
        <EmptyState
          icon={problem === 'damaged' ? 'warning-outline' : 'lock-closed-outline'}
          tone="warning"
          title={t(`files.viewer.problems.${problem}.title`)}
          message={t(`files.viewer.problems.${problem}.message`)}
        />
      </ScrollContent>
    );
  }
  if (file.mimeType.startsWith('image/')) {
    return (
      <View style={styles.pages}>
        <ZoomableImage uri={file.uri} label={label} onError={() => setProblem('damaged')} />
      </View>
    );
  }
  return (
    <View style={styles.pages}>
      <PdfViewer
        uri={file.uri}
        style={styles.pages}
        onPageChange={setPosition}
        onError={setProblem}
      />
      {position && (
        <View style={styles.position}>
          <Badge tone="primary" label={t('files.viewer.page', position)} />
        </View>
      )}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  pages: { flex: 1, backgroundColor: colors.mutedSoft },
  position: {
    position: 'absolute',
    bottom: spacing.md,
    alignSelf: 'center',
    pointerEvents: 'none',
  },
}));
