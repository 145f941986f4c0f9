"""Importing these modules registers their ModelAdmin classes."""

from console.admin import accounts, drivers, jobs, notifications, statements, units, zones

__all__ = ["accounts", "drivers", "jobs", "notifications", "statements", "units", "zones"]
