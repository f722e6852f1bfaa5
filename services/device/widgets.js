import { ExtensionStorage } from '@bacons/apple-targets';
import Constants from 'expo-constants';
import { createURL } from 'expo-linking';
import { getLocales } from 'expo-localization';
import { Platform } from 'react-native';
import { registerWidgetTaskHandler, requestPinWidget, requestWidgetUpdate } from 'react-native-android-widget';
import { createI18n, resolveLanguage } from '../../locales/i18n.js';
import { BarcodeWidget } from '../../widgets/BarcodeWidget.js';
import { encodeBarcode } from '../encodeBarcode.js';
import { buildWidgetContents } from '../widgetContents.js';
import { createStorage } from './storage.js';

/** Converts a `WidgetContent` to what a widget draws. targets/widgets/WidgetPayload.swift declares the same fields. */
function buildPayload({ title, color, route, barcode, emptyMessage }) {
  return {
    title,
    color,
    url: createURL(route),
    barcode: barcode && { text: barcode.text, rows: encodeBarcode(barcode.symbology, barcode.text) },
    emptyMessage,
  };
}

function createIosWidgets() {
  const appGroupStorage = new ExtensionStorage(`group.${Constants.expoConfig.ios.bundleIdentifier}`);
  return {
    async updateWidget(widgetName, content) {
      appGroupStorage.set(widgetName, JSON.stringify(buildPayload(content)));
      ExtensionStorage.reloadWidget(widgetName);
    },
    pinWidget: null,
  };
}

function createAndroidWidgets() {
  const storage = createStorage();
  const getStorageKey = (widgetName) => `piaoji/widgets/${widgetName}`;

  async function readPayload(widgetName) {
    const storedText = await storage.getItem(getStorageKey(widgetName));
    if (storedText) return JSON.parse(storedText);
    // The widget was added before the app's first launch.
    const { t } = createI18n(resolveLanguage('system', getLocales()));
    return buildPayload(buildWidgetContents(t, { isMember: false })[widgetName]);
  }

  // The launcher runs this without the app's UI or store: when a widget is added or resized, and after a reboot.
  registerWidgetTaskHandler(async ({ widgetInfo, renderWidget }) => {
    renderWidget(<BarcodeWidget payload={await readPayload(widgetInfo.widgetName)} size={widgetInfo} />);
  });

  return {
    async updateWidget(widgetName, content) {
      const payload = buildPayload(content);
      await Promise.all([
        storage.setItem(getStorageKey(widgetName), JSON.stringify(payload)),
        requestWidgetUpdate({ widgetName, renderWidget: (size) => <BarcodeWidget payload={payload} size={size} /> }),
      ]);
    },
    pinWidget: (widgetName) => requestPinWidget({ widgetName }),
  };
}

/**
 * Must be called while the entry file loads. `pinWidget` is null on iOS; on Android it asks the launcher to add a
 * widget, and resolves to whether the launcher supports that.
 */
export function createWidgets() {
  return Platform.OS === 'ios' ? createIosWidgets() : createAndroidWidgets();
}
