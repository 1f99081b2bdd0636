import { type ReactNode, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import type { TermsDocumentResponse } from '../../api/generated/endpoints.schemas';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Checkbox } from '../../components/Checkbox';
import { ErrorNotice } from '../../components/ErrorNotice';
import { useBottomPadding } from '../../components/ScreenFrame';
import { Row, Stack } from '../../components/Stack';
import { Text } from '../../components/Text';
import { TitleHeader } from '../../components/TitleHeader';
import { joinCaption } from '../../lib/text';
import { useLayout } from '../../lib/useLayout';
import { spacing } from '../../theme/tokens';

import { DocumentBody } from './DocumentBody';
import { useCreateConsent } from './queries';
import { isScrolledToEnd, type ScrollMetrics } from './scrollEnd';

interface ConsentFormProps {
  document: TermsDocumentResponse;
  onDecline: () => void;
}

/** Give it the document's id as `key`, so that each document starts at the top, unchecked. */
export function ConsentForm({ document, onDecline }: ConsentFormProps): ReactNode {
  const { t } = useTranslation('terms');
  const bottomPadding = useBottomPadding();
  const { isLargeText } = useLayout();
  const createConsent = useCreateConsent();
  const [hasReachedEnd, setHasReachedEnd] = useState(false);
  const [isChecked, setIsChecked] = useState(false);
  const metrics = useRef<ScrollMetrics>({ contentHeight: 0, viewportHeight: 0, offset: 0 });

  function updateMetrics(changes: Partial<ScrollMetrics>): void {
    metrics.current = { ...metrics.current, ...changes };
    if (isScrolledToEnd(metrics.current)) setHasReachedEnd(true);
  }

  // With large text it scrolls, or the footer would leave the document no room.
  const checkbox = (
    <Checkbox
      label={t('checkbox')}
      isChecked={isChecked}
      disabled={!hasReachedEnd}
      onChange={setIsChecked}
    />
  );
  const title = t(`title.${document.kind}`);
  return (
    <>
      <ScrollView
        role="document"
        aria-label={title}
        tabIndex={0}
        scrollEventThrottle={16}
        onLayout={({ nativeEvent }) => updateMetrics({ viewportHeight: nativeEvent.layout.height })}
        onContentSizeChange={(_width, contentHeight) => updateMetrics({ contentHeight })}
        onScroll={({ nativeEvent }) => updateMetrics({ offset: nativeEvent.contentOffset.y })}
        contentContainerStyle={styles.content}
      >
        <TitleHeader
          variant="stackTitle"
          title={title}
          overline={joinCaption(t('overline'), t('version', { version: document.version }))}
        />
        <Card>
          <DocumentBody body={document.body} />
        </Card>
        {isLargeText && checkbox}
      </ScrollView>
      <Stack gap="xs" style={[styles.footer, { paddingBottom: bottomPadding }]}>
        <ErrorNotice error={createConsent.error} />
        {!isChecked && (
          <Text variant="label" tone="secondary">
            {t('scrollHint')}
          </Text>
        )}
        {!isLargeText && checkbox}
        <Row>
          <Button grow={isLargeText} variant="secondary" label={t('decline')} onPress={onDecline} />
          <Button
            grow
            label={t('agree')}
            disabled={!isChecked}
            isLoading={createConsent.isPending}
            onPress={() => createConsent.mutate(document)}
          />
        </Row>
      </Stack>
    </>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.md, paddingTop: spacing.xl, paddingHorizontal: spacing.xl },
  footer: { paddingTop: spacing.md, paddingHorizontal: spacing.xl },
});
