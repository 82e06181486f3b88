import type { ExpoConfig } from 'expo/config';
import { withGradleProperties, withMainActivity } from 'expo/config-plugins';

const APPLICATION_ID = 'com.nookwell.app';
const LIGHT_BACKGROUND = '#FFFFFF';
const DARK_BACKGROUND = '#000000';
const ICON_BACKGROUND = '#1F2021';

const ANDROID_PERMISSIONS = [
    'android.permission.INTERNET',
    'android.permission.ACCESS_NETWORK_STATE',
    'android.permission.VIBRATE',
    'android.permission.POST_NOTIFICATIONS',
    // The daily prompt fires at the scheduled minute and is rescheduled after a reboot.
    'android.permission.SCHEDULE_EXACT_ALARM',
    'android.permission.RECEIVE_BOOT_COMPLETED',
    // WorkManager keeps the phone awake while the background task sends the offline queue.
    'android.permission.WAKE_LOCK',
];

// The project template and library manifests merge these in; the app uses none of them.
const BLOCKED_ANDROID_PERMISSIONS = [
    'android.permission.READ_EXTERNAL_STORAGE',
    'android.permission.WRITE_EXTERNAL_STORAGE',
    'android.permission.SYSTEM_ALERT_WINDOW',
    'android.permission.ACCESS_WIFI_STATE',
    'android.permission.USE_BIOMETRIC',
    'android.permission.USE_FINGERPRINT',
    'com.google.android.c2dm.permission.RECEIVE',
];

const STORAGE_SIZE_PROPERTY = { type: 'property', key: 'AsyncStorage_db_size_in_MB', value: '64' } as const;

const ON_CREATE_CALL = /super\.onCreate\(\w+\)/;
const DISABLE_SNAPSHOT_STATEMENT =
    'if (android.os.Build.VERSION.SDK_INT >= 33) setRecentsScreenshotEnabled(false) ' +
    'else window.addFlags(android.view.WindowManager.LayoutParams.FLAG_SECURE)';

/**
 * Android takes the snapshot for its app switcher before JavaScript can cover a confidential screen.
 * Before Android 13 only FLAG_SECURE prevents it, which also blocks the user's own screenshots.
 */
function withDisabledRecentsSnapshot(config: ExpoConfig): ExpoConfig {
    return withMainActivity(config, activityConfig => {
        const { modResults } = activityConfig;
        if (!ON_CREATE_CALL.test(modResults.contents)) {
            throw new Error(`${modResults.path} has no call that matches ${ON_CREATE_CALL}`);
        }
        if (!modResults.contents.includes(DISABLE_SNAPSHOT_STATEMENT)) {
            modResults.contents = modResults.contents.replace(ON_CREATE_CALL, `$&\n    ${DISABLE_SNAPSHOT_STATEMENT}`);
        }
        return activityConfig;
    });
}

/** AsyncStorage holds 6 MB on Android by default. Cached information pages must leave room for the offline queue. */
function withStorageSize(config: ExpoConfig): ExpoConfig {
    return withGradleProperties(config, gradleConfig => {
        const otherItems = gradleConfig.modResults.filter(
            item => item.type !== 'property' || item.key !== STORAGE_SIZE_PROPERTY.key
        );
        gradleConfig.modResults = [...otherItems, STORAGE_SIZE_PROPERTY];
        return gradleConfig;
    });
}

/** `assetDirectory` is the path of `mobile/assets`, relative to the root of the Expo project. */
export function createAppConfig(assetDirectory: string): ExpoConfig {
    return {
        name: 'Nookwell',
        slug: 'nookwell',
        scheme: 'nookwell',
        version: '1.3.0',
        platforms: ['ios', 'android'],
        orientation: 'portrait',
        userInterfaceStyle: 'automatic',
        icon: `${assetDirectory}/icon.png`,
        updates: { enabled: false },
        ios: {
            bundleIdentifier: APPLICATION_ID,
            buildNumber: '1',
            icon: {
                light: `${assetDirectory}/icon.png`,
                dark: `${assetDirectory}/icon-dark.png`,
                tinted: `${assetDirectory}/icon-tinted.png`,
            },
            // TLS and the AES of expo-crypto are both provided by the operating system.
            config: { usesNonExemptEncryption: false },
            infoPlist: { NSAppTransportSecurity: { NSAllowsArbitraryLoads: false, NSAllowsLocalNetworking: true } },
        },
        android: {
            package: APPLICATION_ID,
            versionCode: 1,
            allowBackup: false,
            adaptiveIcon: {
                foregroundImage: `${assetDirectory}/adaptive-icon.png`,
                monochromeImage: `${assetDirectory}/adaptive-icon-monochrome.png`,
                backgroundColor: ICON_BACKGROUND,
            },
            permissions: ANDROID_PERMISSIONS,
            blockedPermissions: BLOCKED_ANDROID_PERMISSIONS,
        },
        plugins: [
            [
                'expo-splash-screen',
                {
                    image: `${assetDirectory}/splash-light.png`,
                    imageWidth: 160,
                    backgroundColor: LIGHT_BACKGROUND,
                    dark: { image: `${assetDirectory}/splash-dark.png`, backgroundColor: DARK_BACKGROUND },
                },
            ],
            [
                'expo-notifications',
                {
                    icon: `${assetDirectory}/notification-icon.png`,
                    color: ICON_BACKGROUND,
                    enableRemoteNotifications: false,
                },
            ],
            'expo-background-task',
            ['expo-secure-store', { faceIDPermission: false }],
            ['expo-localization', { supportedLocales: ['en', 'de', 'es'] }],
            ['expo-video', { supportsBackgroundPlayback: false, supportsPictureInPicture: false }],
            '@react-native-community/datetimepicker',
        ],
    };
}

export default withStorageSize(withDisabledRecentsSnapshot(createAppConfig('./assets')));
