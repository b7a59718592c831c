#!/usr/bin/env python3
"""Walks a 12-servo hexapod in a tripod gait, over UDP.

Legs 1-3 are on the left and 4-6 on the right, front to back. Leg n has its
hip on channel 2n-1 and its knee on channel 2n. Try it on the virtual board,
then with the robot's feet off the ground.
"""

import argparse
import json
import math
import select
import socket
import sys
import time

FRAME_MS = 100
FRAMES_PER_STRIDE = 12
CENTRE_US, SWING_US, LIFT_US = 1500, 200, 150


def pose(phase, size):
    """The pulses at a phase of the stride (0 to 1). Size 0 is standing."""
    pairs = ""
    for leg in range(1, 7):
        angle = 2 * math.pi * (phase + leg / 2)  # Odd and even legs alternate.
        side = size if leg <= 3 else -size
        hip = CENTRE_US - side * SWING_US * math.cos(angle)
        knee = CENTRE_US + side * LIFT_US * max(0, math.sin(angle))
        pairs += f"#{2 * leg - 1}P{round(hip)}#{2 * leg}P{round(knee)}"
    return pairs


def hear(link, deadline):
    """Yields what arrives until the deadline, and exits on a refusal."""
    while select.select([link], [], [], max(0, deadline - time.monotonic()))[0]:
        text = link.recv(2048).decode(errors="replace")
        if text.startswith("ERR"):
            sys.exit(text)
        yield text


def ask(link, line, expected):
    """UDP can lose a datagram, so this repeats a line until it is answered."""
    for _ in range(10):
        link.send(line.encode())
        for text in hear(link, time.monotonic() + 0.2):
            if text.startswith(expected):
                return text[len(expected) :]
    sys.exit(f"No answer to {line}")


def walk(link, strides):
    last = strides * FRAMES_PER_STRIDE
    moves = [(pose(0, 0), 1000)]
    for frame in range(1, last + 1):
        size = min(1, frame / 3, (last - frame) / 3)  # Fade in and out.
        moves.append((pose(frame / FRAMES_PER_STRIDE, size), FRAME_MS))

    replies = 0
    deadline = time.monotonic()
    for pairs, time_ms in moves:
        link.send(f"{pairs}T{time_ms}".encode())
        deadline += time_ms / 1000  # From the last deadline, so it never drifts.
        replies += len(list(hear(link, deadline)))
    print(f"Sent {len(moves)} moves and heard {replies} replies")


def main():
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("host")
    parser.add_argument("--port", type=int, default=6000)
    parser.add_argument("--strides", type=int, default=4)
    args = parser.parse_args()

    with socket.socket(socket.AF_INET, socket.SOCK_DGRAM) as link:
        link.connect((args.host, args.port))
        status = json.loads(ask(link, "STATUS", "STATUS "))
        if status["device"] != "connected":
            sys.exit("No board is connected")
        try:
            walk(link, args.strides)
        except BaseException:  # Ctrl-C and refusals too.
            ask(link, "#STOP", "OK stopped")
            raise


if __name__ == "__main__":
    try:
        main()
    except KeyboardInterrupt:
        sys.exit(130)
    except OSError as error:
        sys.exit(f"Cannot reach the device: {error}")
