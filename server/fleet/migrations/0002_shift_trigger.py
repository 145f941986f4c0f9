from django.db import migrations

CREATE_TRIGGER = """
CREATE FUNCTION fleet_end_shift() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    NEW.on_shift := false;
    RETURN NEW;
END $$;

CREATE TRIGGER fleet_end_shift BEFORE INSERT OR UPDATE ON fleet_driver FOR EACH ROW
WHEN (NEW.on_shift AND (NEW.status = 'suspended' OR NEW.unit_id IS NULL))
EXECUTE FUNCTION fleet_end_shift();
"""


class Migration(migrations.Migration):
    dependencies = [("fleet", "0001_initial")]

    operations = [migrations.RunSQL(CREATE_TRIGGER, "DROP FUNCTION fleet_end_shift CASCADE")]
