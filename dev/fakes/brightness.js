export function createFakeBrightness() {
  const holders = new Set();
  return {
    acquireMaximum() {
      const holder = Symbol('holder');
      holders.add(holder);
      return () => holders.delete(holder);
    },
    getIsAtMaximum: () => holders.size > 0,
  };
}
