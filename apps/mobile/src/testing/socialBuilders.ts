import { randomUUID } from 'expo-crypto';

import { buildPage } from './builders';

export function buildFeedItem(overrides = {}) {
  return {
    id: randomUUID(),
    userId: 'user-ren',
    ownerName: 'Ren',
    skillId: 'bar-pullover',
    taskType: 'mainSkill',
    sharedAt: '2027-01-08T10:00:00.123456Z',
    beforeText: 'Elbows in.',
    afterText: 'It felt light.',
    videoMediaId: null,
    hasAudio: false,
    commentCount: 0,
    cheerCount: 0,
    ownCheerId: null,
    ...overrides,
  };
}

export function buildComment(overrides = {}) {
  return {
    id: randomUUID(),
    authorId: 'user-yui',
    authorName: 'Yui',
    authorRole: 'learner',
    kind: 'comment',
    text: 'So smooth!',
    createdAt: new Date().toISOString(),
    canDelete: false,
    ...overrides,
  };
}

export function buildNotification(overrides = {}) {
  return {
    id: randomUUID(),
    kind: 'comment',
    actorName: 'Ren',
    recordId: randomUUID(),
    skillId: 'bar-pullover',
    text: 'So smooth!',
    createdAt: new Date().toISOString(),
    readAt: null,
    ...overrides,
  };
}

export function buildNotificationPage(items) {
  const unreadCount = items.filter((item) => item.readAt === null).length;
  return { ...buildPage(items), unreadCount, unreadCommentCount: unreadCount };
}
