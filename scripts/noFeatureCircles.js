import { readdirSync, readFileSync } from "node:fs"
import { join } from "node:path"

const FEATURE_PATH = /^(?<folder>.*\/src\/features)\/(?<feature>[^/]+)\//
const FEATURE_IMPORT = /"@\/features\/([^/"]+)\//g

/** The features that one feature's sources import, types included. */
function importsOf(folder, feature) {
	return readdirSync(join(folder, feature), { recursive: true })
		.filter(path => /(?<!\.test)\.tsx?$/.test(path))
		.flatMap(path => [...readFileSync(join(folder, feature, path), "utf8").matchAll(FEATURE_IMPORT)].map(match => match[1]))
}

/** The shortest chain of imports that leads from one feature to another. */
function chainBetween(folder, from, to) {
	const chains = new Map([[from, [from]]])

	for (const [feature, chain] of chains) {
		for (const next of feature === to ? [] : importsOf(folder, feature)) {
			chains.set(next, chains.get(next) ?? [...chain, next])
		}
	}

	return chains.get(to)
}

/** An ESLint rule. `import/no-cycle` would not do: it looks at files, not folders, and passes over imports of types. */
export const noFeatureCircles = {
	meta: { type: "problem", messages: { circle: "Features import each other in a circle: {{circle}}." } },
	create(context) {
		const { folder, feature } = FEATURE_PATH.exec(context.filename)?.groups ?? {}

		function check({ source }) {
			const imported = [...(source?.raw ?? "").matchAll(FEATURE_IMPORT)][0]?.[1]
			const back = feature && imported && imported !== feature && chainBetween(folder, imported, feature)

			if (back) {
				context.report({ node: source, messageId: "circle", data: { circle: [feature, ...back].join(" → ") } })
			}
		}

		return { "ImportDeclaration, ImportExpression, ExportNamedDeclaration, ExportAllDeclaration": check }
	}
}
