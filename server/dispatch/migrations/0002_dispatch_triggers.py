"""Notifies the dispatch worker after each change that can open or close an offer."""

from django.db import migrations

CREATE_TRIGGERS = """
CREATE FUNCTION dispatch_notify_worker() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    NOTIFY kilovan_dispatch;
    RETURN NULL;
END $$;

CREATE TRIGGER dispatch_job_inserted AFTER INSERT ON jobs_job FOR EACH ROW
WHEN (NEW.status IN ('requested', 'offered'))
EXECUTE FUNCTION dispatch_notify_worker();

CREATE TRIGGER dispatch_job_updated AFTER UPDATE ON jobs_job FOR EACH ROW
WHEN (OLD.status <> NEW.status AND NEW.status IN ('requested', 'completed', 'cancelled', 'failed'))
EXECUTE FUNCTION dispatch_notify_worker();

CREATE TRIGGER dispatch_offer_closed AFTER UPDATE ON dispatch_offer FOR EACH ROW
WHEN (OLD.response <> NEW.response)
EXECUTE FUNCTION dispatch_notify_worker();

-- Of all location updates, only the one that replaces a missing or stale fix notifies.
CREATE TRIGGER dispatch_driver_updated AFTER UPDATE ON fleet_driver FOR EACH ROW
WHEN (
    (OLD.status, OLD.on_shift, OLD.zone_id, OLD.unit_id)
        IS DISTINCT FROM (NEW.status, NEW.on_shift, NEW.zone_id, NEW.unit_id)
    OR (NEW.on_shift
        AND NEW.last_seen_at - interval '120 seconds' > coalesce(OLD.last_seen_at, '-infinity'))
)
EXECUTE FUNCTION dispatch_notify_worker();
"""


class Migration(migrations.Migration):
    dependencies = [("dispatch", "0001_initial")]

    operations = [
        migrations.RunSQL(CREATE_TRIGGERS, "DROP FUNCTION dispatch_notify_worker CASCADE")
    ]
