export { PlainView as Cell } from '../../../ui';
