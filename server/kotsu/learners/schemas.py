from kotsu.conditions.schemas import ConditionLogResponse
from kotsu.dashboard.schemas import DashboardLearner
from kotsu.goals.schemas import GoalResponse
from kotsu.preparatory_checks.schemas import PreparatoryCheckResponse
from kotsu.progress.schemas import SkillProgressResponse
from kotsu.quizzes.schemas import QuizAttemptResponse
from kotsu.schemas import ApiModel


class LearnerOverview(ApiModel):
    """`conditionLogs`, `goals` and `quizAttempts` hold the latest items, newest first."""

    learner: DashboardLearner
    progress: list[SkillProgressResponse]
    preparatory_checks: list[PreparatoryCheckResponse]
    condition_logs: list[ConditionLogResponse]
    goals: list[GoalResponse]
    quiz_attempts: list[QuizAttemptResponse]
