import type { ReactNode } from 'react';

import { SectionHeading } from '../../components/SectionHeading';
import { formatShortDate } from '../../lib/dates';
import { useDayFormatter } from '../../lib/useToday';
import type { LocalRecord } from '../../state/records/localRecord';
import { useSkillsById } from '../../state/skills';

import { RecordRow } from './RecordRow';

interface RecordPreviewListProps {
  title: string;
  records: LocalRecord[];
  onOpenRecord: (recordId: string) => void;
}

/** A few records as a section of another screen. */
export function RecordPreviewList({
  title,
  records,
  onOpenRecord,
}: RecordPreviewListProps): ReactNode {
  const skillsById = useSkillsById();
  const formatDay = useDayFormatter(formatShortDate);
  if (records.length === 0) return null;
  return (
    <>
      <SectionHeading title={title} />
      {records.map((record) => (
        <RecordRow
          key={record.id}
          record={record}
          skill={skillsById.get(record.skillId)}
          dayLabel={formatDay(record.localDate)}
          onPress={() => onOpenRecord(record.id)}
        />
      ))}
    </>
  );
}
