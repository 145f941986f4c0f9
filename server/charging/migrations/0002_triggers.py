from django.db import migrations

CREATE_TRIGGERS = """
CREATE TRIGGER protect_audit_data BEFORE DELETE ON charging_chargesession
    FOR EACH ROW EXECUTE FUNCTION jobs_protect_audit_data();

CREATE TRIGGER protect_audit_data BEFORE UPDATE OR DELETE ON charging_meterrecord
    FOR EACH ROW EXECUTE FUNCTION jobs_protect_audit_data();
"""

DROP_TRIGGERS = """
DROP TRIGGER protect_audit_data ON charging_chargesession;
DROP TRIGGER protect_audit_data ON charging_meterrecord;
"""


class Migration(migrations.Migration):
    dependencies = (("charging", "0001_initial"), ("jobs", "0002_triggers"))

    operations = (migrations.RunSQL(CREATE_TRIGGERS, DROP_TRIGGERS),)
