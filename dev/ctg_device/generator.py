"""Generates CTG traces in the upload shape."""

from enum import StrEnum

import numpy as np
from scipy.ndimage import gaussian_filter1d

from purnama.ctg.signals import Series

DEFAULT_DURATION_SEC = 25 * 60
SHORT_DURATION_SEC = 8 * 60
SIGNAL_LOSS_FRACTION = 0.3

Sample = dict[str, int | None]


class Scenario(StrEnum):
    NORMAL = "normal"
    DECELERATIONS = "decelerations"
    SIGNAL_LOSS = "signal-loss"
    SHORT = "short"


def generate_noise(rng: np.random.Generator, duration_sec: int, sigma_sec: float) -> Series:
    """Return low-pass noise with a standard deviation of about 1."""
    gain = np.sqrt(2 * np.sqrt(np.pi) * sigma_sec)
    return gain * gaussian_filter1d(rng.normal(size=duration_sec), sigma_sec)


def generate_peak_times(rng: np.random.Generator, duration_sec: int, period_sec: int) -> Series:
    peak_times = np.arange(period_sec / 2, duration_sec, period_sec)
    return peak_times + rng.uniform(-0.15, 0.15, len(peak_times)) * period_sec


def build_pulse(duration_sec: int, peak_sec: float, half_width_sec: float) -> Series:
    return np.exp(-(np.abs((np.arange(duration_sec) - peak_sec) / half_width_sec) ** 2.5))


def generate_toco(rng: np.random.Generator, duration_sec: int, contraction_times: Series) -> Series:
    toco = 12 + 2 * generate_noise(rng, duration_sec, 60) + generate_noise(rng, duration_sec, 1.5)
    for peak_sec in contraction_times:
        toco += rng.uniform(45, 70) * build_pulse(duration_sec, peak_sec, rng.uniform(24, 32))
    return np.clip(toco, 0, 100)


def generate_resting_fhr(rng: np.random.Generator, duration_sec: int) -> Series:
    return (
        rng.uniform(132, 146)
        + 1.5 * generate_noise(rng, duration_sec, 150)
        + 2.5 * generate_noise(rng, duration_sec, 4)
        + 1.3 * generate_noise(rng, duration_sec, 1)
    )


def generate_samples(
    scenario: Scenario = Scenario.NORMAL, duration_sec: int | None = None, seed: int | None = None
) -> list[Sample]:
    """Return 1 Hz samples. The same `seed` gives the same trace."""
    if duration_sec is None:
        duration_sec = SHORT_DURATION_SEC if scenario == Scenario.SHORT else DEFAULT_DURATION_SEC
    rng = np.random.default_rng(seed)
    fhr = generate_resting_fhr(rng, duration_sec)

    if scenario == Scenario.DECELERATIONS:
        contraction_times = generate_peak_times(rng, duration_sec, period_sec=180)
        for peak_sec in contraction_times[1:]:
            nadir_sec = peak_sec + rng.uniform(10, 25)
            fhr -= rng.uniform(30, 60) * build_pulse(duration_sec, nadir_sec, rng.uniform(16, 28))
    else:
        contraction_times = generate_peak_times(rng, duration_sec, period_sec=420)
        for peak_sec in generate_peak_times(rng, duration_sec, period_sec=330):
            fhr += rng.uniform(20, 27) * build_pulse(duration_sec, peak_sec, rng.uniform(14, 22))

    if scenario == Scenario.SIGNAL_LOSS:
        signal_quality = generate_noise(rng, duration_sec, 15)
        fhr[signal_quality < np.quantile(signal_quality, SIGNAL_LOSS_FRACTION)] = np.nan

    toco = generate_toco(rng, duration_sec, contraction_times)
    return [
        {"t": second, "fhr": None if np.isnan(bpm) else round(bpm), "toco": round(toco[second])}
        for second, bpm in enumerate(fhr)
    ]
