import fc from 'fast-check';

const channel = fc.integer({ min: 1, max: 8 });
const pulseUs = fc.integer({ min: 700, max: 2300 });
const timeMs = fc.constantFrom(100, 150, 1000);
const deflection = fc.constantFrom(-1, -0.4, 0, 0.7, 1);
const kind = <Name extends string>(name: Name) => fc.constant(name);

/** What scripts, people and cables do to a robot. */
export const action = fc.oneof(
  { weight: 4, arbitrary: fc.tuple(kind('udp'), channel, pulseUs, timeMs) },
  { weight: 4, arbitrary: fc.tuple(kind('slider'), channel, pulseUs) },
  { weight: 6, arbitrary: fc.tuple(kind('wait'), fc.oneof(fc.nat(20), fc.nat(400))) },
  fc.tuple(kind('stream'), fc.integer({ min: 5, max: 60 }), fc.integer({ min: 1, max: 30 })),
  fc.tuple(kind('drag'), fc.integer({ min: 5, max: 30 }), fc.integer({ min: -40, max: 40 })),
  fc.tuple(kind('twitch'), channel),
  fc.tuple(kind('group'), fc.integer({ min: 1, max: 2 }), fc.integer({ min: 1, max: 9 })),
  fc.tuple(fc.constantFrom('play', 'pose', 'home', 'raw', 'unended', 'stop', 'udp-stop')),
  {
    weight: 2,
    arbitrary: fc.tuple(fc.constantFrom('drive', 'pause', 'resume', 'leave', 'disconnect')),
  },
  { weight: 3, arbitrary: fc.tuple(kind('hold'), deflection, deflection, deflection) },
  fc.tuple(kind('lift')),
  { weight: 2, arbitrary: fc.tuple(kind('quiet')) },
  { weight: 2, arbitrary: fc.tuple(fc.constantFrom('keys', 'scrub', 'take'), fc.nat(1500)) },
  fc.tuple(fc.constantFrom('unplug', 'cut'), fc.nat(30)),
);

/** What programs do in the robot's own words, in OSC and from Blender. */
export const namedAction = fc.oneof(
  {
    weight: 3,
    arbitrary: fc.tuple(fc.constantFrom('set', 'osc', 'blender'), channel, pulseUs, timeMs),
  },
  fc.tuple(fc.constantFrom('push', 'set-mix'), fc.constantFrom(-1, -0.3, 0.6, 1)),
  fc.tuple(kind('request'), fc.constantFrom('HOME', 'POSE Off T300', 'SPEED 4', 'END', 'WATCH')),
);
