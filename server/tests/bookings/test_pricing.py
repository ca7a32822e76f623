from datetime import timedelta

import pytest
from hypothesis import given
from hypothesis import strategies as st

from anamel.features.bookings.pricing import calculate_price, count_billed_minutes, reprice_blocks

rates = st.integers(100, 1000)
block_terms = st.tuples(st.integers(5, 480), st.booleans(), st.integers(0, 40))


def create_block(rate, terms):
    minutes, has_discount, free_minutes = terms
    return calculate_price(rate, minutes, has_discount=has_discount, free_minutes=free_minutes)


@pytest.mark.parametrize(
    ("minutes", "expected"),
    [(5, (1000, 1000, 0, 0)), (15, (3000, 2000, 1000, 0)), (30, (6000, 2000, 3000, 1000))],
)
def test_discount_is_capped_at_what_free_minutes_leave(minutes, expected):
    price = calculate_price(200, minutes, has_discount=True, free_minutes=10)

    assert (price.price_full, price.emergency_credit, price.discount, price.total) == expected


def test_discount_rounds_half_up():
    price = calculate_price(205, 5, has_discount=True)

    assert (price.discount, price.total) == (513, 512)


@pytest.mark.parametrize(("rate", "expected"), [(150, (150, 0)), (199, (199, 0)), (200, (0, 200))])
def test_total_below_the_gateway_minimum_is_waived(rate, expected):
    price = calculate_price(rate, 5, has_discount=False, free_minutes=4)

    assert (price.waived, price.total) == expected


@pytest.mark.parametrize(("seconds", "expected"), [(0, 1), (60, 1), (61, 2), (250, 5), (999, 15)])
def test_elapsed_time_rounds_up_within_the_block(seconds, expected):
    assert count_billed_minutes(timedelta(seconds=seconds), 15) == expected


@given(rates, block_terms)
def test_lines_add_up_to_a_chargeable_total(rate, terms):
    price = create_block(rate, terms)
    lines = [price.emergency_credit, price.discount, price.waived, price.total]

    assert sum(lines) == rate * terms[0]
    assert min(lines) >= 0
    assert price.total == 0 or price.total >= 200


@given(rates, st.lists(block_terms, min_size=1, max_size=4), st.integers(1, 600))
def test_repricing_never_exceeds_a_block(rate, terms, billed_minutes):
    blocks = [create_block(rate, block) for block in terms]

    for block, price in zip(blocks, reprice_blocks(rate, blocks, billed_minutes), strict=True):
        assert price.total <= block.total
        assert price.emergency_minutes <= block.emergency_minutes


@given(rates, st.lists(block_terms, min_size=1, max_size=4))
def test_repricing_all_minutes_changes_nothing(rate, terms):
    blocks = [create_block(rate, block) for block in terms]

    assert reprice_blocks(rate, blocks, sum(block.minutes for block in blocks)) == blocks
