import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { NotificationResponse } from '../api/generated/endpoints.schemas';
import { Button } from '../components/Button';
import { ErrorNotice } from '../components/ErrorNotice';
import { PagedList } from '../components/PagedList';
import { Row } from '../components/Stack';
import { StackHeader } from '../components/StackHeader';
import { StatusMessage } from '../components/StatusMessage';
import { NotificationRow } from '../features/notifications/NotificationRow';
import {
  useMarkRead,
  useNotifications,
  useNotificationSummary,
} from '../features/notifications/queries';
import { useOpenNotification } from '../features/notifications/useOpenNotification';
import { useLayout } from '../lib/useLayout';

import { RecordSplitView } from './RecordSplitView';

function NotificationsHeader({ isListLoaded }: { isListLoaded: boolean }): ReactNode {
  const { t } = useTranslation('notifications');
  const count = useNotificationSummary().data?.unreadCount;
  const markRead = useMarkRead();
  return (
    <>
      <StackHeader
        title={t('title')}
        overline={count === undefined ? undefined : t('unreadCount', { count })}
      />
      {isListLoaded && Boolean(count) && (
        <Row>
          <Button
            isCompact
            variant="secondary"
            icon="checkmark-done"
            label={t('markAllRead')}
            isLoading={markRead.isPending}
            onPress={() => markRead.mutate({})}
          />
        </Row>
      )}
      <ErrorNotice error={markRead.error} />
    </>
  );
}

export function NotificationsScreen(): ReactNode {
  const { t } = useTranslation('notifications');
  const navigation = useNavigation();
  const { isWide } = useLayout();
  const notifications = useNotifications();
  const openNotification = useOpenNotification();
  const [selectedId, setSelectedId] = useState<string>();

  // The first selection is stored, so that a new arrival does not replace the open record.
  const selected =
    notifications.data?.find(({ id }) => id === selectedId) ??
    notifications.data?.find(({ recordId }) => recordId !== null);
  if (selected && selected.id !== selectedId) setSelectedId(selected.id);

  function handlePress(notification: NotificationResponse): void {
    if (isWide && notification.recordId !== null) setSelectedId(notification.id);
    else openNotification(notification);
  }

  return (
    <RecordSplitView recordId={isWide ? (selected?.recordId ?? undefined) : undefined}>
      <PagedList
        query={notifications}
        rows={notifications.data ?? []}
        keyExtractor={(notification) => notification.id}
        skeleton={['row', 'row', 'row', 'row']}
        header={<NotificationsHeader isListLoaded={notifications.data !== undefined} />}
        renderRow={(notification) => (
          <NotificationRow
            notification={notification}
            isSelected={isWide && notification === selected}
            onPress={() => handlePress(notification)}
          />
        )}
        emptyState={
          <StatusMessage
            illustration="cartwheel"
            title={t('emptyTitle')}
            message={t('emptyMessage')}
            action={{
              label: t('openGroup'),
              onPress: () => navigation.navigate('Tabs', { screen: 'Group' }, { pop: true }),
            }}
          />
        }
      />
    </RecordSplitView>
  );
}
