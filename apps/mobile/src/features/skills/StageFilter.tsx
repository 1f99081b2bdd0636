import { createContext, type ReactNode, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Stage } from '../../api/generated/endpoints.schemas';
import { BottomSheet, type BottomSheetHandle } from '../../components/BottomSheet';
import { Chip } from '../../components/Chip';
import { ChipGroup } from '../../components/ChipGroup';
import { IconButton } from '../../components/IconButton';
import { Row } from '../../components/Stack';
import { useRequiredContext } from '../../lib/useRequiredContext';

type StageOption = Stage | 'all';
type StageState = [StageOption, (stage: StageOption) => void];

const STAGE_OPTIONS: StageOption[] = ['all', ...Object.values(Stage)];

const StageFilterContext = createContext<StageState | null>(null);

/** Shares the selected stage between the apparatus tabs. */
export function StageFilterProvider({ children }: { children: ReactNode }): ReactNode {
  const stageState = useState<StageOption>('all');
  return <StageFilterContext value={stageState}>{children}</StageFilterContext>;
}

export function useStageFilter(): StageState {
  return useRequiredContext(StageFilterContext, 'StageFilterContext');
}

/** Names the selected stage, and clears it when pressed. */
export function StageFilterChip(): ReactNode {
  const { t } = useTranslation();
  const [stage, setStage] = useStageFilter();
  if (stage === 'all') return null;
  const label = t(`stage.${stage}`);
  return (
    <Row>
      <Chip
        isSelected
        trailingIcon="close"
        label={label}
        accessibilityLabel={t('clearField', { label })}
        onPress={() => setStage('all')}
      />
    </Row>
  );
}

export function StageFilterButton(): ReactNode {
  const { t } = useTranslation(['skills', 'common']);
  const [stage, setStage] = useStageFilter();
  const sheetRef = useRef<BottomSheetHandle>(null);

  function getOptionLabel(option: StageOption): string {
    return option === 'all' ? t('allStages') : t(`common:stage.${option}`);
  }

  function selectStage(option: StageOption): void {
    setStage(option);
    sheetRef.current?.close();
  }

  return (
    <>
      <IconButton
        variant={stage === 'all' ? 'container' : 'primary'}
        icon="options-outline"
        label={t('stageFilter')}
        onPress={() => sheetRef.current?.open()}
      />
      <BottomSheet ref={sheetRef} title={t('stageTitle')} maxHeight={340}>
        <ChipGroup
          label={t('stageLabel')}
          options={STAGE_OPTIONS}
          value={stage}
          getOptionLabel={getOptionLabel}
          onSelect={selectStage}
        />
      </BottomSheet>
    </>
  );
}
