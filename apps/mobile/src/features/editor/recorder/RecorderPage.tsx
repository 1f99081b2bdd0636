import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { MediaKind, Phase } from '../../../api/generated/endpoints.schemas';
import { IconButton } from '../../../components/IconButton';
import { ScrollScreen } from '../../../components/ScrollScreen';
import { Stack } from '../../../components/Stack';
import { TitleHeader } from '../../../components/TitleHeader';
import { sizes } from '../../../theme/tokens';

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
  return (
    <ScrollScreen maxWidth={maxWidth} footer={footer}>
      <TitleHeader
        variant="stackTitle"
        overline={t(`common:phase.${phase}`)}
        title={props.title ?? t(`${kind}.title`)}
        actions={<IconButton icon="close" label={t('common:close')} onPress={onClose} />}
      />
      <Stack justify="center" style={{ flexGrow: 1 }}>
        {children}
      </Stack>
    </ScrollScreen>
  );
}
