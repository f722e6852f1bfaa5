const path = require('node:path');
const { withDangerousMod, withPlugins, XML } = require('expo/config-plugins');

const WIDGET_NAMES = ['MobileBarcode', 'MemberCard'];
// What the launcher's widget picker shows, by resource directory. iOS has it in targets/widgets/Localizable.xcstrings.
const ANDROID_STRINGS = {
  values: {
    MobileBarcode_label: 'Mobile barcode',
    MobileBarcode_description: 'Show your mobile barcode at the checkout.',
    MemberCard_label: 'Member card',
    MemberCard_description: 'Show a member card at the checkout.',
  },
  'values-b+zh+Hant': {
    MobileBarcode_label: '手機條碼',
    MobileBarcode_description: '結帳時直接出示手機條碼。',
    MemberCard_label: '會員卡',
    MemberCard_description: '結帳時直接出示會員卡。',
  },
};

function withAndroidStrings(config) {
  return withDangerousMod(config, [
    'android',
    async (modConfig) => {
      for (const [directoryName, strings] of Object.entries(ANDROID_STRINGS)) {
        const directory = path.join(modConfig.modRequest.platformProjectRoot, 'app/src/main/res', directoryName);
        const string = Object.entries(strings).map(([name, text]) => ({ $: { name }, _: text }));
        await XML.writeXMLAsync({ path: path.join(directory, 'widget_strings.xml'), xml: { resources: { string } } });
      }
      return modConfig;
    },
  ]);
}

function describeAndroidWidget(name) {
  return {
    name,
    label: `@string/${name}_label`,
    description: `@string/${name}_description`,
    previewImage: `./assets/widgets/${name}.png`,
    minWidth: '250dp',
    minHeight: '110dp',
    targetCellWidth: 4,
    targetCellHeight: 2,
    resizeMode: 'horizontal|vertical',
  };
}

/** Adds both home-screen widgets: Android's providers, and the iOS extension in targets/ with its app group. */
module.exports = function withWidgets(config) {
  // The extension copies its app group from the static config, so an entitlements mod would run too late.
  const appGroups = { 'com.apple.security.application-groups': [`group.${config.ios.bundleIdentifier}`] };
  const ios = { ...config.ios, entitlements: { ...config.ios.entitlements, ...appGroups } };
  return withPlugins({ ...config, ios }, [
    '@bacons/apple-targets',
    ['react-native-android-widget', { widgets: WIDGET_NAMES.map(describeAndroidWidget) }],
    withAndroidStrings,
  ]);
};
