import { type ReactNode, useRef } from 'react';
import { useTranslation } from 'react-i18next';

import type { SkillResponse } from '../api/generated/endpoints.schemas';

import type { BottomSheetHandle } from './BottomSheet';
import { Icon } from './Icon';
import { ListRow } from './ListRow';
import { type SkillOptionsProps, SkillPickerSheet } from './SkillPickerSheet';
import { Thumbnail } from './Thumbnail';

interface SkillFieldProps extends Omit<SkillOptionsProps, 'initialApparatus'> {
  value: SkillResponse | undefined;
  subtitle?: string;
}

/** Shows the selected skill, and opens the picker. */
export function SkillField({ value, subtitle, ...pickerProps }: SkillFieldProps): ReactNode {
  const { t } = useTranslation();
  const sheetRef = useRef<BottomSheetHandle>(null);
  return (
    <>
      <ListRow
        title={value?.name ?? t('chooseSkill')}
        subtitle={subtitle}
        leading={<Thumbnail source={value?.clip.thumbnailUrl} />}
        trailing={<Icon name="chevron-down" size={18} />}
        onPress={() => sheetRef.current?.open()}
      />
      <SkillPickerSheet {...pickerProps} ref={sheetRef} initialApparatus={value?.apparatus} />
    </>
  );
}
