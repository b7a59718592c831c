import type { ReactNode } from 'react';

/** A phone's keyboard and screen reader have their own ways past a long list. */
export const Skippable = ({ children }: { label: string; children: ReactNode }): ReactNode =>
  children;
