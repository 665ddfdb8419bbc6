import assert from "node:assert/strict"
import { execFileSync } from "node:child_process"
import { cpSync, mkdirSync, mkdtempSync, readdirSync, readFileSync, rmSync, symlinkSync } from "node:fs"
import { basename, join } from "node:path"
import { gzipSync } from "node:zlib"

// Everything of a phone build that needs neither Xcode nor the Android SDK: the native projects and the release bundles.

const mobile = join(import.meta.dirname, "..")
const env = { ...process.env, CI: "1", EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1", EXPO_NO_GIT_STATUS: "1", APP_VARIANT: "" }

// Hermes ships no compiler for Linux on Arm.
const toBytecode = process.platform !== "linux" || process.arch === "x64"

mkdirSync(join(mobile, ".cache"), { recursive: true })

// Inside the checkout, so that its packages are found.
const scratch = mkdtempSync(join(mobile, ".cache/native-"))

function expo(cwd: string, ...args: string[]): void {
	execFileSync("npx", ["--no", "expo", ...args], { cwd, env, stdio: ["ignore", "ignore", "inherit"] })
}

function read(path: string): string {
	return readFileSync(join(scratch, path), "utf8")
}

function checkProjects(): void {
	for (const source of ["app.config.ts", "package.json", "assets", "plugins"]) {
		cpSync(join(mobile, source), join(scratch, source), { recursive: true })
	}

	symlinkSync(join(mobile, "../../node_modules"), join(scratch, "node_modules"))
	expo(scratch, "prebuild", "--no-install", "--platform", "all")

	const manifest = read("android/app/src/main/AndroidManifest.xml")
	const asked = Array.from(
		manifest.matchAll(/<uses-permission android:name="android\.permission\.(\w+)"(?![^>]*"remove")/g),
		([, name]) => name
	)

	assert.deepEqual(asked.sort(), ["CAMERA", "INTERNET"])
	assert.match(manifest, /android:allowBackup="false"/)
	assert.match(manifest, /android:dataExtractionRules=/)
	assert.match(manifest, /android:usesCleartextTraffic="false"/)
	assert.match(manifest, /android:scheme="bcs"/)

	const plist = read("ios/BusinessCloudStorage/Info.plist")

	const usages = ["NSCameraUsageDescription", "NSPhotoLibraryAddUsageDescription", "NSPhotoLibraryUsageDescription"]
	const appDelegate = read("ios/BusinessCloudStorage/AppDelegate.swift")

	// The development launcher adds the local network's, and takes it out again in a release build.
	assert.deepEqual(plist.match(/NS(?!LocalNetwork)\w+UsageDescription/g)?.sort(), usages)
	assert.doesNotMatch(plist, /to access your (camera|photos)/)

	for (const usage of usages) {
		assert.match(read("ios/BusinessCloudStorage/Supporting/ja.lproj/InfoPlist.strings"), new RegExp(`${usage}"? = ".+します。"`))
	}

	assert.match(plist, /UISceneDelegateClassName<\/key>\s*<string>EXExpoAppSceneDelegate</)
	assert.match(appDelegate, /class AppDelegate: ExpoAppDelegate, ExpoReactNativeFactoryProvider/)
	assert.doesNotMatch(appDelegate, /startReactNative/)
	assert.match(plist, /NSAllowsArbitraryLoads<\/key>\s*<false\/>/)
	assert.match(plist, /NSAllowsLocalNetworking<\/key>\s*<false\/>/)
	assert.match(plist, /<string>bcs<\/string>/)
	assert.match(appDelegate, /isExcludedFromBackup = true/)
	console.log("The iOS and Android projects are generated as configured.")
}

function checkBundles(): void {
	expo(
		mobile,
		"export",
		"--platform",
		"ios",
		"--platform",
		"android",
		...(toBytecode ? [] : ["--no-bytecode"]),
		"--source-maps",
		"--output-dir",
		join(scratch, "bundles")
	)

	for (const platform of ["ios", "android"]) {
		const folder = `bundles/_expo/static/js/${platform}`
		const map = readdirSync(join(scratch, folder)).find(name => name.endsWith(".map")) ?? ""
		const script = readFileSync(join(scratch, folder, basename(map, ".map")))
		const [size, gzipped] = [script, gzipSync(script)].map(({ length }) => Math.round(length / 1000).toLocaleString("en"))
		const own = (JSON.parse(read(`${folder}/${map}`)).sources as string[]).filter(source => !source.includes("node_modules"))

		assert.equal(map.endsWith(".hbc.map"), toBytecode)
		assert.ok(own.some(source => source.endsWith("/lib/transport/transport.ts")))
		assert.deepEqual(
			own.filter(source => /\/(fake|testing)\/|\.web\./.test(source)),
			[]
		)
		console.log(
			`The ${platform} release bundle builds, without the fake: ${size} KB of ${toBytecode ? "bytecode" : "script"}, ${gzipped} KB gzipped.`
		)
	}
}

try {
	const [only] = process.argv.slice(2)

	if (only !== "bundles") {
		checkProjects()
	}

	if (only !== "projects") {
		checkBundles()
	}
} finally {
	rmSync(scratch, { recursive: true, force: true })
}
