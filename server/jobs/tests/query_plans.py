from django.db import connection
from django.test.utils import CaptureQueriesContext


def count_job_rows_read(plan):
    row_count = sum(count_job_rows_read(child) for child in plan.get("Plans", []))
    if plan.get("Relation Name") == "jobs_job":
        row_count += (plan["Actual Rows"] + plan.get("Rows Removed by Filter", 0)) * plan[
            "Actual Loops"
        ]
    return row_count


def measure_job_rows_read(function):
    with CaptureQueriesContext(connection) as queries:
        function()
    statements = [query["sql"] for query in queries if 'FROM "jobs_job"' in query["sql"]]
    assert statements
    with connection.cursor() as cursor:
        plans = [
            cursor.execute(f"EXPLAIN (ANALYZE, FORMAT JSON) {statement}").fetchone()[0][0]["Plan"]
            for statement in statements
        ]
    return sum(map(count_job_rows_read, plans))
