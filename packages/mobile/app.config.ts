import type { ExpoConfig } from "expo/config"

const config: ExpoConfig = {
	name: "Business Cloud Storage",
	slug: "business-cloud-storage",
	version: "0.1.0",
	scheme: "bcs",
	userInterfaceStyle: "automatic",
	web: { output: "single" },
	experiments: { baseUrl: "/app", reactCompiler: true }
}

export default config
