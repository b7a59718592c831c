"""Moves a robot by the names of its joints, poses and sequences, over UDP.

    with Robot("192.168.1.20") as robot:
        robot.set(Elbow=45, left_eye=-10, time_ms=300)
        robot.play("wave", wait=True)

It needs only the standard library. docs/scripting.md describes the requests.
"""

import json
import re
import select
import socket
import time
import unicodedata

MAX_LINE_BYTES = 490  # A datagram holds 512, with a time and a PING.
TRIES = 10
RETRY_S = 0.3


class RobotError(Exception):
    """A request was refused or not answered, or a run ended early."""


def name_key(name):
    """The same for all the spellings of a name."""
    return re.sub(r"[\s_-]", "", unicodedata.normalize("NFC", name).lower())


def _quote(name):
    return json.dumps(str(name), ensure_ascii=False)


def _time(time_ms):
    return "" if time_ms is None else f" T{round(time_ms)}"


class Robot:
    def __init__(self, host, port=6000):
        self._link = socket.socket(socket.AF_INET, socket.SOCK_DGRAM)
        self._link.connect((host, port))
        self._renew_watch_at = 0

    def __enter__(self):
        return self

    def __exit__(self, error_type, *_):
        with self._link:
            if error_type:  # Ctrl-C too.
                self.stop()

    def set(self, values=(), /, *, time_ms=None, confirm=True, **more):
        """Moves joints and mixes. A value is degrees, or text like "50%"."""
        lines = ["SET"]
        for name, value in dict(values, **more).items():
            setting = f" {_quote(name)}={value}"
            if len((lines[-1] + setting).encode()) > MAX_LINE_BYTES:
                lines.append("SET")
            lines[-1] += setting
        for line in lines:
            self._move(line + _time(time_ms), confirm)

    def drive(self, values=(), /, *, seconds=None, **more):
        """Holds controls, from -1 to 1, for that long or else half a second."""
        values = dict(values, **more)
        until = time.monotonic() + (seconds or 0)
        line = "DRIVE" + "".join(f" {_quote(n)} {v}" for n, v in values.items())
        self._move(line)
        while (left_s := until - time.monotonic()) > 0:
            time.sleep(min(0.1, left_s))
            self._move(line, confirm=False)
        if seconds is not None:
            self.drive({name: 0 for name in values})

    def pose(self, name, time_ms=None, wait=False):
        self._start(f"POSE {_quote(name)}{_time(time_ms)}", name, "OK moving", wait)

    def play(self, name, count=1, wait=False):
        self._start(f"PLAY {_quote(name)} {count}", name, "OK playing", wait)

    def show(self, name, wait=False):
        self._start(f"SHOW {_quote(name)}", name, "OK playing", wait)

    def speed(self, speed, name=None):
        self._ask(f"SPEED {speed} {_quote(name) if name else ''}", "OK changed")

    def end(self, name=None):
        self._ask(f"END {_quote(name) if name else ''}", "OK ended")

    def home(self):
        self._ask("HOME", "OK moving")

    def relax(self, joint=None):
        self._ask(f"RELAX {'' if joint is None else _quote(joint)}", "OK relaxed")

    def stop(self):
        for _ in self._hear(0):  # No old refusal may get in its way.
            pass
        self._ask("#STOP", "OK stopped")

    def alive(self):
        """Call it a few times a second, and anyone's Stop refuses what follows."""
        self._move("ALIVE", confirm=False)

    def close(self):
        self._link.close()

    def status(self):
        return json.loads(self._ask("STATUS", "STATUS ").partition(" ")[2])

    def list(self):
        """The joints, mixes, poses, sequences, shows and controls."""
        kinds = "joints", "mixes", "poses", "sequences", "shows", "controls"
        lists = {kind: [] for kind in kinds}
        page = {"page": 0, "pages": 1}
        while page["page"] < page["pages"]:
            number = page["page"] + 1
            text = self._ask(f"LIST {number}", f'LIST {{"page":{number},')
            page = json.loads(text.partition(" ")[2])
            for kind in kinds:
                lists[kind] += page.get(kind, [])
        return lists

    def watch(self, hz=10):
        """Yields the pose and the feedback, for as long as you take them."""
        while True:
            reports = (self.look(hz, RETRY_S) for _ in range(TRIES))
            report = next(filter(None, reports), None)
            if not report:
                raise RobotError("no answer to WATCH")
            yield report

    def look(self, hz=10, wait_s=0):
        """The newest of `watch`'s reports since the last call, or None."""
        if time.monotonic() >= self._renew_watch_at:
            self._renew_watch_at = time.monotonic() + 1
            self._link.send(f"WATCH {hz}".encode())
        text = self._await("WATCH ", wait_s)
        while newer := self._await("WATCH ", 0):
            text = newer
        return text and json.loads(text.partition(" ")[2])

    def _hear(self, wait_s):
        until = time.monotonic() + wait_s
        while select.select([self._link], [], [], max(0, until - time.monotonic()))[0]:
            yield self._link.recv(65535).decode(errors="replace")

    def _await(self, expected, wait_s):
        """The first answer that starts like that, or None."""
        refusal = None
        for text in self._hear(wait_s):
            if text.startswith("ERR "):
                refusal = text[4:]
            # A PONG follows a refusal too, and must not confirm the next move.
            if text.startswith(expected) or (refusal and expected != "PONG"):
                break
        else:
            text = None
        if refusal:
            raise RobotError(refusal)
        return text

    def _ask(self, line, expected, has_arrived=lambda: False):
        """UDP can lose a datagram, so this repeats a line until it is answered."""
        self._await((), 0)
        for _ in range(TRIES):
            self._link.send(line.encode())
            text = self._await(expected, RETRY_S)
            if text or has_arrived():
                return text
        raise RobotError(f"no answer to {line.splitlines()[0]}")

    def _move(self, line, confirm=True):
        if confirm:
            self._ask(f"{line}\nPING", "PONG")
        else:
            self._link.send(line.encode())
            self._await((), 0)

    def _start(self, line, name, expected, wait):
        def standing():
            started = self.status().get("started", {})
            return {name_key(n): one for n, one in started.items()}.get(name_key(name))

        # If only the answer was lost, asking again would start it twice.
        self._ask(line, expected, has_arrived=lambda: standing() == "running")
        while wait and (now := standing()) != "done":
            if now != "running":
                raise RobotError(f"{name} ended early: {now or 'the app restarted'}")
            self._await(("DONE ", "ENDED "), 0.5)
