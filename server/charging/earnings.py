from decimal import ROUND_HALF_UP, Decimal

CENT = Decimal("0.01")


def calculate_energy_kwh(meter_start_wh: int, meter_stop_wh: int) -> Decimal:
    return Decimal(meter_stop_wh - meter_start_wh).scaleb(-3)


def calculate_earnings(energy_kwh: Decimal, rate_per_kwh: Decimal) -> Decimal:
    """Return `energy_kwh` times `rate_per_kwh`, rounded half-up to 2 places."""
    return (energy_kwh * rate_per_kwh).quantize(CENT, ROUND_HALF_UP)
