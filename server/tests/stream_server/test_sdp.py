"""Pure functions on text: nothing here opens a socket."""

import pytest

from anamel.stream_server.sdp import add_bitrate_parameters, filter_candidates, is_public_candidate


def create_candidate(address):
    return f"1 1 udp 2122260223 {address} 50000 typ host"


@pytest.mark.parametrize("address", ["94.200.1.1", "2a00:f28::1"])
def test_public_address_is_allowed(address):
    assert is_public_candidate(create_candidate(address))


@pytest.mark.parametrize(
    "address",
    [
        *["10.0.0.1", "172.16.0.1", "192.168.1.1", "100.64.0.1", "fd00::1"],
        *["127.0.0.1", "::1", "0.0.0.0", "169.254.1.1", "fe80::1", "224.0.0.251", "ff0e::1"],
        *["::ffff:10.0.0.1", "64:ff9b::a00:1", "2002:a00:1::1"],
        *["phone.local", "example.com", "2130706433"],
    ],
)
def test_non_public_address_is_refused(address):
    assert not is_public_candidate(create_candidate(address))


def test_incomplete_candidate_is_refused():
    assert not is_public_candidate("1 1 udp")


def test_offer_keeps_only_its_public_candidates():
    public_line = f"a=candidate:{create_candidate('94.200.1.1')}\r\n"
    sdp = f"v=0\r\na=candidate:{create_candidate('10.0.0.1')}\n{public_line}"

    assert filter_candidates(sdp, is_public_candidate) == f"v=0\r\n{public_line}"


def test_each_video_codec_gets_bitrate_parameters():
    sdp = "a=rtpmap:96 VP8/90000\r\na=rtpmap:9 H264/90000\r\na=fmtp:9 packetization-mode=1\r\n"
    parameters = "x-google-start-bitrate=800;x-google-min-bitrate=300"

    assert add_bitrate_parameters(sdp).splitlines() == [
        "a=rtpmap:96 VP8/90000",
        f"a=fmtp:96 {parameters}",
        "a=rtpmap:9 H264/90000",
        f"a=fmtp:9 {parameters};packetization-mode=1",
    ]
