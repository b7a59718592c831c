"""Joins the named interfaces as a hub does. Not every kernel has netem, so this spoils the link itself.

Each line of input sets it anew: the share of frames to lose, and the least and most delay in ms.
"""
import heapq, itertools, random, select, socket, sys, time

EVERY_PROTOCOL = 3
SOL_PACKET, PACKET_VNET_HDR = 263, 15


def open_port(name):
    port = socket.socket(socket.AF_PACKET, socket.SOCK_RAW)
    # A frame then says that its checksum is still to be made, as a veth leaves it.
    port.setsockopt(SOL_PACKET, PACKET_VNET_HDR, 1)
    port.bind((name, EVERY_PROTOCOL))
    return port


ports = [open_port(name) for name in sys.argv[1:]]
chance, order, waiting = random.Random(1), itertools.count(), []
loss = least_ms = most_ms = 0
while True:
    wait_s = max(0, waiting[0][0] - time.monotonic()) if waiting else None
    for source in select.select([sys.stdin, *ports], [], [], wait_s)[0]:
        if source is sys.stdin:
            loss, least_ms, most_ms = map(float, source.readline().split())
            print("set", flush=True)
            continue
        frame, (_, _, kind, *_) = source.recvfrom(70_000)
        if kind != socket.PACKET_OUTGOING and chance.random() >= loss:
            due_s = time.monotonic() + chance.uniform(least_ms, most_ms) / 1000
            heapq.heappush(waiting, (due_s, next(order), source, frame))
    while waiting and waiting[0][0] <= time.monotonic():
        _, _, source, frame = heapq.heappop(waiting)
        for port in ports:
            if port is not source:
                port.send(frame)
