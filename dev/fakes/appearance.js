export function createFakeAppearance() {
  let currentColorScheme = 'system';
  return {
    getColorScheme: () => currentColorScheme,
    setColorScheme(colorScheme) {
      currentColorScheme = colorScheme;
    },
  };
}
