"""Every router of the API. Importing this module also registers every table."""

from kotsu.accounts.router import router as accounts_router
from kotsu.auth.router import router as auth_router
from kotsu.comments.router import router as comments_router
from kotsu.conditions.router import router as conditions_router
from kotsu.feed.router import router as feed_router
from kotsu.goals.router import router as goals_router
from kotsu.group_management.router import router as group_management_router
from kotsu.health.router import router as health_router
from kotsu.home.router import router as home_router
from kotsu.instructors.router import router as instructors_router
from kotsu.media.router import router as media_router
from kotsu.notifications.router import router as notifications_router
from kotsu.personal_data.router import router as personal_data_router
from kotsu.points.router import router as points_router
from kotsu.preparatory_checks.router import router as preparatory_checks_router
from kotsu.progress.router import router as progress_router
from kotsu.quizzes.router import router as quizzes_router
from kotsu.realtime.router import router as realtime_router
from kotsu.records.entries_router import router as entries_router
from kotsu.records.router import router as records_router
from kotsu.rosters.router import router as rosters_router
from kotsu.skills.router import router as skills_router
from kotsu.terms.router import router as terms_router
from kotsu.users.router import router as users_router

ROUTERS = [
    health_router,
    auth_router,
    users_router,
    terms_router,
    home_router,
    skills_router,
    progress_router,
    records_router,
    entries_router,
    quizzes_router,
    goals_router,
    conditions_router,
    preparatory_checks_router,
    points_router,
    feed_router,
    comments_router,
    notifications_router,
    realtime_router,
    media_router,
    instructors_router,
    accounts_router,
    group_management_router,
    personal_data_router,
    rosters_router,
]
