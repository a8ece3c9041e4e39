"""Imports every model, so that `metadata` describes the whole schema."""

import gavelpaw.auth.models
import gavelpaw.cases.models
import gavelpaw.couples.models
import gavelpaw.energy.models
import gavelpaw.notifications.models
import gavelpaw.rate_limits.models
import gavelpaw.reports.models
import gavelpaw.users.models  # noqa: F401
from gavelpaw.database.base import Base

metadata = Base.metadata
