import { createContext, use } from 'react';
import type { ScreenPorts } from '../ports/screen';

export const ScreenPortsContext = createContext<ScreenPorts | null>(null);

export const useScreenPorts = (): ScreenPorts => use(ScreenPortsContext)!;
