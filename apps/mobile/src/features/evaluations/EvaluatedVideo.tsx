import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { Row } from '../../components/Stack';
import { ClipPlayer } from '../../components/media/ClipPlayer';
import { CompareButton } from '../../components/media/CompareButton';
import type { Playback } from '../../components/player/playbackStore';
import { usePauseOnBlur } from '../../components/player/usePlayback';
import { useClipPlayerProps } from '../../state/media/useClipPlayerProps';
import type { MediaEntry } from '../../state/records/localEntry';

import type { EvaluationEditor } from './useEvaluationEditor';

interface EvaluatedVideoProps {
  entry: MediaEntry;
  playback: Playback;
  editor: EvaluationEditor;
  skillId: string;
}

/** A learner's video, with a button that points the advice at the current position. */
export function EvaluatedVideo(props: EvaluatedVideoProps): ReactNode {
  const { entry, playback, editor, skillId } = props;
  const { t } = useTranslation('evaluations');
  const { moment } = editor.draft;
  const time = moment?.mediaId === entry.mediaId ? moment.videoTimeSec.toFixed(1) : undefined;
  usePauseOnBlur(playback);

  function attachMoment(): void {
    playback.getState().pause();
    const { timeSec } = playback.getState();
    editor.updateDraft({ moment: { mediaId: entry.mediaId, videoTimeSec: timeSec } });
  }

  return (
    <>
      <ClipPlayer {...useClipPlayerProps(entry)} playback={playback} />
      <Row wrap gap="sm">
        {time === undefined ? (
          <Button
            grow
            isCompact
            variant="secondary"
            icon="locate-outline"
            label={t('attachMoment')}
            onPress={attachMoment}
          />
        ) : (
          <Button
            grow
            isCompact
            variant="inverse"
            icon="close"
            label={t('removeMoment', { time })}
            accessibilityLabel={t('removeMomentLabel', { time })}
            onPress={() => editor.updateDraft({ moment: undefined })}
          />
        )}
        <CompareButton skillId={skillId} mediaId={entry.mediaId} />
      </Row>
    </>
  );
}
