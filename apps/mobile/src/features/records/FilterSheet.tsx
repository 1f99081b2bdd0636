import type { ReactNode, RefObject } from 'react';
import { useTranslation } from 'react-i18next';

import { Apparatus, type SkillResponse, TaskType } from '../../api/generated/endpoints.schemas';
import { BottomSheet, type BottomSheetHandle } from '../../components/BottomSheet';
import { Button } from '../../components/Button';
import { ChipGroup } from '../../components/ChipGroup';
import { DateField } from '../../components/DateField';
import { Icon } from '../../components/Icon';
import { SectionHeading } from '../../components/SectionHeading';
import { SkillRow } from '../../components/SkillRow';
import { Row, Stack } from '../../components/Stack';
import { useToday } from '../../lib/useToday';
import type { RecordFilters } from '../../state/records/recordFilters';

import {
  DATE_PRESETS,
  findMatchingPreset,
  getPresetRange,
  UNBOUNDED_DATE_RANGE,
} from './datePresets';

export interface FilterProps {
  filters: RecordFilters;
  /** The skills to offer: those that the learner has started. */
  filterableSkills: SkillResponse[];
  onChangeFilters: (filters: RecordFilters) => void;
}

export function FilterSheet({
  ref,
  filters,
  filterableSkills,
  onChangeFilters,
}: FilterProps & { ref: RefObject<BottomSheetHandle | null> }): ReactNode {
  const { t } = useTranslation(['records', 'common']);
  const today = useToday();
  const activePreset = findMatchingPreset(filters, today);
  const skills = filterableSkills.filter(
    (skill) => !filters.apparatus || skill.apparatus === filters.apparatus,
  );

  function updateFilters(changes: RecordFilters): void {
    onChangeFilters({ ...filters, ...changes });
  }

  /** Selecting the active value again removes the filter. */
  function toggleFilter<Name extends keyof RecordFilters>(
    name: Name,
    value: RecordFilters[Name],
  ): RecordFilters {
    return { [name]: filters[name] === value ? undefined : value };
  }

  return (
    <BottomSheet
      ref={ref}
      title={t('filterTitle')}
      maxHeight={1000}
      footer={
        <Row wrap>
          <Button variant="secondary" label={t('clear')} onPress={() => onChangeFilters({})} />
          <Button grow label={t('showRecords')} onPress={() => ref.current?.close()} />
        </Row>
      }
    >
      <ChipGroup
        label={t('apparatus')}
        options={Object.values(Apparatus)}
        value={filters.apparatus}
        getOptionLabel={(apparatus) => t(`common:apparatus.${apparatus}`)}
        onSelect={(apparatus) =>
          updateFilters({ ...toggleFilter('apparatus', apparatus), skillId: undefined })
        }
      />
      <ChipGroup
        label={t('taskType')}
        options={Object.values(TaskType)}
        value={filters.taskType}
        getOptionLabel={(taskType) => t(`common:taskType.${taskType}`)}
        onSelect={(taskType) => updateFilters(toggleFilter('taskType', taskType))}
      />
      <ChipGroup
        label={t('dates')}
        options={DATE_PRESETS}
        value={activePreset}
        getOptionLabel={(preset) => t(`datePreset.${preset}`)}
        onSelect={(preset) =>
          updateFilters(
            preset === activePreset ? UNBOUNDED_DATE_RANGE : getPresetRange(preset, today),
          )
        }
      />
      <DateField
        label={t('fromDate')}
        value={filters.fromDate}
        maxDate={filters.toDate}
        onChange={(fromDate) => updateFilters({ fromDate })}
      />
      <DateField
        label={t('toDate')}
        value={filters.toDate}
        minDate={filters.fromDate}
        onChange={(toDate) => updateFilters({ toDate })}
      />
      <Stack gap="xs">
        {skills.length > 0 && <SectionHeading title={t('skill')} />}
        {skills.map((skill) => (
          <SkillRow
            key={skill.id}
            skill={skill}
            subtitle={t(`common:apparatus.${skill.apparatus}`)}
            isSelected={skill.id === filters.skillId}
            trailing={
              <Icon name={skill.id === filters.skillId ? 'radio-button-on' : 'radio-button-off'} />
            }
            onPress={() => updateFilters(toggleFilter('skillId', skill.id))}
          />
        ))}
      </Stack>
    </BottomSheet>
  );
}
