import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Columns } from '../components/Columns';
import { Icon } from '../components/Icon';
import { QueryFallback } from '../components/QueryBoundary';
import { ScrollPane } from '../components/ScrollScreen';
import { SkillRow } from '../components/SkillRow';
import { StackHeader } from '../components/StackHeader';
import { TitleHeader } from '../components/TitleHeader';
import { OwnerActions } from '../features/records/OwnerActions';
import { RecordPhases } from '../features/records/RecordPhases';
import { RecordSummary } from '../features/records/RecordSummary';
import { SelfRatingCard } from '../features/records/SelfRatingCard';
import { formatTime } from '../lib/dates';
import { joinCaption } from '../lib/text';
import { useDayFormatter } from '../lib/useToday';
import { useAccount } from '../state/account';
import { useRecord } from '../state/records/useRecords';
import { useSkillsById } from '../state/skills';

interface RecordDetailPaneProps {
  recordId: string;
  /** The pane is beside a list, so it has one column and no back button. */
  isEmbedded?: boolean;
}

export function RecordDetailPane({ recordId, isEmbedded }: RecordDetailPaneProps): ReactNode {
  const { t } = useTranslation('records');
  const navigation = useNavigation();
  const { userId } = useAccount();
  const skillsById = useSkillsById();
  const formatDay = useDayFormatter();
  const query = useRecord(recordId);
  const record = query.data;
  const skill = record && skillsById.get(record.skillId);

  const headerProps = {
    title: skill?.name ?? t('record'),
    overline: record && joinCaption(formatDay(record.localDate), formatTime(record.practicedAt)),
    actions: record?.userId === userId && (
      <OwnerActions
        recordId={recordId}
        onEdit={() => navigation.navigate('EditRecord', { recordId })}
        onDeleted={isEmbedded ? undefined : navigation.goBack}
      />
    ),
  };

  return (
    <ScrollPane refetch={query.refetch}>
      {isEmbedded ? (
        <TitleHeader variant="compactTitle" {...headerProps} />
      ) : (
        <StackHeader {...headerProps} />
      )}
      {record ? (
        <>
          <RecordSummary record={record} />
          <Columns
            isSideBySide={isEmbedded ? false : undefined}
            start={<RecordPhases record={record} />}
            end={
              <>
                {record.selfRating !== null && <SelfRatingCard rating={record.selfRating} />}
                {skill && (
                  <SkillRow
                    skill={skill}
                    title={t('openSkill')}
                    subtitle={skill.name}
                    trailing={<Icon name="chevron-forward" size={18} />}
                    onPress={() => navigation.navigate('SkillDetail', { skillId: skill.id })}
                  />
                )}
              </>
            }
          />
        </>
      ) : (
        <QueryFallback query={query} skeleton={['heading', 'card', 'card']} />
      )}
    </ScrollPane>
  );
}
