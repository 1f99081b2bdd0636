import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../components/Button';
import { StatusMessage } from '../../../components/StatusMessage';
import { ICON_BY_MEDIA_KIND } from '../../../components/media/ClipPlayer';
import { useDevice } from '../../../device/DeviceServices';

import { RecorderPage, type RecorderStepProps } from './RecorderPage';

const DENIED_ICON_BY_KIND = { audio: 'mic-off-outline', video: 'videocam-off-outline' } as const;

interface PermissionStepProps extends RecorderStepProps {
  isDenied: boolean;
  onRequest: () => void;
}

export function PermissionStep({ isDenied, onRequest, ...step }: PermissionStepProps): ReactNode {
  const { t } = useTranslation('recorder');
  const { permissions } = useDevice();
  const { kind, onClose } = step;
  const state = isDenied ? 'denied' : 'request';
  return (
    <RecorderPage
      {...step}
      footer={
        <>
          <Button
            label={t(isDenied ? 'openSettings' : 'requestPermission')}
            onPress={isDenied ? () => void permissions.openSettings() : onRequest}
          />
          {isDenied && <Button variant="secondary" label={t('typeInstead')} onPress={onClose} />}
        </>
      }
    >
      <StatusMessage
        icon={(isDenied ? DENIED_ICON_BY_KIND : ICON_BY_MEDIA_KIND)[kind]}
        title={t(`${kind}.${state}Title`)}
        message={t(`${kind}.${state}Message`)}
      />
    </RecorderPage>
  );
}
