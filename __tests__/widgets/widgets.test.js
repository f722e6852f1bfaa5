import { ExtensionStorage } from '@bacons/apple-targets';
import { AppRegistry, NativeModules, Platform } from 'react-native';
import { createWidgets } from '../../services/device/widgets.js';
import { encodeBarcode } from '../../services/encodeBarcode.js';

const CONTENT = {
  title: 'Corner Mart',
  color: '#15754A',
  route: '/cards/1',
  barcode: { symbology: 'code39', text: 'A1' },
  emptyMessage: 'No card',
};
const WIDGET_INFO = { widgetName: 'MemberCard', widgetId: 7, width: 320, height: 140 };

jest.mock('@bacons/apple-targets');
jest.mock('expo-constants', () => ({ expoConfig: { ios: { bundleIdentifier: 'tw.example.app' } } }));
jest.mock('expo-linking', () => ({ createURL: (route) => `piaoji://${route}` }));
jest.mock('../../services/device/storage.js', () => ({
  createStorage: require('../../dev/fakes/storage.js').createFakeStorage,
}));

// The library's JavaScript runs unchanged, on a stand-in for the native module that it looks up at import.
jest.mock('react-native-android-widget', () => {
  const ReactNative = require('react-native');
  ReactNative.Platform.OS = 'android';
  ReactNative.NativeModules.AndroidWidget = { getWidgetInfo: jest.fn(), drawWidgetById: jest.fn() };
  return jest.requireActual('react-native-android-widget');
});

beforeEach(() => jest.clearAllMocks());

describe('on iOS', () => {
  beforeEach(() => {
    Platform.OS = 'ios';
    return createWidgets().updateWidget('MemberCard', CONTENT);
  });

  test('opens the app group that is named after the bundle identifier', () => {
    expect(ExtensionStorage).toHaveBeenCalledWith('group.tw.example.app');
  });

  test('writes the fields that the extension decodes', () => {
    const [key, json] = ExtensionStorage.prototype.set.mock.lastCall;

    expect(key).toBe('MemberCard');
    expect(JSON.parse(json)).toEqual({
      title: 'Corner Mart',
      color: '#15754A',
      url: 'piaoji:///cards/1',
      barcode: { text: 'A1', rows: encodeBarcode('code39', 'A1') },
      emptyMessage: 'No card',
    });
  });

  test('reloads the widget', () => {
    expect(ExtensionStorage.reloadWidget).toHaveBeenCalledWith('MemberCard');
  });
});

describe('on Android', () => {
  const { getWidgetInfo, drawWidgetById } = NativeModules.AndroidWidget;
  const registerHeadlessTask = jest.spyOn(AppRegistry, 'registerHeadlessTask').mockImplementation(() => {});
  let widgets;

  beforeEach(() => {
    Platform.OS = 'android';
    getWidgetInfo.mockResolvedValue([WIDGET_INFO]);
    widgets = createWidgets();
  });

  function flattenProps({ props, children }) {
    return [props, ...children.flatMap(flattenProps)];
  }

  function listDrawnValues(propName) {
    return flattenProps(drawWidgetById.mock.lastCall[0].light).flatMap((props) => props[propName] ?? []);
  }

  function addWidget() {
    const [, getTask] = registerHeadlessTask.mock.lastCall;
    return getTask()({ ...WIDGET_INFO, widgetAction: 'WIDGET_ADDED' });
  }

  test('opens the content’s route on a tap', async () => {
    await widgets.updateWidget('MemberCard', CONTENT);

    expect(listDrawnValues('clickActionData')).toEqual([{ uri: 'piaoji:///cards/1' }]);
  });

  test.each([
    ['code39', 'width="304" height="72" viewBox="0 0 85 1"'],
    ['qr', 'width="100" height="100" viewBox="0 0 29 29"'],
  ])('fits a %s barcode to the widget', async (symbology, expectedAttributes) => {
    await widgets.updateWidget('MemberCard', { ...CONTENT, barcode: { symbology, text: 'A1' } });

    expect(listDrawnValues('svgString')).toEqual([expect.stringContaining(expectedAttributes)]);
  });

  test('draws the last content in a widget that is added later', async () => {
    getWidgetInfo.mockResolvedValue([]);
    await widgets.updateWidget('MemberCard', CONTENT);

    await addWidget();

    expect(listDrawnValues('text')).toEqual(['Corner Mart', 'A1']);
  });

  test('draws the empty state before the app’s first launch', async () => {
    await addWidget();

    expect(listDrawnValues('text')).toEqual(['Member card', 'Sign in to Piaoji to show your barcode']);
  });
});
