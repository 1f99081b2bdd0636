"""The routers of the instructor tools."""

from fastapi import APIRouter

from kotsu.achievements.router import router as achievements_router
from kotsu.dashboard.router import router as dashboard_router
from kotsu.evaluations.router import router as evaluations_router
from kotsu.learners.router import router as learners_router
from kotsu.moderation.router import router as moderation_router
from kotsu.reports.router import router as reports_router
from kotsu.review_queue.router import router as review_queue_router

router = APIRouter()
router.include_router(dashboard_router)
router.include_router(learners_router)
router.include_router(review_queue_router)
router.include_router(evaluations_router)
router.include_router(achievements_router)
router.include_router(moderation_router)
router.include_router(reports_router)
