import { randomUUID } from 'expo-crypto';

import { getToday } from '../lib/dates';

export const TOKENS = { accessToken: 'access-1', refreshToken: 'refresh-1' };

export function buildPage(items, nextCursor = null) {
  return { items, nextCursor };
}

export function buildProfile(overrides = {}) {
  return {
    id: 'user-hana',
    orgId: 'org-1',
    organisationName: 'Maple School',
    loginId: 'hana',
    displayName: 'Hana',
    role: 'learner',
    groupIds: ['group-a'],
    groups: [{ id: 'group-a', name: 'Class A' }],
    active: true,
    points: 0,
    mustConsent: false,
    mustChangePassword: false,
    ...overrides,
  };
}

export function buildSkill(overrides = {}) {
  const mediaPath = `/content/media/${overrides.id ?? 'bar-pullover'}`;
  return {
    id: 'bar-pullover',
    apparatus: 'bar',
    kind: 'skill',
    stage: 'elementary-5-6',
    name: 'Pullover',
    japaneseName: '逆上がり',
    japaneseReading: 'さかあがり',
    orderIndex: 0,
    taskGroup: 'Backward hip circles',
    taskGroupSafetyNote: null,
    explanation: 'Swing one leg over the bar.',
    keyPoints: ['Bend your elbows.', 'Kick up.', 'Turn your wrists.'],
    feelCues: ['Close to the bar', 'Step, kick, pull'],
    commonMistakes: [],
    safetyNote: 'Use a mat.',
    requiresInstructor: false,
    modelVideoUrl: `${mediaPath}/side.mp4?v=1`,
    clip: {
      videos: ['side', 'oblique'].map((view) => ({
        view,
        url: `${mediaPath}/${view}.mp4?v=1`,
        sizeBytes: 1000,
      })),
      posterUrl: `${mediaPath}/poster.webp?v=1`,
      thumbnailUrl: `${mediaPath}/thumbnail.webp?v=1`,
      sequenceUrl: `${mediaPath}/sequence.webp?v=1`,
      durationSec: 4,
      keyPointTimesSec: [1, 2, 3],
    },
    preparatorySkillIds: [],
    followOnSkillIds: [],
    ...overrides,
  };
}

export const SKILLS = [
  buildSkill({
    id: 'mat-roll',
    apparatus: 'mat',
    name: 'Forward roll',
    japaneseName: '前転',
    japaneseReading: 'ぜんてん',
    taskGroup: 'Rolls',
  }),
  buildSkill({
    id: 'bar-hang',
    name: 'Chin hang',
    japaneseName: 'だんごむし',
    japaneseReading: 'だんごむし',
    followOnSkillIds: ['bar-pullover'],
  }),
  buildSkill({ preparatorySkillIds: ['bar-hang'], requiresInstructor: true }),
];

export function buildTextEntry(phase, text) {
  return { id: randomUUID(), phase, kind: 'text', text };
}

export function buildMediaEntry(overrides = {}) {
  return {
    id: randomUUID(),
    phase: 'attempt',
    kind: 'video',
    mediaId: 'media-1',
    durationSec: 4,
    ...overrides,
  };
}

export function buildRecord(overrides = {}) {
  const now = new Date().toISOString();
  return {
    id: randomUUID(),
    userId: 'user-hana',
    orgId: 'org-1',
    ownerName: 'Hana',
    skillId: 'bar-pullover',
    taskType: 'mainSkill',
    practicedAt: now,
    localDate: getToday(),
    selfRating: null,
    visibility: 'private',
    groupIds: [],
    isHidden: false,
    isEvaluated: false,
    entries: [buildTextEntry('before', 'Kick high.')],
    createdAt: now,
    updatedAt: now,
    ...overrides,
  };
}

export function buildSaveOperation(record, overrides = {}) {
  return { type: 'saveRecord', record, removedEntryIds: [], timeZone: 'Asia/Tokyo', ...overrides };
}
