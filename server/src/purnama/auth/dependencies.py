"""FastAPI dependencies that identify the caller and check her role."""

from collections.abc import Awaitable, Callable
from typing import Annotated

from fastapi import Depends, Request
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer

from purnama.auth.access_tokens import authenticate_token
from purnama.auth.models import User
from purnama.database import Database
from purnama.errors import ForbiddenError


async def get_current_user(
    request: Request,
    credentials: Annotated[HTTPAuthorizationCredentials, Depends(HTTPBearer())],
    db: Database,
) -> User:
    return await authenticate_token(db, credentials.credentials, request.app.state.settings)


CurrentUser = Annotated[User, Depends(get_current_user)]


def require_role(*roles: str) -> Callable[[User], Awaitable[User]]:
    async def check_role(user: CurrentUser) -> User:
        if user.role not in roles:
            raise ForbiddenError("forbidden", f"role must be one of {', '.join(roles)}")
        return user

    return check_role


CurrentMidwife = Annotated[User, Depends(require_role("midwife"))]
CurrentMember = Annotated[User, Depends(require_role("midwife", "admin"))]
CurrentObstetrician = Annotated[User, Depends(require_role("obstetrician"))]
CurrentClinician = Annotated[User, Depends(require_role("midwife", "obstetrician"))]


async def get_current_manager(user: CurrentMember) -> User:
    if not user.can_manage_facility:
        raise ForbiddenError("forbidden", "canManageFacility must be true")
    return user


CurrentManager = Annotated[User, Depends(get_current_manager)]
