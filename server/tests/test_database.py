from awning.database import connect_outside_pool

# `setting` would be 0 on a Unix socket.
KEEPALIVE_QUERY = "SELECT reset_val FROM pg_settings WHERE name = 'tcp_keepalives_idle'"


async def test_server_probes_every_connection_that_can_hold_a_lock(context, settings):
    async with context.engine.connect() as pooled, await connect_outside_pool(settings) as unpooled:
        pooled_row = (await pooled.exec_driver_sql(KEEPALIVE_QUERY)).one()
        unpooled_row = await (await unpooled.execute(KEEPALIVE_QUERY)).fetchone()

    assert pooled_row == unpooled_row == ("15",)
