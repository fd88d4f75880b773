from dataclasses import dataclass

# The definitions of FIGO 2015.
EVENT_AMPLITUDE_BPM = 15
EVENT_DURATION_SEC = 15
PROLONGED_DURATION_SEC = 180
BASELINE_CHANGE_SEC = 600


@dataclass(frozen=True)
class AnalysisParameters:
    """The values that were selected on labelled recordings. docs/ctg.md gives the procedure."""

    # A sample's weight in the baseline is halved at each of these three values.
    slope_bpm_per_sec: float = 0.5
    contraction_amplitude: float = 30
    distance_bpm: float = 15
    # The standard deviation of the last, narrowest Gaussian window.
    final_window_sec: float = 90
    min_deceleration_area_bpm_sec: float = 300


DEFAULT_PARAMETERS = AnalysisParameters()
