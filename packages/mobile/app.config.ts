import type { ExpoConfig } from "expo/config"

const BLUE = "#0068d1"
const APP_ID = process.env.APP_ID ?? "jp.example.businesscloudstorage"

/** Only a development build may reach a computer on the local network without TLS. */
const isDevelopment = process.env.APP_VARIANT === "development"

/** The App Store refuses an app that links the photo library's code without these (ITMS-90683), even if it never asks. */
const USAGE = {
	en: {
		NSCameraUsageDescription: "The camera is used to photograph vouchers and business cards.",
		NSPhotoLibraryUsageDescription: "The photos that you choose are uploaded to your company's storage.",
		NSPhotoLibraryAddUsageDescription: "A downloaded picture is added to your photos when you choose to save it."
	},
	ja: {
		NSCameraUsageDescription: "証憑や名刺を撮影するためにカメラを使用します。",
		NSPhotoLibraryUsageDescription: "選択した写真を会社のストレージにアップロードするために使用します。",
		NSPhotoLibraryAddUsageDescription: "ダウンロードした画像を写真に保存するために使用します。"
	}
}

const config: ExpoConfig = {
	name: "Business Cloud Storage",
	slug: "business-cloud-storage",
	version: "0.1.0",
	scheme: "bcs",
	icon: "./assets/icon.png",
	userInterfaceStyle: "automatic",
	locales: { en: { ios: USAGE.en }, ja: { ios: USAGE.ja } },
	ios: {
		bundleIdentifier: APP_ID,
		supportsTablet: true,
		infoPlist: {
			...USAGE.en,
			CFBundleAllowMixedLocalizations: true,
			NSAppTransportSecurity: { NSAllowsArbitraryLoads: false, NSAllowsLocalNetworking: isDevelopment }
		}
	},
	android: {
		package: APP_ID,
		allowBackup: false,
		adaptiveIcon: { foregroundImage: "./assets/adaptiveIcon.png", monochromeImage: "./assets/adaptiveIcon.png", backgroundColor: BLUE },
		permissions: ["CAMERA"],
		// Brought in by the template and by libraries. Files come through the system's picker, which needs none.
		blockedPermissions: [
			"READ_EXTERNAL_STORAGE",
			"WRITE_EXTERNAL_STORAGE",
			"SYSTEM_ALERT_WINDOW",
			"VIBRATE",
			"USE_BIOMETRIC",
			"USE_FINGERPRINT"
		].map(name => `android.permission.${name}`)
	},
	web: { output: "single", favicon: "./assets/badge.png" },
	plugins: [
		[
			"expo-build-properties",
			{
				// Before Android 10 the camera would also need the right to write to shared storage.
				android: { minSdkVersion: 29, usesCleartextTraffic: false },
				// Built with Xcode 27, an app without the scene life cycle stops at launch.
				ios: { enableSceneSupport: true }
			}
		],
		["expo-dev-client", { addGeneratedScheme: isDevelopment }],
		["expo-image-picker", { microphonePermission: false }],
		["expo-localization", { supportedLocales: ["ja", "en"] }],
		// Its backup rules also keep the app's files out of Android's phone-to-phone transfer, which ignores allowBackup.
		["expo-secure-store", { faceIDPermission: false, configureAndroidBackup: true }],
		[
			"expo-splash-screen",
			{ image: "./assets/badge.png", imageWidth: 112, backgroundColor: "#ffffff", dark: { backgroundColor: "#000000" } }
		],
		"@react-native-community/datetimepicker",
		"react-native-quick-crypto",
		"./plugins/withoutIcloudBackup"
	],
	experiments: { baseUrl: "/app", reactCompiler: true }
}

export default config
