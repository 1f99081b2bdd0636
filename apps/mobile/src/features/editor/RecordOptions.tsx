import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { TaskType, Visibility } from '../../api/generated/endpoints.schemas';
import { Card } from '../../components/Card';
import { ChipGroup } from '../../components/ChipGroup';
import { RatingScale } from '../../components/RatingScale';
import { Text } from '../../components/Text';
import { joinCaption } from '../../lib/text';
import { useProfile } from '../../state/profile';

import { listShareGroups } from './saveOperation';
import type { DraftProps } from './useDraftEditor';

/** The self-rating, task type and visibility of a draft. */
export function RecordOptions({ draft, updateDraft }: DraftProps): ReactNode {
  const { t } = useTranslation(['editor', 'common']);
  const profile = useProfile();
  const groupNames = listShareGroups(draft, profile)
    .map((group) => group.name)
    .join(', ');
  const groupHelp = groupNames ? t('groupHelp', { groupNames }) : t('formerGroupHelp');
  return (
    <>
      <Card overline={joinCaption(t('selfRating'), t('optional'))}>
        <RatingScale
          accessibilityLabel={t('selfRating')}
          minLabel={t('selfRatingMin')}
          maxLabel={t('selfRatingMax')}
          value={draft.selfRating}
          onSelect={(rating) =>
            updateDraft({ ...draft, selfRating: rating === draft.selfRating ? null : rating })
          }
        />
      </Card>
      <Card>
        <ChipGroup
          label={t('taskType')}
          options={Object.values(TaskType)}
          value={draft.taskType}
          getOptionLabel={(taskType) => t(`common:taskType.${taskType}`)}
          onSelect={(taskType) => updateDraft({ ...draft, taskType })}
        />
      </Card>
      <Card>
        <ChipGroup
          label={t('visibility')}
          options={profile.groups.length > 0 ? Object.values(Visibility) : [Visibility.private]}
          value={draft.visibility}
          getOptionLabel={(visibility) => t(`common:visibility.${visibility}`)}
          onSelect={(visibility) => updateDraft({ ...draft, visibility })}
        />
        <Text variant="label" tone="secondary">
          {draft.visibility === 'group' ? groupHelp : t('privateHelp')}
        </Text>
      </Card>
    </>
  );
}
