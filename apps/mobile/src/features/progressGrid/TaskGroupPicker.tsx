import { type ReactNode, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';

import type { Apparatus, SkillResponse } from '../../api/generated/endpoints.schemas';
import { ApparatusTabs } from '../../components/ApparatusTabs';
import { BottomSheet, type BottomSheetHandle } from '../../components/BottomSheet';
import { Chip } from '../../components/Chip';
import { RadioRow } from '../../components/RadioRow';
import { Stack } from '../../components/Stack';
import { Thumbnail } from '../../components/Thumbnail';
import { groupBy } from '../../lib/collections';
import { useLayout } from '../../lib/useLayout';
import { spacing } from '../../theme/tokens';

interface TaskGroupPickerProps {
  skills: SkillResponse[];
  value: string;
  onSelect: (taskGroup: string) => void;
  /** Shown in the sheet, above the task groups. */
  children: ReactNode;
}

export function TaskGroupPicker(props: TaskGroupPickerProps): ReactNode {
  const { skills, value, onSelect, children } = props;
  const { t } = useTranslation('progressGrid');
  const { isLargeText } = useLayout();
  const { width } = useWindowDimensions();
  const sheetRef = useRef<BottomSheetHandle>(null);
  const [apparatus, setApparatus] = useState<Apparatus>(
    () => skills.find((skill) => skill.taskGroup === value)?.apparatus ?? 'mat',
  );
  const apparatusSkills = skills.filter((skill) => skill.apparatus === apparatus);

  function selectTaskGroup(taskGroup: string): void {
    onSelect(taskGroup);
    sheetRef.current?.close();
  }

  return (
    <>
      <Chip
        trailingIcon="chevron-down"
        label={value}
        maxWidth={isLargeText ? width - 2 * spacing.xl : undefined}
        accessibilityLabel={t('chooseTaskGroupLabel', { name: value })}
        onPress={() => sheetRef.current?.open()}
      />
      <BottomSheet ref={sheetRef} title={t('chooseTaskGroup')}>
        {children}
        <ApparatusTabs value={apparatus} onSelect={setApparatus} />
        <Stack gap="none" role="radiogroup" aria-label={t('chooseTaskGroup')}>
          {[...groupBy(apparatusSkills, (skill) => skill.taskGroup)].map(([name, groupSkills]) => (
            <RadioRow
              key={name}
              title={name}
              subtitle={t('skillCount', { count: groupSkills.length })}
              leading={<Thumbnail source={groupSkills[0]?.clip.thumbnailUrl} />}
              isChecked={name === value}
              onPress={() => selectTaskGroup(name)}
            />
          ))}
        </Stack>
      </BottomSheet>
    </>
  );
}
