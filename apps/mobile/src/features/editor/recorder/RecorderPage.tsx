import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';

import type { MediaKind, Phase } from '../../../api/generated/endpoints.schemas';
import { IconButton } from '../../../components/IconButton';
import { ScrollScreen } from '../../../components/ScrollScreen';
import { Stack } from '../../../components/Stack';
import { TitleHeader } from '../../../components/TitleHeader';
import { useLayout } from '../../../lib/useLayout';
import { sizes, spacing } from '../../../theme/tokens';

export interface RecorderTarget {
  kind: MediaKind;
  phase: Phase;
}

export interface RecorderStepProps extends RecorderTarget {
  onClose: () => void;
}

interface RecorderPageProps extends RecorderStepProps {
  children: ReactNode;
  footer: ReactNode;
  /** Defaults to the name of the recorder. */
  title?: string;
  maxWidth?: number;
}

/** The layout of every step of the recorder except the viewfinder. */
export function RecorderPage(props: RecorderPageProps): ReactNode {
  const { kind, phase, onClose, children, footer, maxWidth = sizes.formWidth } = props;
  const { t } = useTranslation(['recorder', 'common']);
  const { width } = useWindowDimensions();
  const { isShortLandscape: isSideBySide } = useLayout();
  const header = (
    <TitleHeader
      variant={isSideBySide ? 'compactTitle' : 'stackTitle'}
      overline={t(`common:phase.${phase}`)}
      title={props.title ?? t(`${kind}.title`)}
      actions={<IconButton icon="close" label={t('common:close')} onPress={onClose} />}
    />
  );
  // `children` has one position in the tree, so rotation does not unmount a running recorder.
  return (
    <ScrollScreen maxWidth={isSideBySide ? width : maxWidth} footer={!isSideBySide && footer}>
      {!isSideBySide && header}
      <Stack style={[styles.body, isSideBySide && styles.columns]}>
        <Stack justify="center" style={isSideBySide ? styles.contentColumn : styles.body}>
          {children}
        </Stack>
        {isSideBySide && (
          <Stack grow justify="space-between">
            {header}
            <Stack>{footer}</Stack>
          </Stack>
        )}
      </Stack>
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({
  body: { flexGrow: 1 },
  columns: { flexDirection: 'row', gap: spacing.xxl },
  contentColumn: { flex: 1.4 },
});
