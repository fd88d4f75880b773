"""Estimates the features of a CTG trace as FIGO 2015 defines them. It never classifies a trace."""

from collections.abc import Sequence
from dataclasses import dataclass, field

import numpy as np

from purnama.ctg.baseline import estimate_baseline
from purnama.ctg.parameters import (
    DEFAULT_PARAMETERS,
    EVENT_AMPLITUDE_BPM,
    EVENT_DURATION_SEC,
    PROLONGED_DURATION_SEC,
    AnalysisParameters,
)
from purnama.ctg.signals import (
    Mask,
    Series,
    find_long_gaps,
    find_runs,
    remove_spikes,
    smooth_series,
)

# An event starts and ends where the rate is this far from the baseline.
EVENT_ONSET_BPM = 5
SEGMENT_SEC = 60


@dataclass(frozen=True)
class TraceEvent:
    """An acceleration or deceleration over the half-open interval [start_sec, end_sec)."""

    start_sec: int
    end_sec: int
    amplitude_bpm: int

    @property
    def is_prolonged(self) -> bool:
        return self.end_sec - self.start_sec > PROLONGED_DURATION_SEC


@dataclass(frozen=True)
class TraceAnalysis:
    signal_loss_percent: float
    baseline_series_bpm: Sequence[float | None]
    baseline_bpm: int | None = None
    variability_bpm: float | None = None
    decelerations: list[TraceEvent] = field(default_factory=list)
    accelerations: list[TraceEvent] = field(default_factory=list)


def find_events(
    excursion_bpm: Series, is_recorded: Mask, min_area_bpm_sec: float = 0
) -> list[TraceEvent]:
    """Return the events in which `excursion_bpm` is positive, judged on recorded samples only."""
    events = []
    for start, end in find_runs(excursion_bpm > EVENT_ONSET_BPM):
        samples = excursion_bpm[start:end][is_recorded[start:end]]
        if (
            len(samples) > EVENT_DURATION_SEC
            and samples.max() > EVENT_AMPLITUDE_BPM
            and samples.sum() > min_area_bpm_sec
        ):
            events.append(TraceEvent(start, end, amplitude_bpm=round(samples.max())))
    return events


def compute_variability(fhr: Series, events: list[TraceEvent]) -> float | None:
    """Return the mean bandwidth of the whole minutes between `events` that are half recorded."""
    is_resting = np.ones(len(fhr), dtype=bool)
    for event in events:
        is_resting[event.start_sec : event.end_sec] = False
    bandwidths = []
    for run_start, run_end in find_runs(is_resting):
        for end in range(run_start + SEGMENT_SEC, run_end + 1, SEGMENT_SEC):
            segment = fhr[end - SEGMENT_SEC : end]
            samples = segment[~np.isnan(segment)]
            if len(samples) >= SEGMENT_SEC / 2:
                bandwidths.append(np.ptp(samples))
    return round(float(np.mean(bandwidths)), 1) if bandwidths else None


def analyze_trace(
    fhr: Sequence[float | None],
    toco: Sequence[float | None],
    parameters: AnalysisParameters = DEFAULT_PARAMETERS,
) -> TraceAnalysis:
    """Analyze two 1 Hz series of equal length. In `fhr`, None and 0 are signal loss."""
    if len(fhr) != len(toco):
        raise ValueError(f"len(fhr)={len(fhr)} differs from len(toco)={len(toco)}")
    raw_fhr = np.array([bpm or None for bpm in fhr], dtype=float)
    missing_count = int(np.isnan(raw_fhr).sum())
    if missing_count == len(fhr):
        return TraceAnalysis(signal_loss_percent=100, baseline_series_bpm=[None] * len(fhr))

    cleaned_fhr = remove_spikes(raw_fhr)
    is_recorded = ~np.isnan(cleaned_fhr)
    baseline = estimate_baseline(cleaned_fhr, np.array(toco, dtype=float), parameters)
    deviation = np.where(find_long_gaps(cleaned_fhr), 0, smooth_series(cleaned_fhr) - baseline)
    decelerations = find_events(-deviation, is_recorded, parameters.min_deceleration_area_bpm_sec)
    accelerations = find_events(deviation, is_recorded)
    return TraceAnalysis(
        signal_loss_percent=100 * missing_count / len(fhr),
        baseline_series_bpm=baseline.round(1).tolist(),
        baseline_bpm=round(np.median(baseline[is_recorded])),
        variability_bpm=compute_variability(cleaned_fhr, decelerations + accelerations),
        decelerations=decelerations,
        accelerations=accelerations,
    )
