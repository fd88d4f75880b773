"""Every router of the API. Importing this module also registers every model."""

from purnama.accounts.router import router as accounts_router
from purnama.auth.router import router as auth_router
from purnama.consultations.router import router as consultations_router
from purnama.ctg.router import router as ctg_router
from purnama.facilities.router import router as facilities_router
from purnama.health.router import router as health_router
from purnama.invitations.router import router as invitations_router
from purnama.patients.router import router as patients_router
from purnama.pregnancies.router import router as pregnancies_router
from purnama.referrals.router import router as referrals_router
from purnama.risks.router import router as risks_router
from purnama.sessions.router import router as sessions_router
from purnama.sync.router import router as sync_router
from purnama.visits.router import router as visits_router

ROUTERS = [
    health_router,
    auth_router,
    accounts_router,
    facilities_router,
    invitations_router,
    sync_router,
    patients_router,
    pregnancies_router,
    sessions_router,
    risks_router,
    visits_router,
    referrals_router,
    ctg_router,
    consultations_router,
]
