function project(platform) {
	const { transform, transformIgnorePatterns, setupFiles, moduleNameMapper } = require(`jest-expo/${platform}/jest-preset`)

	return {
		preset: `jest-expo/${platform}`,
		displayName: platform,
		roots: ["<rootDir>/src"],
		testEnvironment: "<rootDir>/src/testing/environment.mjs",
		resolver: "react-native-worklets/jest/resolver",
		transform,
		transformIgnorePatterns: transformIgnorePatterns.map(pattern => pattern.replace("(?!(", "(?!(@shopify|@noble|")),
		setupFiles: [...setupFiles, "@shopify/flash-list/jestSetup", "react-native-gesture-handler/jestSetup"],
		setupFilesAfterEnv: ["<rootDir>/src/testing/nativeModules.ts"],
		moduleNameMapper: {
			"\\.css$": "<rootDir>/src/testing/stylesheet.ts",
			...moduleNameMapper,
			// React Native's XMLHttpRequest has no native side here, and would answer every request with nothing.
			"^axios$": require.resolve("axios/dist/node/axios.cjs")
		}
	}
}

module.exports = {
	projects: [project("ios"), project("android")],
	globalSetup: "<rootDir>/src/testing/startServer.mjs",
	globalTeardown: "<rootDir>/src/testing/stopServer.mjs",
	// An app that a test has killed may still set a timer.
	forceExit: true,
	// The first test to start the app also compiles it.
	testTimeout: 240_000
}
