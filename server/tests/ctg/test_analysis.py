import numpy as np
import pytest
from hypothesis import given, settings
from hypothesis import strategies as st

from purnama.ctg.analysis import analyze_trace


def build_fhr(duration_sec=1800, baseline_bpm=140, bandwidth_bpm=8):
    return baseline_bpm + bandwidth_bpm / 2 * np.sin(2 * np.pi * np.arange(duration_sec) / 20)


def add_excursion(fhr, start_sec, duration_sec, amplitude_bpm):
    """Add a trapezoid whose ramps last 10 seconds."""
    end_sec = start_sec + duration_sec
    corners = [start_sec, start_sec + 10, end_sec - 10, end_sec]
    fhr += amplitude_bpm * np.interp(np.arange(len(fhr)), corners, [0, 1, 1, 0])


def analyze_fhr(fhr):
    return analyze_trace([None if np.isnan(bpm) else round(bpm) for bpm in fhr], [10] * len(fhr))


@pytest.mark.parametrize("baseline_bpm", [90, 140, 175])
def test_baseline_of_a_steady_trace_is_its_level(baseline_bpm):
    assert analyze_fhr(build_fhr(baseline_bpm=baseline_bpm)).baseline_bpm == baseline_bpm


def test_baseline_series_follows_a_lasting_change():
    fhr = build_fhr(duration_sec=3600, baseline_bpm=130)
    fhr[1800:] += 30

    series = analyze_fhr(fhr).baseline_series_bpm

    assert (series[900], series[2700]) == pytest.approx((130, 160), abs=1)


def test_recurrent_decelerations_do_not_lower_the_baseline():
    fhr = build_fhr()
    for start_sec in range(60, 1700, 150):
        add_excursion(fhr, start_sec, 70, -45)

    assert analyze_fhr(fhr).baseline_bpm == pytest.approx(140, abs=1)


def test_steady_trace_has_no_event():
    analysis = analyze_fhr(build_fhr(bandwidth_bpm=20))

    assert analysis.decelerations == analysis.accelerations == []


@pytest.mark.parametrize(
    ("amplitude_bpm", "event_type"), [(-30, "decelerations"), (30, "accelerations")]
)
def test_excursion_is_one_event_with_its_interval(amplitude_bpm, event_type):
    fhr = build_fhr()
    add_excursion(fhr, 600, 60, amplitude_bpm)

    [event] = getattr(analyze_fhr(fhr), event_type)

    assert (event.start_sec, event.end_sec) == pytest.approx((600, 660), abs=5)


def test_dip_of_under_15_bpm_is_no_deceleration():
    fhr = build_fhr(bandwidth_bpm=0)
    add_excursion(fhr, 600, 60, -14)

    assert analyze_fhr(fhr).decelerations == []


@pytest.mark.parametrize(("duration_sec", "expected"), [(170, False), (200, True), (480, True)])
def test_deceleration_is_prolonged_above_3_minutes(duration_sec, expected):
    fhr = build_fhr()
    add_excursion(fhr, 600, duration_sec, -60)

    assert [event.is_prolonged for event in analyze_fhr(fhr).decelerations] == [expected]


def test_bradycardia_at_the_end_of_a_trace_is_a_deceleration():
    fhr = build_fhr(duration_sec=1200)
    add_excursion(fhr, 840, 600, -65)

    assert [event.end_sec for event in analyze_fhr(fhr).decelerations] == [1200]


def test_halved_rate_for_12_seconds_is_no_deceleration():
    fhr = build_fhr()
    fhr[600:612] /= 2

    assert analyze_fhr(fhr).decelerations == []


def test_gap_between_two_low_samples_is_no_deceleration():
    fhr = build_fhr()
    add_excursion(fhr, 600, 120, -30)
    fhr[610:710] = np.nan

    assert analyze_fhr(fhr).decelerations == []


def test_deceleration_ends_where_a_long_gap_starts():
    fhr = build_fhr()
    add_excursion(fhr, 600, 120, -40)
    fhr[650:800] = np.nan

    assert [event.end_sec for event in analyze_fhr(fhr).decelerations] == [650]


def test_short_gap_does_not_split_a_deceleration():
    fhr = build_fhr()
    add_excursion(fhr, 600, 80, -40)
    fhr[635:645] = np.nan

    assert len(analyze_fhr(fhr).decelerations) == 1


@pytest.mark.parametrize("bandwidth_bpm", [2, 12, 28])
def test_variability_is_the_bandwidth_outside_events(bandwidth_bpm):
    fhr = build_fhr(bandwidth_bpm=bandwidth_bpm)
    add_excursion(fhr, 600, 90, -60)

    assert analyze_fhr(fhr).variability_bpm == pytest.approx(bandwidth_bpm, abs=0.5)


def test_trace_of_under_a_minute_has_no_variability():
    assert analyze_fhr(build_fhr(duration_sec=59)).variability_bpm is None


def test_none_and_zero_count_as_signal_loss():
    assert analyze_trace([140, None, 0, 141], [10] * 4).signal_loss_percent == 50


@pytest.mark.parametrize("duration_sec", [0, 600])
def test_trace_without_fhr_has_no_baseline(duration_sec):
    assert analyze_trace([None] * duration_sec, [10] * duration_sec).baseline_bpm is None


def test_trace_without_toco_has_a_baseline():
    assert analyze_trace([140] * 600, [None] * 600).baseline_bpm == 140


def test_series_of_different_lengths_raise_value_error():
    with pytest.raises(ValueError, match=r"len\(fhr\)=2 differs from len\(toco\)=1"):
        analyze_trace([140, 140], [10])


@settings(max_examples=50, deadline=None)
@given(st.lists(st.tuples(st.none() | st.integers(30, 300), st.integers(1, 400)), max_size=8))
def test_baseline_series_stays_within_the_recorded_range(runs):
    fhr = [140] + [bpm for bpm, length in runs for _ in range(length)]
    recorded = [bpm for bpm in fhr if bpm]

    series = analyze_trace(fhr, [10] * len(fhr)).baseline_series_bpm

    assert min(recorded) <= np.min(series) <= np.max(series) <= max(recorded)
