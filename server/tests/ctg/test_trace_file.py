import pytest

from purnama.ctg.trace_file import Trace, parse_trace_file
from purnama.errors import InvalidFieldsError
from tests.support.ctg import build_samples, encode_samples

TEXT = '{"samples": [\n{"t": 0, "fhr": 140, "toco": 10}\n]}\n'


def encode_times(*times):
    return encode_samples([{"t": second, "fhr": 140, "toco": 10} for second in times])


@pytest.mark.parametrize(
    "content",
    [
        pytest.param(TEXT.encode("utf-8-sig"), id="UTF-8 with a BOM"),
        pytest.param(TEXT.encode("utf-16"), id="UTF-16 with a BOM"),
        pytest.param(TEXT.encode("utf-16-be"), id="UTF-16 without a BOM"),
        pytest.param(TEXT.replace("\n", "\r\n").encode(), id="CRLF"),
        pytest.param(encode_samples([{"t": 0.0, "fhr": 140.25, "toco": 10.0}]), id="decimals"),
        pytest.param(encode_samples([{"t": "0", "fhr": "140", "toco": "10"}]), id="strings"),
        pytest.param(b'{"v":2,"samples":[{"t":0,"fhr":140,"toco":10,"mhr":80}]}', id="extra keys"),
    ],
)
def test_equivalent_file_gives_the_same_trace(content):
    assert parse_trace_file(content) == Trace(fhr=[140], toco=[10])


@pytest.mark.parametrize("bpm", [None, 0, float("nan")])
def test_null_zero_and_nan_are_signal_loss(bpm):
    assert parse_trace_file(encode_samples(build_samples([140, bpm]))).fhr == [140, None]


def test_missing_seconds_become_gaps():
    assert parse_trace_file(encode_times(1, 3)) == Trace(
        fhr=[None, 140, None, 140], toco=[None, 10, None, 10]
    )


def test_trace_of_exactly_12_hours_is_accepted():
    assert len(parse_trace_file(encode_times(0, 43_199)).fhr) == 43_200


@pytest.mark.parametrize(
    ("content", "field", "code"),
    [
        (b"", "file", "empty_file"),
        (b"t,fhr,toco\n0,140,10\n", "file", "json_invalid"),
        (TEXT[:30].encode(), "file", "json_invalid"),
        (b"\x89PNG\r\n", "file", "json_invalid"),
        pytest.param(b"[" * 100_000, "file", "json_invalid", id="deep nesting"),
        (b"[]", "file", "model_type"),
        (b"{}", "file.samples", "required"),
        (encode_samples([]), "file.samples", "too_short"),
        (encode_samples([{"t": 0, "FHR": 140, "toco": 10}]), "file.samples.0.fhr", "required"),
        (encode_samples(build_samples([140, 999, 999])), "file.samples.1.fhr", "out_of_range"),
        (encode_samples(build_samples(["N/A"])), "file.samples.0.fhr", "float_parsing"),
        (encode_times(-1), "file.samples.0.t", "out_of_range"),
        (encode_times(0, 0.25), "file.samples.1.t", "int_from_float"),
        (encode_times(0, 2, 1), "file.samples.2.t", "unordered"),
        (encode_times(0, 0), "file.samples.1.t", "unordered"),
        (encode_times(0, 43_200), "file.samples", "too_long"),
    ],
)
def test_invalid_file_raises_one_error_that_names_the_cause(content, field, code):
    with pytest.raises(InvalidFieldsError) as raised:
        parse_trace_file(content)

    assert [(error.field, error.code) for error in raised.value.body.errors] == [(field, code)]
