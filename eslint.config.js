import expo from "eslint-config-expo/flat.js"
import { defineConfig, globalIgnores } from "eslint/config"
import typescript from "typescript-eslint"
import { hermesLacks } from "./scripts/hermesLacks.js"
import { noFeatureCircles } from "./scripts/noFeatureCircles.js"

const TESTS = ["**/*.{test,tour}.{ts,tsx}", "**/testing/**", "e2e/**"]

/** Imports run one way, from the first layer to the last. */
function oneWay(source, layers) {
	return layers.map((layer, index) => ({
		files: [`${source}/${layer}/**`],
		ignores: TESTS,
		rules: {
			"no-restricted-imports": [
				"error",
				{
					patterns: [
						{ group: ["../*"], message: "Import from @/ instead." },
						...layers
							.slice(0, index)
							.map(above => ({ group: [`@/${above}/*`], message: `${layer} cannot depend on ${above}.` }))
					]
				}
			]
		}
	}))
}

export default defineConfig(
	globalIgnores(["**/dist/", "**/.expo/", "**/.cache/", "test-results/", "packages/mobile/{ios,android}/", "**/uniwind-types.d.ts"]),
	{
		files: ["packages/mobile/**"],
		extends: [expo],
		// The compiler checks imports, and these rules would parse every dependency to do it again.
		rules: Object.fromEntries(
			[
				"no-unresolved",
				"namespace",
				"named",
				"default",
				"export",
				"no-named-as-default",
				"no-named-as-default-member",
				"no-duplicates"
			].map(rule => [`import/${rule}`, "off"])
		)
	},
	{
		files: ["**/*.{ts,tsx}"],
		extends: [typescript.configs.strict],
		rules: {
			curly: "error",
			eqeqeq: "error",
			"@typescript-eslint/consistent-type-definitions": ["error", "type"],
			"@typescript-eslint/no-unused-vars": ["error", { ignoreRestSiblings: true, argsIgnorePattern: "^_" }],
			"@typescript-eslint/explicit-module-boundary-types": "error"
		}
	},
	{ files: TESTS, rules: { "@typescript-eslint/explicit-module-boundary-types": "off" } },
	{ files: ["packages/{mobile,shared}/src/**"], ignores: TESTS, rules: hermesLacks },
	{
		files: ["packages/*/src/features/**"],
		ignores: TESTS,
		plugins: { layout: { rules: { "no-feature-circles": noFeatureCircles } } },
		rules: { "layout/no-feature-circles": "error" }
	},
	{
		files: ["packages/mobile/src/{navigation,features,shell,ui}/**"],
		ignores: [...TESTS, "**/features/*/*.queries.ts", "**/features/transfers/sendForm.ts"],
		rules: {
			"@typescript-eslint/no-restricted-imports": [
				"error",
				{
					paths: [
						{ name: "axios" },
						{ name: "@/lib/api/client" },
						{ name: "@/lib/api/http", importNames: ["http"] },
						{ name: "@/lib/api/queries", importNames: ["apiQuery", "itemsOf", "useApiQuery", "usePagedItems"] }
					].map(path => ({ ...path, allowTypeImports: true, message: "Call the API from the feature's queries file." }))
				}
			]
		}
	},
	oneWay("packages/server/src", ["cli", "http", "features", "core", "recognition", "platform"]),
	oneWay("packages/mobile/src", ["navigation", "features", "shell", "ui", "lib"])
)
