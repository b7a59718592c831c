import type { createStore } from 'jotai/vanilla';

export type Atoms = ReturnType<typeof createStore>;
