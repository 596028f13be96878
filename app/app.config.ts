import type { ExpoConfig } from 'expo/config';

const name = process.env.APP_NAME ?? 'Foyer';
const appId = process.env.APP_ID ?? 'org.example.foyer';
const serverUrl = process.env.EXPO_PUBLIC_API_URL;
// Shared links open in the app only from an https address.
const linkHost = serverUrl?.startsWith('https://') ? new URL(serverUrl).host : undefined;

const GROUND = '#000000';
const IMAGES = './src/assets/images';

const PROMPTS = {
  en: {
    calendar: `${name} adds the screenings you choose to your calendar and updates them when the programme changes.`,
    reminders: `${name} does not read or change your reminders.`,
    photos: `${name} uses the photo you choose for your member profile.`,
  },
  de: {
    calendar: `${name} trägt ausgewählte Vorstellungen in Ihren Kalender ein und aktualisiert sie bei Programmänderungen.`,
    reminders: `${name} liest und ändert Ihre Erinnerungen nicht.`,
    photos: `${name} verwendet das ausgewählte Foto für Ihr Mitgliedsprofil.`,
  },
};

const iosPrompts = ({
  calendar,
  reminders,
  photos,
}: typeof PROMPTS.en): { ios: Record<string, string> } => ({
  ios: {
    NSCalendarsUsageDescription: calendar,
    NSCalendarsFullAccessUsageDescription: calendar,
    NSRemindersUsageDescription: reminders,
    NSRemindersFullAccessUsageDescription: reminders,
    NSPhotoLibraryUsageDescription: photos,
  },
});

const config: ExpoConfig = {
  name,
  slug: 'foyer',
  scheme: process.env.APP_SCHEME ?? 'foyer',
  version: '1.0.0',
  icon: `${IMAGES}/icon.png`,
  userInterfaceStyle: 'dark',
  backgroundColor: GROUND,
  locales: { de: iosPrompts(PROMPTS.de), en: iosPrompts(PROMPTS.en) },
  ios: {
    bundleIdentifier: appId,
    supportsTablet: true,
    associatedDomains: linkHost ? [`applinks:${linkHost}`] : undefined,
    infoPlist: { CFBundleAllowMixedLocalizations: true },
  },
  android: {
    package: appId,
    adaptiveIcon: { foregroundImage: `${IMAGES}/adaptive-icon.png`, backgroundColor: GROUND },
    blockedPermissions: [
      'READ_EXTERNAL_STORAGE',
      'WRITE_EXTERNAL_STORAGE',
      'SYSTEM_ALERT_WINDOW',
      'VIBRATE',
      'ACCESS_WIFI_STATE',
    ].map(permission => `android.permission.${permission}`),
    intentFilters: linkHost
      ? [
          {
            action: 'VIEW',
            autoVerify: true,
            category: ['BROWSABLE', 'DEFAULT'],
            data: ['/film/', '/event/', '/venue/', '/members/'].map(pathPrefix => ({
              scheme: 'https',
              host: linkHost,
              pathPrefix,
            })),
          },
        ]
      : undefined,
  },
  // Marks the calendar entries that this app writes.
  extra: { appId },
  web: { output: 'single', favicon: `${IMAGES}/favicon.png`, themeColor: GROUND },
  plugins: [
    './plugins/withLargeStorage',
    [
      'expo-splash-screen',
      { image: `${IMAGES}/splash.png`, imageWidth: 160, backgroundColor: GROUND },
    ],
    [
      'expo-calendar',
      { calendarPermission: PROMPTS.en.calendar, remindersPermission: PROMPTS.en.reminders },
    ],
    [
      'expo-image-picker',
      { photosPermission: PROMPTS.en.photos, cameraPermission: false, microphonePermission: false },
    ],
    ['expo-secure-store', { faceIDPermission: false }],
  ],
};

export default config;
