export const SETTINGS_URL = 'app-settings:';

export function createFakeLinking() {
  const openedUrls = [];

  async function openUrl(url) {
    openedUrls.push(url);
  }

  return { openedUrls, openUrl, openSettings: () => openUrl(SETTINGS_URL) };
}
