const { version } = require("./package.json");

const IS_DEVELOPMENT = process.env.APP_VARIANT === "development";
const APP_ID = IS_DEVELOPMENT ? "app.conteo.mobile.dev" : "app.conteo.mobile";

/** The server's origin. It also hosts the association files for passkeys and invite links. */
const API_URL = new URL(process.env.CONTEO_API_URL ?? "https://conteo.example");

const NOTE_TYPE = "app.conteo.dancenote";
const NOTE_MIME_TYPE = "application/vnd.conteo.dancenote+json";
const BRAND_COLOR = "#2457B3";
const LANGUAGES = [
  "en",
  "es",
  "pt",
  "fr",
  "de",
  "it",
  "pl",
  "ko",
  "ja",
  "zh-Hans",
];

/** @type {import("expo/config").ExpoConfig} */
module.exports = {
  name: IS_DEVELOPMENT ? "Conteo Dev" : "Conteo",
  slug: "conteo",
  version,
  platforms: ["ios", "android"],
  orientation: "portrait",
  icon: "./assets/images/icon.png",
  scheme: "conteo",
  userInterfaceStyle: "automatic",
  ios: {
    bundleIdentifier: APP_ID,
    supportsTablet: false,
    associatedDomains: [
      `applinks:${API_URL.hostname}`,
      `webcredentials:${API_URL.hostname}`,
    ],
    infoPlist: {
      ITSAppUsesNonExemptEncryption: false,
      // False makes iOS hand over a copy, which needs no security-scoped access.
      LSSupportsOpeningDocumentsInPlace: false,
      CFBundleDocumentTypes: [
        {
          CFBundleTypeName: "Conteo note",
          CFBundleTypeRole: "Editor",
          LSHandlerRank: "Owner",
          LSItemContentTypes: [NOTE_TYPE],
        },
        {
          CFBundleTypeName: "File without an extension",
          CFBundleTypeRole: "Viewer",
          LSHandlerRank: "Alternate",
          LSItemContentTypes: ["public.data"],
        },
      ],
      UTExportedTypeDeclarations: [
        {
          UTTypeIdentifier: NOTE_TYPE,
          UTTypeDescription: "Conteo note",
          UTTypeConformsTo: ["public.data", "public.content"],
          UTTypeTagSpecification: {
            "public.filename-extension": ["dancenote"],
            "public.mime-type": [NOTE_MIME_TYPE],
          },
        },
      ],
    },
  },
  android: {
    package: APP_ID,
    // Song audio never leaves the device.
    allowBackup: false,
    predictiveBackGestureEnabled: false,
    adaptiveIcon: {
      backgroundColor: BRAND_COLOR,
      foregroundImage: "./assets/images/android-icon-foreground.png",
      monochromeImage: "./assets/images/android-icon-monochrome.png",
    },
    blockedPermissions: [
      "android.permission.READ_EXTERNAL_STORAGE",
      "android.permission.RECORD_AUDIO",
      "android.permission.SYSTEM_ALERT_WINDOW",
      "android.permission.WRITE_EXTERNAL_STORAGE",
    ],
    intentFilters: [
      {
        action: "VIEW",
        autoVerify: true,
        category: ["BROWSABLE", "DEFAULT"],
        data: [
          { scheme: "https", host: API_URL.hostname, pathPrefix: "/join/" },
        ],
      },
      {
        action: "VIEW",
        category: ["DEFAULT"],
        // Messengers drop the extension and send a generic type; the app validates the content.
        data: [
          NOTE_MIME_TYPE,
          "application/json",
          "application/octet-stream",
        ].map((mimeType) => ({ scheme: "content", mimeType })),
      },
    ],
  },
  plugins: [
    "expo-router",
    ["expo-dev-client", { addGeneratedScheme: IS_DEVELOPMENT }],
    [
      "expo-audio",
      {
        // Never requested, but the App Store demands the text: the decoder links recording APIs.
        microphonePermission: "Conteo never records audio.",
        recordAudioAndroid: false,
        enableBackgroundPlayback: true,
      },
    ],
    ["expo-video", { supportsBackgroundPlayback: true }],
    ["expo-localization", { supportedLocales: LANGUAGES }],
    ["expo-secure-store", { faceIDPermission: false }],
    [
      "expo-splash-screen",
      {
        image: "./assets/images/splash-icon.png",
        imageWidth: 120,
        backgroundColor: "#F4F6F8",
        dark: { backgroundColor: "#0D131E" },
      },
    ],
    "expo-asset",
    "expo-font",
    "expo-status-bar",
    "expo-web-browser",
    "@react-native-community/datetimepicker",
  ],
  extra: { apiUrl: API_URL.origin },
};
