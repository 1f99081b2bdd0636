import { useMutation } from '@tanstack/react-query';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { SignInCard, SignInCardBatch } from '../../../api/generated/endpoints.schemas';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { Columns } from '../../../components/Columns';
import { CountHeadline } from '../../../components/CountHeadline';
import { ErrorNotice } from '../../../components/ErrorNotice';
import { LeaveConfirmation } from '../../../components/LeaveConfirmation';
import { ScrollScreen } from '../../../components/ScrollScreen';
import { SectionHeading } from '../../../components/SectionHeading';
import { Row, Stack } from '../../../components/Stack';
import { StackHeader } from '../../../components/StackHeader';
import { Text } from '../../../components/Text';
import { useDevice } from '../../../device/DeviceServices';
import { colors, radii, spacing } from '../../../theme/tokens';
import { IncrementalList } from '../IncrementalList';

import { buildCardsHtml } from './cardsHtml';

/** Unlike `ListRow`, it truncates nothing, because the values are copied by hand. */
function CardRow({ user, password }: SignInCard): ReactElement {
  const { t } = useTranslation('settings');
  return (
    <Row wrap gap="sm" justify="space-between" style={styles.row}>
      <Stack gap="none" style={styles.identity}>
        <Text variant="bodyStrong">{user.displayName}</Text>
        <Text variant="label" tone="secondary">
          {t('loginId', { loginId: user.loginId })}
        </Text>
      </Stack>
      <Text selectable variant="cardTitle" style={styles.password}>
        {password}
      </Text>
    </Row>
  );
}

interface SignInCardsProps {
  batch: SignInCardBatch;
  overline?: string;
  onDone: () => void;
}

/** Shows one-time passwords. They are kept in memory only, so leaving needs a confirmation. */
export function SignInCards({ batch, overline, onDone }: SignInCardsProps): ReactNode {
  const { t } = useTranslation(['cards', 'auth']);
  const { documents } = useDevice();
  const print = useMutation({ mutationFn: () => documents.printHtml(buildCardsHtml(batch, t)) });
  const count = batch.cards.length;

  const footer = (
    <>
      <ErrorNotice error={print.error} />
      <Row>
        <Button variant="secondary" label={t('done')} onPress={onDone} />
        <Button
          grow
          icon="print-outline"
          label={t('print')}
          isLoading={print.isPending}
          onPress={print.mutate}
        />
      </Row>
    </>
  );

  const summary = (
    <Card variant="inverse" gap="xs" overline={batch.organisationName}>
      <CountHeadline count={count} label={t('ready', { count })} />
      <Row accessible wrap gap="sm" align="baseline">
        <Text>{t('auth:clubCode')}</Text>
        <Text selectable variant="cardTitle">
          {batch.clubCode}
        </Text>
      </Row>
      <Text tone="secondary">{t('shownOnce', { count })}</Text>
    </Card>
  );

  const cardList = (
    <>
      <Row justify="flex-end">
        <SectionHeading title={t('password')} />
      </Row>
      <IncrementalList
        items={batch.cards}
        renderItem={(card) => <CardRow key={card.user.id} {...card} />}
      />
    </>
  );

  return (
    <ScrollScreen footer={footer}>
      <StackHeader isEditor title={t('title', { count })} overline={overline} />
      <Columns start={summary} end={cardList} />
      <LeaveConfirmation
        hasUnsavedInput
        title={t('leaveTitle')}
        message={t('leaveMessage')}
        confirmLabel={t('leaveConfirm')}
      />
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({
  row: {
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radii.row,
    backgroundColor: colors.container,
  },
  identity: { maxWidth: '100%' },
  password: { maxWidth: '100%', marginLeft: 'auto', letterSpacing: 1 },
});
