import { useNavigation } from '@react-navigation/native';

import type { NotificationResponse } from '../../api/generated/endpoints.schemas';

import { useMarkRead } from './queries';

/** Returns a function that opens a notification's record or, if it has none, its skill. */
export function useOpenNotification(): (notification: NotificationResponse) => void {
  const navigation = useNavigation();
  const { mutate: markRead } = useMarkRead();
  return ({ id, kind, recordId, skillId }) => {
    const shouldShowComments = kind !== 'evaluation';
    // Record detail marks the notifications of its record as read.
    if (recordId !== null) {
      return navigation.navigate('RecordDetail', { recordId, shouldShowComments });
    }
    markRead({ notificationId: id });
    navigation.navigate('SkillDetail', { skillId });
  };
}
