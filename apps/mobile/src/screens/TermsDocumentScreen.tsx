import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { DocumentKind } from '../api/generated/endpoints.schemas';
import { Card } from '../components/Card';
import { QueryFallback } from '../components/QueryBoundary';
import { ScrollScreen } from '../components/ScrollScreen';
import { StackHeader } from '../components/StackHeader';
import { DocumentBody } from '../features/terms/DocumentBody';
import { useTermsDocuments } from '../features/terms/queries';
import { formatShortDate } from '../lib/dates';
import { joinCaption } from '../lib/text';
import { sizes } from '../theme/tokens';

export function TermsDocumentScreen({
  route,
}: StaticScreenProps<{ kind: DocumentKind }>): ReactNode {
  const { t } = useTranslation('terms');
  const documents = useTermsDocuments();
  const document = documents.data?.find(({ kind }) => kind === route.params.kind);
  const overline =
    document &&
    joinCaption(
      t('version', { version: document.version }),
      document.agreedAt && t('agreedOn', { date: formatShortDate(document.agreedAt) }),
    );
  return (
    <ScrollScreen maxWidth={sizes.readingWidth}>
      <StackHeader title={t(`title.${route.params.kind}`)} overline={overline} />
      {document ? (
        <Card>
          <DocumentBody body={document.body} />
        </Card>
      ) : (
        <QueryFallback query={documents} skeleton={['largeCard', 'largeCard']} />
      )}
    </ScrollScreen>
  );
}
