from fastapi import APIRouter

from purnama.accounts.schemas import Account, ProfileUpdate
from purnama.accounts.service import build_account, save_profile
from purnama.auth import passwords
from purnama.auth.attempts import CurrentAuthContext
from purnama.auth.dependencies import CurrentUser
from purnama.auth.schemas import PasswordChangeRequest, SignInResponse
from purnama.database import Database

router = APIRouter(prefix="/me", tags=["account"])


@router.get("")
async def get_account(user: CurrentUser, db: Database) -> Account:
    return await build_account(db, user)


@router.patch("")
async def update_profile(body: ProfileUpdate, user: CurrentUser, db: Database) -> Account:
    save_profile(db, user, body)
    return await build_account(db, user)


@router.post("/password")
async def change_password(
    body: PasswordChangeRequest, user: CurrentUser, context: CurrentAuthContext
) -> SignInResponse:
    """Ends every sign-in and starts a new one. Field error: `wrong_password`."""
    return await passwords.change_password(context, user, body)
