/** Each theme overrides tokens of constants/colors.js. */
export const THEMES = {
  default: { light: {}, dark: {} },
};
