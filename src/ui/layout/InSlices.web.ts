// A page shares no thread with the servos.
export { Fragment as InSlices } from 'react';
