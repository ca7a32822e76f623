"""Pure functions on session descriptions and ICE candidates."""

import ipaddress
import re
from collections.abc import Callable

CandidateFilter = Callable[[str], bool]

# Without these, a sender's bandwidth estimate against aiortc stays too low for full frame rate.
_BITRATE_PARAMETERS = "x-google-start-bitrate=800;x-google-min-bitrate=300"
_VIDEO_PAYLOAD_TYPE = re.compile(r"^a=rtpmap:(\d+) (?:VP8|H264)/", re.MULTILINE)
_GLOBAL_UNICAST_IPV6 = ipaddress.ip_network("2000::/3")
_ADDRESS_FIELD_INDEX = 4


def is_public_candidate(candidate: str) -> bool:
    """Return whether `candidate` names a public unicast address, which the server may contact.

    Host names, including mDNS ones, and IPv6 addresses that embed an IPv4 one are refused.
    """
    try:
        address = ipaddress.ip_address(candidate.split()[_ADDRESS_FIELD_INDEX])
    except (IndexError, ValueError):
        return False
    if isinstance(address, ipaddress.IPv6Address) and (
        address not in _GLOBAL_UNICAST_IPV6 or address.sixtofour or address.teredo
    ):
        return False
    return address.is_global and not address.is_multicast


def filter_candidates(sdp: str, is_candidate_allowed: CandidateFilter) -> str:
    """Return `sdp` without the candidates that `is_candidate_allowed` refuses."""
    lines = []
    for line in sdp.splitlines():
        attribute, _, value = line.partition(":")
        if attribute.strip().lower() != "a=candidate" or is_candidate_allowed(value):
            lines.append(f"{line}\r\n")
    return "".join(lines)


def add_bitrate_parameters(sdp: str) -> str:
    """Add the start and minimum bitrate to the fmtp line of each video codec."""
    for payload_type in _VIDEO_PAYLOAD_TYPE.findall(sdp):
        prefix = f"a=fmtp:{payload_type} "
        if prefix in sdp:
            sdp = sdp.replace(prefix, f"{prefix}{_BITRATE_PARAMETERS};")
        else:
            fmtp_line = f"{prefix}{_BITRATE_PARAMETERS}\r\n"
            sdp = re.sub(rf"a=rtpmap:{payload_type} .*\n", rf"\g<0>{fmtp_line}", sdp)
    return sdp
