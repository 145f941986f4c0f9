from decimal import Decimal

from hypothesis import given
from hypothesis import strategies as st

from charging.earnings import calculate_earnings, calculate_energy_kwh

energies_wh = st.integers(0, 9_999_999)
# Rates in ten-thousandths of the currency unit, the precision of Driver.rate_per_kwh.
scaled_rates = st.integers(0, 9_999_999_999)


def calculate_cents(energy_wh, scaled_rate):
    return (
        calculate_earnings(calculate_energy_kwh(0, energy_wh), Decimal(scaled_rate) / 10_000) * 100
    )


@given(st.integers(0, 2**53), energies_wh)
def test_energy_is_the_exact_meter_difference(meter_start_wh, energy_wh):
    assert calculate_energy_kwh(meter_start_wh, meter_start_wh + energy_wh) * 1000 == energy_wh


@given(energies_wh, scaled_rates)
def test_earnings_equal_half_up_integer_arithmetic(energy_wh, scaled_rate):
    assert calculate_cents(energy_wh, scaled_rate) == (energy_wh * scaled_rate + 50_000) // 100_000


@given(st.integers(0, 99_999))
def test_exact_half_cent_rounds_up(cents):
    assert calculate_cents(cents * 10 + 5, 10_000) == cents + 1


@given(energies_wh, scaled_rates)
def test_more_energy_never_earns_less(energy_wh, scaled_rate):
    assert calculate_cents(energy_wh + 1, scaled_rate) >= calculate_cents(energy_wh, scaled_rate)
