from django.db import migrations

CREATE_TRIGGERS = """
CREATE FUNCTION jobs_prepare_job() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    IF TG_OP = 'UPDATE' AND NEW.status <> OLD.status AND (
        OLD.status IN ('completed', 'cancelled', 'failed')
        OR (OLD.status IN ('charging', 'charged')
            AND NEW.status NOT IN ('charged', 'completed', 'failed'))
    ) THEN
        RAISE EXCEPTION 'Job % cannot move from % to %.', OLD.id, OLD.status, NEW.status
            USING ERRCODE = 'check_violation';
    END IF;

    IF NEW.status = 'cancelled' THEN
        NEW.cancel_reason := coalesce(NEW.cancel_reason, 'dispatcher_cancelled');
    ELSIF NEW.status = 'completed' THEN
        NEW.completed_at := coalesce(NEW.completed_at, NEW.ended_at, statement_timestamp());
    END IF;

    IF NEW.status IN ('completed', 'cancelled', 'failed') THEN
        NEW.ended_at := coalesce(NEW.ended_at, NEW.completed_at, statement_timestamp());
    ELSE
        NEW.ended_at := NULL;
    END IF;

    IF NEW.currency = '' AND NEW.zone_id IS NOT NULL THEN
        NEW.currency := coalesce((SELECT currency FROM fleet_zone WHERE id = NEW.zone_id), '');
    END IF;
    RETURN NEW;
END $$;

CREATE TRIGGER prepare_job BEFORE INSERT OR UPDATE ON jobs_job
    FOR EACH ROW EXECUTE FUNCTION jobs_prepare_job();

CREATE FUNCTION jobs_protect_audit_data() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    RAISE EXCEPTION '% is not allowed: row % of % is audit data.', TG_OP, OLD.id, TG_TABLE_NAME
        USING ERRCODE = 'restrict_violation';
END $$;

CREATE FUNCTION jobs_is_job_finished(job_id uuid) RETURNS boolean LANGUAGE sql STABLE AS $$
    SELECT ended_at IS NOT NULL FROM jobs_job WHERE id = job_id
$$;

CREATE TRIGGER protect_audit_data BEFORE DELETE ON jobs_job
    FOR EACH ROW WHEN (OLD.ended_at IS NOT NULL) EXECUTE FUNCTION jobs_protect_audit_data();

CREATE TRIGGER protect_audit_data BEFORE UPDATE OR DELETE ON jobs_statusevent
    FOR EACH ROW WHEN (jobs_is_job_finished(OLD.job_id))
    EXECUTE FUNCTION jobs_protect_audit_data();

CREATE TRIGGER protect_audit_data BEFORE UPDATE OR DELETE ON jobs_auditentry
    FOR EACH ROW EXECUTE FUNCTION jobs_protect_audit_data();
"""

DROP_TRIGGERS = """
DROP FUNCTION jobs_prepare_job, jobs_protect_audit_data, jobs_is_job_finished CASCADE;
"""


class Migration(migrations.Migration):
    dependencies = (("jobs", "0001_initial"),)

    operations = (migrations.RunSQL(CREATE_TRIGGERS, DROP_TRIGGERS),)
