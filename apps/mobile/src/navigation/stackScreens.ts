import { AboutScreen } from '../screens/AboutScreen';
import { ChangePasswordScreen } from '../screens/ChangePasswordScreen';
import { CompareScreen } from '../screens/CompareScreen';
import { EditGoalScreen } from '../screens/EditGoalScreen';
import { EditRecordScreen } from '../screens/EditRecordScreen';
import { EvaluateScreen } from '../screens/EvaluateScreen';
import { LearnerOverviewScreen } from '../screens/LearnerOverviewScreen';
import { NewRecordScreen } from '../screens/NewRecordScreen';
import { NotificationsScreen } from '../screens/NotificationsScreen';
import { PointsScreen } from '../screens/PointsScreen';
import { QuizScreen } from '../screens/QuizScreen';
import { RecordDetailScreen } from '../screens/RecordDetailScreen';
import { ReviewQueueScreen } from '../screens/ReviewQueueScreen';
import { SettingsScreen } from '../screens/SettingsScreen';
import { SkillDetailScreen } from '../screens/SkillDetailScreen';
import { SkillSearchScreen } from '../screens/SkillSearchScreen';
import { TermReportScreen } from '../screens/TermReportScreen';
import { TermsDocumentScreen } from '../screens/TermsDocumentScreen';
import { VideoMomentScreen } from '../screens/VideoMomentScreen';
import { EditAccountScreen } from '../screens/manage/EditAccountScreen';
import { ImportRosterScreen } from '../screens/manage/ImportRosterScreen';
import { ManageAccountScreen } from '../screens/manage/ManageAccountScreen';
import { ManageGroupScreen } from '../screens/manage/ManageGroupScreen';
import { NewAccountScreen } from '../screens/manage/NewAccountScreen';
import { SignInCardsScreen } from '../screens/manage/SignInCardsScreen';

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
  LearnerOverview: LearnerOverviewScreen,
  Evaluate: EvaluateScreen,
  ReviewQueue: ReviewQueueScreen,
  VideoMoment: VideoMomentScreen,
  TermReport: TermReportScreen,
  ManageGroup: ManageGroupScreen,
  ManageAccount: ManageAccountScreen,
  NewAccount: NewAccountScreen,
  EditAccount: EditAccountScreen,
  ImportRoster: ImportRosterScreen,
  SignInCards: SignInCardsScreen,
};
