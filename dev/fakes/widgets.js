import { Platform } from 'react-native';

/** Keeps the latest content of each widget in `contents`, by widget name. */
export function createFakeWidgets() {
  const contents = {};
  const pinnedNames = [];

  async function pinWidget(widgetName) {
    pinnedNames.push(widgetName);
    return true;
  }

  return {
    contents,
    pinnedNames,
    async updateWidget(widgetName, content) {
      contents[widgetName] = content;
    },
    pinWidget: Platform.OS === 'android' ? pinWidget : null,
  };
}
