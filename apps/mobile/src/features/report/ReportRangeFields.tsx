import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { shallow } from 'zustand/shallow';

import { ChipGroup } from '../../components/ChipGroup';
import { DateField } from '../../components/DateField';
import { FieldError } from '../../components/FieldError';
import { useToday } from '../../lib/useToday';

import { getReportRange, REPORT_PRESETS, type ReportRange, validateRange } from './reportRange';

interface ReportRangeFieldsProps {
  range: ReportRange;
  onChange: (range: ReportRange) => void;
}

export function ReportRangeFields({ range, onChange }: ReportRangeFieldsProps): ReactNode {
  const { t } = useTranslation('report');
  const today = useToday();
  const validationError = validateRange(range);
  return (
    <>
      <ChipGroup
        label={t('period')}
        options={REPORT_PRESETS}
        value={REPORT_PRESETS.find((preset) => shallow(getReportRange(preset, today), range))}
        getOptionLabel={(preset) => t(`preset.${preset}`)}
        onSelect={(preset) => onChange(getReportRange(preset, today))}
      />
      <DateField
        label={t('fromDate')}
        value={range.fromDate}
        maxDate={range.toDate}
        onChange={(fromDate) => onChange({ ...range, fromDate })}
      />
      <DateField
        label={t('toDate')}
        value={range.toDate}
        minDate={range.fromDate}
        onChange={(toDate) => onChange({ ...range, toDate })}
      />
      <FieldError message={validationError && t(`validation.${validationError}`)} />
    </>
  );
}
