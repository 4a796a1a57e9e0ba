"""Lossless removal of a JPEG's metadata, which costs far less than encoding it again."""

import re

START_OF_IMAGE = b"\xff\xd8"
END_OF_IMAGE = b"\xff\xd9"
START_OF_SCAN = b"\xff\xda"
# The baseline frame header, Huffman tables, quantisation tables and restart interval.
CODING_MARKERS = (b"\xff\xc0", b"\xff\xc4", b"\xff\xdb", b"\xff\xdd", START_OF_SCAN)
# Comments and application segments, except APP14, which can change how colours are decoded.
METADATA_MARKER = re.compile(rb"\xff[\xe0-\xed\xef\xfe]")
# Inside a scan, 0xFF is followed only by a zero byte or a restart number.
END_OF_SCAN = re.compile(rb"\xff[^\x00\xd0-\xd7]")


def strip_metadata(content: bytes) -> bytes | None:
    """Keep only what decoding needs. Return None unless `content` is a one-scan baseline JPEG."""
    segments = [START_OF_IMAGE]
    marker, offset = START_OF_IMAGE, len(START_OF_IMAGE)
    while marker != START_OF_SCAN:
        # A segment is a 2-byte marker, then a 2-byte length that counts itself and the payload.
        marker = content[offset : offset + 2]
        end_offset = offset + 2 + int.from_bytes(content[offset + 2 : offset + 4], "big")
        if marker in CODING_MARKERS:
            segments.append(content[offset:end_offset])
        elif not METADATA_MARKER.fullmatch(marker):
            return None
        offset = end_offset

    scan_end = END_OF_SCAN.search(content, offset)
    if scan_end is None or scan_end.group() != END_OF_IMAGE:
        return None
    return b"".join([*segments, content[offset : scan_end.end()]])
