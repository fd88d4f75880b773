"""Operations on 1 Hz series, in which NaN is a missing sample."""

from itertools import pairwise

import numpy as np
from numpy.typing import NDArray
from scipy.ndimage import gaussian_filter1d

Series = NDArray[np.float64]
Mask = NDArray[np.bool_]

MAX_STEP_BPM = 25
MAX_SPIKE_SEC = 15
MAX_BRIDGED_GAP_SEC = 15


def find_runs(mask: Mask) -> list[tuple[int, int]]:
    """Return the half-open index range of each run of True values."""
    edges = np.flatnonzero(np.diff(mask, prepend=False, append=False)).tolist()
    return list(zip(edges[::2], edges[1::2], strict=True))


def interpolate_gaps(series: Series) -> Series:
    """Fill each gap linearly. A series without any sample becomes zeros."""
    indices = np.flatnonzero(~np.isnan(series))
    if len(indices) == 0:
        return np.zeros_like(series)
    return np.asarray(np.interp(np.arange(len(series)), indices, series[indices]))


def smooth_series(series: Series, sigma_sec: float = 2) -> Series:
    """Interpolate the gaps, then apply a Gaussian filter."""
    return np.asarray(gaussian_filter1d(interpolate_gaps(series), sigma_sec))


def find_long_gaps(series: Series) -> Mask:
    is_long_gap = np.zeros(len(series), dtype=bool)
    for start, end in find_runs(np.isnan(series)):
        is_long_gap[start:end] = end - start > MAX_BRIDGED_GAP_SEC
    return is_long_gap


def remove_spikes(fhr: Series) -> Series:
    """Blank each short excursion that begins and ends with a step above `MAX_STEP_BPM`.

    A Doppler probe produces these when it halves or doubles the rate, or picks up the mother's.
    """
    indices = np.flatnonzero(~np.isnan(fhr))
    steps = np.diff(fhr[indices])
    cleaned_fhr = fhr.copy()
    for first, last in pairwise(np.flatnonzero(np.abs(steps) > MAX_STEP_BPM)):
        if last - first <= MAX_SPIKE_SEC and steps[first] * steps[last] < 0:
            cleaned_fhr[indices[first + 1 : last + 1]] = np.nan
    return cleaned_fhr
