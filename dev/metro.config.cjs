const path = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');
const { withNativeWind } = require('nativewind/metro');

process.env.EXPO_PUBLIC_PRIVACY_POLICY_URL ??= 'https://example.com/privacy';

module.exports = withNativeWind(getDefaultConfig(__dirname), {
    input: path.join(__dirname, '../mobile/global.css'),
    configPath: path.join(__dirname, 'tailwind.config.cjs'),
    inlineRem: 16,
    disableTypeScriptGeneration: true,
});
