import { zodResolver } from '@hookform/resolvers/zod';
import { randomUUID } from 'expo-crypto';
import type { TFunction } from 'i18next';
import { type ReactNode, useEffect, useEffectEvent, useState } from 'react';
import { Controller, useController, useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import type { GoalResponse, SkillResponse } from '../../api/generated/endpoints.schemas';
import { MAX_GOAL_TEXT_LENGTH } from '../../api/limits';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Columns } from '../../components/Columns';
import { DateField } from '../../components/DateField';
import { ErrorNotice } from '../../components/ErrorNotice';
import { FieldError } from '../../components/FieldError';
import { FormTextField } from '../../components/FormTextField';
import { Illustration } from '../../components/Illustration';
import { LeaveConfirmation } from '../../components/LeaveConfirmation';
import { ScrollScreen } from '../../components/ScrollScreen';
import { SequencePicture } from '../../components/SequencePicture';
import { SkillField } from '../../components/SkillField';
import { Row } from '../../components/Stack';
import { StackHeader } from '../../components/StackHeader';
import { countCharacters } from '../../lib/text';
import { useLayout } from '../../lib/useLayout';
import { useToday } from '../../lib/useToday';
import { useSkillProgress } from '../../state/skills';
import { sizes } from '../../theme/tokens';

import { useSaveGoal } from './queries';

const IDEAS = ['once', 'repeat', 'show'] as const;

interface GoalFormValues {
  skillId: string;
  text: string;
  targetDate: string | null;
}

function buildSchema(
  t: TFunction<'goals'>,
): z.ZodType<GoalFormValues, z.ZodTypeDef, GoalFormValues> {
  return z.object({
    skillId: z.string().min(1, t('skillMissing')),
    text: z
      .string()
      .trim()
      .min(1, t('textMissing'))
      .refine((text) => countCharacters(text) <= MAX_GOAL_TEXT_LENGTH),
    targetDate: z.string().nullable(),
  });
}

interface GoalEditorProps {
  /** The goal to edit, or the initial values of a new one. */
  goal: Partial<GoalResponse>;
  skills: SkillResponse[];
  onSaved: () => void;
}

export function GoalEditor({ goal, skills, onSaved }: GoalEditorProps): ReactNode {
  const { t } = useTranslation('goals');
  const { isWide } = useLayout();
  const today = useToday();
  const getProgressState = useSkillProgress();
  const [goalId] = useState(() => goal.id ?? randomUUID());
  const save = useSaveGoal(goalId);
  const { control, handleSubmit, setValue, formState } = useForm<GoalFormValues>({
    defaultValues: {
      skillId: goal.skillId ?? '',
      text: goal.text ?? '',
      targetDate: goal.targetDate ?? null,
    },
    resolver: zodResolver(buildSchema(t)),
  });
  const { field: skillField } = useController({ control, name: 'skillId' });
  const text = useWatch({ control, name: 'text' });
  const skill = skills.find(({ id }) => id === skillField.value);

  // `onSaved` navigates, so it must run after the render that disables `LeaveConfirmation`.
  const handleSaved = useEffectEvent(onSaved);
  useEffect(() => {
    if (save.isSuccess) handleSaved();
  }, [save.isSuccess]);

  return (
    <ScrollScreen
      footer={
        <>
          <ErrorNotice error={save.error} />
          <Button
            label={t('save')}
            isLoading={save.isPending}
            onPress={handleSubmit((values) => save.mutate(values))}
          />
        </>
      }
    >
      <StackHeader isEditor title={t(goal.id ? 'editTitle' : 'newTitle')} />
      <Columns
        start={
          <>
            <SkillField
              value={skill}
              skills={skills}
              getProgressState={getProgressState}
              onSelect={({ id }) => skillField.onChange(id)}
            />
            <FieldError message={formState.errors.skillId?.message} />
            <FormTextField
              multiline
              control={control}
              name="text"
              label={t('textLabel')}
              placeholder={t('textPlaceholder')}
              maxLength={MAX_GOAL_TEXT_LENGTH}
            />
            {text === '' && (
              <Row wrap gap="sm">
                {IDEAS.map((idea) => (
                  <Button
                    key={idea}
                    isCompact
                    variant="container"
                    icon="add"
                    label={t(`ideas.${idea}`)}
                    onPress={() =>
                      setValue('text', t(`ideas.${idea}`), {
                        shouldDirty: true,
                        shouldValidate: true,
                      })
                    }
                  />
                ))}
              </Row>
            )}
            <Controller
              control={control}
              name="targetDate"
              render={({ field }) => (
                <DateField
                  label={t('targetDateLabel')}
                  value={field.value ?? undefined}
                  minDate={today}
                  onChange={(date) => field.onChange(date ?? null)}
                />
              )}
            />
          </>
        }
        end={
          (skill || isWide) && (
            <Card>
              {skill ? (
                <SequencePicture skill={skill} maxWidth={sizes.formWidth} />
              ) : (
                <Illustration name="vault" maxWidth={sizes.formWidth} />
              )}
            </Card>
          )
        }
      />
      <LeaveConfirmation
        hasUnsavedInput={formState.isDirty && !save.isSuccess}
        title={t('discardTitle')}
        message={t('discardMessage')}
        confirmLabel={t('discardConfirm')}
      />
    </ScrollScreen>
  );
}
