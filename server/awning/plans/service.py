"""Changes a sync set's plan, and pauses or resumes its areas to match."""

from collections import defaultdict
from collections.abc import Collection
from datetime import datetime

from sqlalchemy import case, delete, func, select, update
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from awning.alerts.models import Alert
from awning.alerts.outbox import reschedule_alerts
from awning.areas.models import Area
from awning.bulk import is_any_of
from awning.context import Context
from awning.live.notifications import notify_changed
from awning.live.schemas import Topic
from awning.plans.models import Entitlement, Plan
from awning.plans.receipt_verifier import Purchase
from awning.plans.rules import AREA_LIMITS, compute_plan_status
from awning.plans.schemas import PlanStatus
from awning.sync_sets.models import SyncSet
from awning.watch.coverage import update_coverage

EXPIRY_BATCH_SIZE = 500


async def get_plan_status(session: AsyncSession, sync_set_id: str, now: datetime) -> PlanStatus:
    entitlements = await load_entitlements(session, [sync_set_id])
    return compute_plan_status(entitlements[sync_set_id], now)


async def apply_area_limit(
    session: AsyncSession, sync_set_ids: Collection[str], now: datetime
) -> None:
    """Keep each sync set's oldest areas active up to its plan's limit, and pause the rest."""
    position = func.row_number().over(
        partition_by=Area.sync_set_id, order_by=(Area.created_at, Area.id)
    )
    area_limit = case(*((SyncSet.plan == plan, limit) for plan, limit in AREA_LIMITS.items()))
    ranked_areas = (
        select(Area.id, (position > area_limit).label("is_over_limit"))
        .join(SyncSet)
        .where(is_any_of(Area.sync_set_id, sync_set_ids), Area.deleted_at.is_(None))
        .subquery()
    )
    changed_areas = await session.scalars(
        update(Area)
        .where(Area.id == ranked_areas.c.id, Area.paused != ranked_areas.c.is_over_limit)
        .values(paused=ranked_areas.c.is_over_limit)
        .returning(Area)
        .execution_options(synchronize_session=False, populate_existing=True)
    )
    if changed_area_ids := [area.id for area in changed_areas]:
        await update_coverage(session, changed_area_ids, now)


async def apply_purchase(
    session: AsyncSession, sync_set_id: str, purchase: Purchase, now: datetime
) -> None:
    """Record a verified purchase. The sync set that held it before loses it.

    Nothing changes if `sync_set_id` has been deleted.
    """
    # Serializes concurrent submissions of a subscription that may have no row to lock yet.
    lock_key = func.hashtextextended(purchase.subscription_id, 0)
    await session.execute(select(func.pg_advisory_xact_lock(lock_key)))
    previous_owner_ids = await session.scalars(
        select(Entitlement.sync_set_id).filter_by(subscription_id=purchase.subscription_id)
    )
    sync_sets = await lock_sync_sets(session, [sync_set_id, *previous_owner_ids])
    if all(sync_set.id != sync_set_id for sync_set in sync_sets):
        return
    values = {
        "sync_set_id": sync_set_id,
        "plan": purchase.plan,
        "expires_at": purchase.expires_at,
        "will_renew": purchase.will_renew,
    }
    await session.execute(
        insert(Entitlement)
        .values(subscription_id=purchase.subscription_id, **values)
        .on_conflict_do_update(index_elements=[Entitlement.subscription_id], set_=values)
    )
    await refresh_plans(session, sync_sets, now)


async def grant_plan(
    session: AsyncSession, sync_set_id: str, plan: Plan, expires_at: datetime, now: datetime
) -> None:
    """Replace the operator's grant to a sync set. Granting Free revokes it."""
    subscription_id = f"grant:{sync_set_id}"
    if plan is Plan.FREE:
        sync_sets = await lock_sync_sets(session, [sync_set_id])
        await session.execute(delete(Entitlement).filter_by(subscription_id=subscription_id))
        await refresh_plans(session, sync_sets, now)
    else:
        purchase = Purchase(subscription_id, plan, expires_at, will_renew=False)
        await apply_purchase(session, sync_set_id, purchase, now)


async def expire_plans(context: Context) -> None:
    now = context.services.clock.now()
    query = (
        select(SyncSet)
        .where(SyncSet.plan_expires_at <= now)
        .limit(EXPIRY_BATCH_SIZE)
        .with_for_update(key_share=True, skip_locked=True)
    )
    while True:
        async with context.session_factory.begin() as session:
            sync_sets = (await session.scalars(query)).all()
            if not sync_sets:
                return
            await refresh_plans(session, sync_sets, now)


async def lock_sync_sets(session: AsyncSession, sync_set_ids: Collection[str]) -> list[SyncSet]:
    sync_sets = await session.scalars(
        select(SyncSet)
        .where(is_any_of(SyncSet.id, sync_set_ids))
        .order_by(SyncSet.id)
        .with_for_update(key_share=True)
        .execution_options(populate_existing=True)
    )
    return list(sync_sets)


async def load_entitlements(
    session: AsyncSession, sync_set_ids: Collection[str]
) -> defaultdict[str, list[Entitlement]]:
    entitlements = defaultdict(list)
    query = select(Entitlement).where(is_any_of(Entitlement.sync_set_id, sync_set_ids))
    for entitlement in await session.scalars(query.execution_options(populate_existing=True)):
        entitlements[entitlement.sync_set_id].append(entitlement)
    return entitlements


async def refresh_plans(
    session: AsyncSession, sync_sets: Collection[SyncSet], now: datetime
) -> None:
    """Derive the plan of each locked sync set from its entitlements, and apply its effects."""
    sync_set_ids = [sync_set.id for sync_set in sync_sets]
    entitlements = await load_entitlements(session, sync_set_ids)
    for sync_set in sync_sets:
        status = compute_plan_status(entitlements[sync_set.id], now)
        sync_set.plan = status.plan
        sync_set.plan_expires_at = status.expires_at
    await session.flush()
    await apply_area_limit(session, sync_set_ids, now)
    await reschedule_alerts(session, is_any_of(Alert.sync_set_id, sync_set_ids), now)
    await notify_changed(session, sync_set_ids, [Topic.STATE])
