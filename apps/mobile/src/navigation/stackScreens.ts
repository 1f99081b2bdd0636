import { AboutScreen } from '../screens/AboutScreen';
import { ChangePasswordScreen } from '../screens/ChangePasswordScreen';
import { CompareScreen } from '../screens/CompareScreen';
import { EditGoalScreen } from '../screens/EditGoalScreen';
import { EditRecordScreen } from '../screens/EditRecordScreen';
import { NewRecordScreen } from '../screens/NewRecordScreen';
import { NotificationsScreen } from '../screens/NotificationsScreen';
import { PointsScreen } from '../screens/PointsScreen';
import { QuizScreen } from '../screens/QuizScreen';
import { RecordDetailScreen } from '../screens/RecordDetailScreen';
import { SettingsScreen } from '../screens/SettingsScreen';
import { SkillDetailScreen } from '../screens/SkillDetailScreen';
import { SkillSearchScreen } from '../screens/SkillSearchScreen';
import { TermsDocumentScreen } from '../screens/TermsDocumentScreen';

/** The screens that open above the tabs, by route name. */
export const STACK_SCREENS = {
  SkillSearch: SkillSearchScreen,
  SkillDetail: SkillDetailScreen,
  NewRecord: NewRecordScreen,
  EditRecord: EditRecordScreen,
  RecordDetail: RecordDetailScreen,
  Settings: SettingsScreen,
  ChangePassword: ChangePasswordScreen,
  TermsDocument: TermsDocumentScreen,
  Quiz: QuizScreen,
  EditGoal: EditGoalScreen,
  Points: PointsScreen,
  About: AboutScreen,
  Notifications: NotificationsScreen,
  Compare: CompareScreen,
};
