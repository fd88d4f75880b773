"""The FHR baseline: a running weighted median, refined from a wide window to a narrow one."""

import numpy as np
from scipy.ndimage import gaussian_filter1d, percentile_filter

from purnama.ctg.parameters import (
    BASELINE_CHANGE_SEC,
    EVENT_AMPLITUDE_BPM,
    PROLONGED_DURATION_SEC,
    AnalysisParameters,
)
from purnama.ctg.signals import Mask, Series, find_runs, interpolate_gaps, smooth_series

# Wide enough that a 10-minute deceleration is a minority of the first window.
INITIAL_WINDOW_SEC = 1800
PASS_COUNT = 6
BLOCK_SEC = 15
SLOPE_SMOOTHING_SEC = 5
TOCO_SMOOTHING_SEC = 10
RESTING_TONE_PERCENTILE = 20
RESTING_TONE_WINDOW_SEC = 300
# Not 0, so that the median is defined where a whole window is excluded.
EXCLUDED_WEIGHT = 1e-9


def compute_weights(values: Series, half_weight_value: float) -> Series:
    """Return weights that fall smoothly from 1 at 0 through 0.5 at `half_weight_value`."""
    return 1 / (1 + (values / half_weight_value) ** 4)


def compute_slope(fhr: Series) -> Series:
    """Return the local mean of the absolute slope in bpm/s, which stays high at a sharp nadir."""
    slope = gaussian_filter1d(interpolate_gaps(fhr), SLOPE_SMOOTHING_SEC, order=1)
    return smooth_series(np.abs(slope), SLOPE_SMOOTHING_SEC)


def compute_contraction_amplitude(toco: Series) -> Series:
    """Return the uterine activity above the resting tone."""
    activity = smooth_series(toco, TOCO_SMOOTHING_SEC)
    resting_tone: Series = percentile_filter(
        activity, RESTING_TONE_PERCENTILE, RESTING_TONE_WINDOW_SEC
    )
    return np.maximum(activity - resting_tone, 0)


def compute_running_median(fhr: Series, weights: Series, window_sec: float) -> Series:
    """Return the weighted median in a Gaussian window of standard deviation `window_sec`.

    Each block of samples becomes a histogram with 1 bpm bins. Smoothing the histograms along the
    time axis gives the histogram of each window, so the cost is linear in the trace length.
    """
    seconds = np.arange(len(fhr))
    block_indices = seconds // BLOCK_SEC
    lowest_bpm = np.floor(fhr.min())
    bin_indices = np.rint(fhr - lowest_bpm).astype(int)
    histograms = np.zeros((block_indices[-1] + 1, bin_indices.max() + 1))
    np.add.at(histograms, (block_indices, bin_indices), weights)
    histograms = gaussian_filter1d(
        histograms, window_sec / BLOCK_SEC, axis=0, mode="constant", truncate=3
    )
    cumulative_weights = histograms.cumsum(axis=1)
    median_bins = np.argmax(cumulative_weights >= cumulative_weights[:, -1:] / 2, axis=1)
    block_centres = (np.arange(len(histograms)) + 0.5) * BLOCK_SEC
    return np.asarray(np.interp(seconds, block_centres, lowest_bpm + median_bins))


def find_prolonged_decelerations(deviation_bpm: Series) -> Mask:
    is_prolonged = np.zeros(len(deviation_bpm), dtype=bool)
    for start, end in find_runs(deviation_bpm < -EVENT_AMPLITUDE_BPM):
        is_prolonged[start:end] = PROLONGED_DURATION_SEC < end - start < BASELINE_CHANGE_SEC
    return is_prolonged


def estimate_baseline(fhr: Series, toco: Series, parameters: AnalysisParameters) -> Series:
    """Return the baseline in bpm at every second, gaps included.

    A sample weighs most where the rate is flat, the uterus is at rest and the rate is near the
    estimate of the previous pass.
    """
    smoothed_fhr = smooth_series(fhr)
    stability = (
        np.where(np.isnan(fhr), EXCLUDED_WEIGHT, 1)
        * compute_weights(compute_slope(fhr), parameters.slope_bpm_per_sec)
        * compute_weights(compute_contraction_amplitude(toco), parameters.contraction_amplitude)
    )
    values, weights = smoothed_fhr, stability
    for window_sec in np.geomspace(INITIAL_WINDOW_SEC, parameters.final_window_sec, PASS_COUNT):
        baseline = compute_running_median(values, weights, window_sec)
        deviation = smoothed_fhr - baseline
        weights = stability * compute_weights(deviation, parameters.distance_bpm)
        # Without this exclusion, a narrow window would take such a deceleration for the baseline.
        is_excluded = find_prolonged_decelerations(deviation)
        weights[is_excluded] = EXCLUDED_WEIGHT
        values = np.where(is_excluded, baseline, smoothed_fhr)
    return smooth_series(baseline, parameters.final_window_sec / 2)
