"""Publishes each change that a driver's phone must see, whatever wrote it."""

from django.db import migrations

CREATE_TRIGGERS = """
CREATE FUNCTION realtime_notify_user(user_id uuid, event json) RETURNS void LANGUAGE sql AS $$
    SELECT pg_notify('kilovan_realtime', json_build_object('userId', user_id, 'event', event)::text)
$$;

CREATE FUNCTION realtime_notify_offer() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    PERFORM realtime_notify_user(user_id, CASE NEW.response
        WHEN 'pending' THEN json_build_object('type', 'offer_created', 'offerId', NEW.id)
        ELSE json_build_object(
            'type', 'offer_closed',
            'offerId', NEW.id,
            'reason', coalesce(nullif(NEW.close_reason, ''), NEW.response)
        )
    END) FROM fleet_driver WHERE id = NEW.driver_id;
    RETURN NULL;
END $$;

CREATE TRIGGER realtime_offer_created AFTER INSERT ON dispatch_offer FOR EACH ROW
WHEN (NEW.response = 'pending')
EXECUTE FUNCTION realtime_notify_offer();

CREATE TRIGGER realtime_offer_closed AFTER UPDATE ON dispatch_offer FOR EACH ROW
WHEN (OLD.response = 'pending' AND NEW.response <> 'pending')
EXECUTE FUNCTION realtime_notify_offer();

CREATE FUNCTION realtime_notify_job() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    PERFORM realtime_notify_user(
        user_id, json_build_object('type', 'job_changed', 'jobId', NEW.id, 'status', NEW.status)
    ) FROM fleet_driver WHERE id IN (OLD.driver_id, NEW.driver_id);
    RETURN NULL;
END $$;

CREATE TRIGGER realtime_job_changed AFTER UPDATE ON jobs_job FOR EACH ROW
WHEN (
    coalesce(OLD.driver_id, NEW.driver_id) IS NOT NULL AND (
        (OLD.status, OLD.driver_id) IS DISTINCT FROM (NEW.status, NEW.driver_id)
        OR (OLD.ended_at IS NOT NULL
            AND (OLD.energy_kwh, OLD.earnings, OLD.is_flagged)
                <> (NEW.energy_kwh, NEW.earnings, NEW.is_flagged))
    )
)
EXECUTE FUNCTION realtime_notify_job();

CREATE FUNCTION realtime_notify_zone() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    PERFORM realtime_notify_user(user_id, json_build_object('type', 'driver_changed'))
    FROM fleet_driver WHERE zone_id = NEW.id;
    RETURN NULL;
END $$;

CREATE TRIGGER realtime_zone_changed AFTER UPDATE ON fleet_zone FOR EACH ROW
WHEN (OLD IS DISTINCT FROM NEW)
EXECUTE FUNCTION realtime_notify_zone();

-- Arguments: the event type, and the name of the column that holds the user's id.
CREATE FUNCTION realtime_notify_row_owner() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    PERFORM realtime_notify_user(
        (to_jsonb(OLD) ->> TG_ARGV[1])::uuid, json_build_object('type', TG_ARGV[0])
    );
    RETURN NULL;
END $$;

-- Triggers fire in name order, so driver_changed precedes the close of a suspended driver's socket.
CREATE TRIGGER realtime_driver_changed AFTER UPDATE ON fleet_driver FOR EACH ROW
WHEN (
    (OLD.status, OLD.on_shift, OLD.zone_id, OLD.unit_id, OLD.rate_per_kwh, OLD.display_name, OLD.van_plate)
    IS DISTINCT FROM
    (NEW.status, NEW.on_shift, NEW.zone_id, NEW.unit_id, NEW.rate_per_kwh, NEW.display_name, NEW.van_plate)
)
EXECUTE FUNCTION realtime_notify_row_owner('driver_changed', 'user_id');

CREATE TRIGGER realtime_driver_suspended AFTER UPDATE ON fleet_driver FOR EACH ROW
WHEN ((OLD.status, OLD.user_id) <> (NEW.status, NEW.user_id))
EXECUTE FUNCTION realtime_notify_row_owner('access_changed', 'user_id');

CREATE TRIGGER realtime_driver_deleted AFTER DELETE ON fleet_driver FOR EACH ROW
EXECUTE FUNCTION realtime_notify_row_owner('access_changed', 'user_id');

CREATE TRIGGER realtime_sign_in_ended AFTER UPDATE OF revoked_at OR DELETE ON accounts_signin
FOR EACH ROW WHEN (OLD.revoked_at IS NULL)
EXECUTE FUNCTION realtime_notify_row_owner('access_changed', 'user_id');

CREATE TRIGGER realtime_user_deactivated AFTER UPDATE ON accounts_user FOR EACH ROW
WHEN (OLD.is_active AND NOT NEW.is_active)
EXECUTE FUNCTION realtime_notify_row_owner('access_changed', 'id');
"""

DROP_TRIGGERS = """
DROP FUNCTION realtime_notify_offer, realtime_notify_job, realtime_notify_row_owner,
    realtime_notify_zone, realtime_notify_user CASCADE
"""


class Migration(migrations.Migration):
    dependencies = [("dispatch", "0001_initial")]

    operations = [migrations.RunSQL(CREATE_TRIGGERS, DROP_TRIGGERS)]
