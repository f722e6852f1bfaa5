import { createEmitter } from './emitter.js';

export function createFakeAppState() {
  const { subscribe, emit } = createEmitter();
  return { subscribe, setIsActive: emit };
}
