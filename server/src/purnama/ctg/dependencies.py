from typing import Annotated

from fastapi import Depends

from purnama.auth.dependencies import require_role
from purnama.auth.models import User

CurrentClinician = Annotated[User, Depends(require_role("midwife", "obstetrician"))]
