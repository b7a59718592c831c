import { useTopic } from '../useApi';

export const useConnected = (): boolean =>
  useTopic('connection.session', ({ state }) => state === 'connected');
