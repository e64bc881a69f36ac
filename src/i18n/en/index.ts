import { basics } from './basics';
import { doses } from './doses';
import { plans } from './plans';
import { readings } from './readings';
import { settings } from './settings';

export const en = { ...basics, ...doses, ...plans, ...readings, ...settings };

/** Every language has this shape, so a missing text fails the type check. */
export type Catalogue = typeof en;
