import { readdirSync } from "node:fs"
import { expect, test } from "vitest"
import { routes } from "./routes"

test("the table holds every feature's routes, and no name hides another", async () => {
	const files = readdirSync(import.meta.dirname).filter(file => !/^routes?\./.test(file))
	const modules = await Promise.all(files.map(file => import(`${import.meta.dirname}/${file}`)))
	const tables = modules.flatMap(module => Object.entries(module)).filter(([name]) => name.endsWith("Routes"))

	expect(tables.flatMap(([, table]) => Object.keys(table)).sort()).toEqual(Object.keys(routes).sort())
})

test("each route has a schema for exactly the parameters in its path", () => {
	for (const { path, params } of Object.values(routes)) {
		expect(Object.keys(params?.shape ?? {}), path).toEqual(path.match(/(?<=:)\w+/g) ?? [])
	}
})
