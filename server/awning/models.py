"""Imports every model, so that `Base.metadata` describes the whole schema."""

import awning.alerts.models
import awning.areas.models
import awning.geocoding.models
import awning.health.models
import awning.openings.models
import awning.places.models
import awning.plans.models
import awning.rate_limits.models
import awning.sync.models
import awning.sync_sets.models
import awning.watch.models  # noqa: F401
from awning.database import Base

metadata = Base.metadata
