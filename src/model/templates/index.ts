import { ARM, SO_101 } from './arms';
import { HEAD } from './head';
import { PAN_TILT } from './panTilt';
import { ROVER } from './rover';
import type { Template } from './template';
import { HEXAPOD_12, HEXAPOD_18, QUADRUPED } from './walkers';

/** Robots store these names, and count on each template's joint ids. */
export const TEMPLATES = {
  'hexapod-18': HEXAPOD_18,
  head: HEAD,
  arm: ARM,
  'so-101': SO_101,
  'hexapod-12': HEXAPOD_12,
  quadruped: QUADRUPED,
  rover: ROVER,
  'pan-tilt': PAN_TILT,
};

export type TemplateName = keyof typeof TEMPLATES;
export const TEMPLATE_NAMES = Object.keys(TEMPLATES) as TemplateName[];

/** A robot from a later release may name one that is not here. */
export const findTemplate = (wanted: string | null): Template | null =>
  TEMPLATE_NAMES.includes(wanted as TemplateName) ? TEMPLATES[wanted as TemplateName] : null;
