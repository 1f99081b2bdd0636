import { type ReactNode, useRef } from 'react';
import { useTranslation } from 'react-i18next';

import type { BottomSheetHandle } from '../../components/BottomSheet';
import { Chip } from '../../components/Chip';
import { Row } from '../../components/Stack';
import { formatShortDate } from '../../lib/dates';
import { useToday } from '../../lib/useToday';
import type { RecordFilters } from '../../state/records/recordFilters';
import { useSkillsById } from '../../state/skills';

import { type FilterProps, FilterSheet } from './FilterSheet';
import { findMatchingPreset, UNBOUNDED_DATE_RANGE } from './datePresets';

/** A button that opens the filter sheet, and a removable chip for each active filter. */
export function FilterBar(props: FilterProps): ReactNode {
  const { filters, onChangeFilters } = props;
  const { fromDate, toDate, apparatus, skillId, taskType } = filters;
  const { t } = useTranslation(['records', 'common']);
  const today = useToday();
  const skillsById = useSkillsById();
  const sheetRef = useRef<BottomSheetHandle>(null);

  function formatDateRange(): string {
    const preset = findMatchingPreset(filters, today);
    const dates = { from: formatShortDate(fromDate), to: formatShortDate(toDate) };
    if (preset) return t(`datePreset.${preset}`);
    if (fromDate && toDate) return t('dateRange', dates);
    return t(fromDate ? 'dateRangeFrom' : 'dateRangeTo', dates);
  }

  function renderFilterChip(label: string, removal: RecordFilters): ReactNode {
    return (
      <Chip
        isSelected
        trailingIcon="close"
        label={label}
        accessibilityLabel={t('removeFilter', { label })}
        onPress={() => onChangeFilters({ ...filters, ...removal })}
      />
    );
  }

  return (
    <Row wrap gap="sm">
      <Chip icon="options-outline" label={t('filter')} onPress={() => sheetRef.current?.open()} />
      {(fromDate ?? toDate) !== undefined &&
        renderFilterChip(formatDateRange(), UNBOUNDED_DATE_RANGE)}
      {apparatus && renderFilterChip(t(`common:apparatus.${apparatus}`), { apparatus: undefined })}
      {skillId !== undefined &&
        renderFilterChip(skillsById.get(skillId)?.name ?? t('skill'), { skillId: undefined })}
      {taskType && renderFilterChip(t(`common:taskType.${taskType}`), { taskType: undefined })}
      <FilterSheet {...props} ref={sheetRef} />
    </Row>
  );
}
