#!/usr/bin/env python3
"""A ROS 2 node that follows joint commands, and publishes joint states.

    python3 ros2_node.py --ros-args -p host:=192.168.1.20

Keep servo_robot.py beside it. docs/scripting.md describes the topics.
"""

import math
import re
from collections import deque
from functools import wraps

import rclpy
from rclpy.executors import ExternalShutdownException
from rclpy.node import Node
from sensor_msgs.msg import JointState
from trajectory_msgs.msg import JointTrajectory

from servo_robot import Robot, RobotError, name_key

TICK_S = 0.01
ALIVE_EVERY_S = 0.25
STATES_HZ = 20
CONFIRMED_FROM_S = 0.1  # A shorter move that is lost is soon replaced.


def seconds(stamp):
    return stamp.sec + stamp.nanosec / 1e9


class ServoNode(Node):
    def __init__(self):
        super().__init__("servo_terminal")
        host = self.declare_parameter("host", "127.0.0.1").value
        port = self.declare_parameter("port", 6000).value
        self.connect = lambda: Robot(host, port)
        self.robot, self.watcher, self.runner = (self.connect() for _ in range(3))
        self.read_joints()
        self.points = deque()  # Those still to send, as (when due, angles).
        self.busy_until = self.alive_at = 0

        self.states = self.create_publisher(JointState, "joint_states", 10)
        for kind, topic, follow in (
            (JointState, "joint_commands", self.follow_state),
            (JointTrajectory, "joint_trajectory", self.follow_trajectory),
        ):
            self.create_subscription(kind, topic, self.logging_faults(follow), 1)
        self.create_timer(TICK_S, self.logging_faults(self.run_trajectory))
        self.create_timer(TICK_S, self.logging_faults(self.publish_states))

    def logging_faults(self, callback):
        @wraps(callback)  # ROS reads a callback's signature.
        def guarded(*message):
            try:
                callback(*message)
            except (RobotError, OSError) as error:
                self.get_logger().error(str(error), throttle_duration_sec=1)

        return guarded

    def now_s(self):
        return self.get_clock().now().nanoseconds / 1e9

    def read_joints(self):
        joints = self.robot.list()["joints"]
        self.joints = {name_key(j["name"]): j for j in joints if j["unit"] == "degrees"}

    def angles_of(self, names, positions):
        """In degrees by the robot's own names, for the joints that it has."""
        if len(names) != len(positions):
            raise RobotError("each joint needs one position")
        angles = {}
        for name, radians in zip(names, positions):
            if joint := self.joints.get(name_key(name)):
                degrees = angles[joint["name"]] = round(math.degrees(radians), 2)
                if not joint["min"] <= degrees <= joint["max"]:
                    raise RobotError(f"{name} at {degrees} degrees is outside its limits")
        return angles

    def follow_state(self, message):
        if angles := self.angles_of(message.name, message.position):
            self.points.clear()
            self.robot.set(angles, confirm=False)

    def follow_trajectory(self, message):
        if not message.points:
            self.points.clear()
            return self.robot.stop()
        self.read_joints()
        names = message.joint_names
        if unknown := [name for name in names if name_key(name) not in self.joints]:
            raise RobotError(f"no joint is named {unknown[0]}")
        start = seconds(message.header.stamp) or self.now_s()
        points = deque(
            (start + seconds(point.time_from_start), self.angles_of(names, point.positions))
            for point in message.points
        )
        if seconds(message.header.stamp) and points[-1][0] < self.now_s():
            raise RobotError("the trajectory ends in the past")
        # From a port of its own, so that a Stop ends this one and not the next.
        self.runner.close()
        self.runner = self.connect()
        self.points, self.busy_until, self.alive_at = points, start, -math.inf

    def run_trajectory(self):
        now = self.now_s()
        try:
            if self.points and now - self.alive_at >= ALIVE_EVERY_S:
                self.alive_at = now
                self.runner.alive()
            if self.points and now >= self.busy_until:
                self.send_next_point(now)
        except (RobotError, OSError):
            self.points.clear()
            raise

    def send_next_point(self, now):
        while len(self.points) > 1 and self.points[0][0] <= now:
            self.points.popleft()
        self.busy_until, angles = self.points.popleft()
        left_s = max(0, self.busy_until - now)
        confirm = left_s >= CONFIRMED_FROM_S or not self.points
        self.runner.set(angles, time_ms=1000 * left_s, confirm=confirm)

    def publish_states(self):
        if not (report := self.watcher.look(STATES_HZ)):
            return
        measured = {name: one["position"] for name, one in report["feedback"].items()}
        known = {**report["pose"], **measured}
        joints = self.joints.values()
        message = JointState()
        message.header.stamp = self.get_clock().now().to_msg()
        message.name = [re.sub(r"[\s-]+", "_", j["name"].lower()) for j in joints]
        # One that was never driven is taken to be at home.
        message.position = [math.radians(known.get(j["name"], j["home"])) for j in joints]
        self.states.publish(message)


def main():
    rclpy.init()
    node = ServoNode()
    try:
        rclpy.spin(node)
    except (KeyboardInterrupt, ExternalShutdownException):
        pass
    finally:
        node.robot.stop()


if __name__ == "__main__":
    main()
