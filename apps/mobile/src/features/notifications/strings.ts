import type { NotificationKind } from '../../api/generated/endpoints.schemas';

export const notificationsStrings = {
  title: 'Notifications',
  unread: 'Unread',
  unreadCount_zero: 'All caught up',
  unreadCount_one: '{{count}} unread',
  unreadCount_other: '{{count}} unread',
  unreadCommentCount_one: '{{count}} unread comment',
  unreadCommentCount_other: '{{count}} unread comments',
  markAllRead: 'Mark all read',
  dismiss: 'Dismiss notification',
  emptyTitle: 'Nothing here yet',
  emptyMessage: 'Comments and cheers for you will show up here.',
  openGroup: 'See my group',
  settingsMessage: 'Choose what pops up while Kotsu is open.',
  kind: {
    comment: { title: '{{name}} commented', setting: 'Comments' },
    cheer: { title: '{{name}} cheered you on', setting: 'Cheers' },
    reply: { title: '{{name}} replied', setting: 'Replies' },
    evaluation: { title: '{{name}} gave you advice', setting: 'Advice from my coach' },
    skillAchieved: { title: '{{name}} says you achieved a skill!', setting: 'Skills achieved' },
  } as const satisfies Record<NotificationKind, { title: string; setting: string }>,
} as const;
