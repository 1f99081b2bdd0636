import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { CommonMistake, SkillResponse } from '../../api/generated/endpoints.schemas';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { IconText } from '../../components/IconText';
import { SkillRow } from '../../components/SkillRow';
import { Row, Stack } from '../../components/Stack';
import { Text } from '../../components/Text';
import { useSkillsById } from '../../state/skills';

interface SkillGuideProps {
  skill: SkillResponse;
  onOpenSkill: (skillId: string) => void;
}

interface MistakeItemProps extends Pick<SkillGuideProps, 'onOpenSkill'> {
  mistake: CommonMistake;
}

function MistakeItem({ mistake, onOpenSkill }: MistakeItemProps): ReactNode {
  const { t } = useTranslation('skills');
  const remedialSkill = useSkillsById().get(mistake.remedialSkillId ?? '');
  return (
    <Stack gap="sm">
      <Text variant="bodyStrong">{mistake.symptom}</Text>
      <IconText icon="arrow-forward-circle" tone="success" text={mistake.correction} />
      {remedialSkill && (
        <View style={styles.remedialSkill}>
          <SkillRow
            skill={remedialSkill}
            subtitle={t('remedialSkill')}
            trailing={<Icon name="chevron-forward" size={18} />}
            onPress={() => onOpenSkill(remedialSkill.id)}
          />
        </View>
      )}
    </Stack>
  );
}

/** The written guidance of a skill. */
export function SkillGuide({ skill, onOpenSkill }: SkillGuideProps): ReactNode {
  const { t } = useTranslation('skills');
  const safetyNotes = [skill.safetyNote, skill.taskGroupSafetyNote].filter((note) => note !== null);
  return (
    <>
      <Card gap="sm" overline={t('explanation')}>
        <Text>{skill.explanation}</Text>
        <Row wrap gap="xs">
          <Text variant="label" tone="secondary">
            {t('japaneseName')}
          </Text>
          <Text variant="label" tone="secondary" accessibilityLanguage="ja">
            {skill.japaneseName}
          </Text>
        </Row>
      </Card>
      <Card gap="sm" overline={t('safety')}>
        {safetyNotes.map((note) => (
          <IconText key={note} icon="shield-checkmark-outline" tone="warning" text={note} />
        ))}
      </Card>
      <Card gap="sm" overline={t('feelCues')}>
        {skill.feelCues.map((cue) => (
          <IconText key={cue} icon="chatbubble-ellipses-outline" tone="neutral" text={cue} />
        ))}
      </Card>
      {skill.commonMistakes.length > 0 && (
        <Card gap="lg" overline={t('commonMistakes')}>
          {skill.commonMistakes.map((mistake) => (
            <MistakeItem key={mistake.symptom} mistake={mistake} onOpenSkill={onOpenSkill} />
          ))}
        </Card>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  // Cancels the row's own padding, so that its thumbnail aligns with the text.
  remedialSkill: { marginHorizontal: -10 },
});
