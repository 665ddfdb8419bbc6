import { routedScreens } from "@/testing/screens"
import { exportedScreens, tourFiles, usedComponents } from "@/testing/screenUse"

// Each feature's `.tour.ts` drives its screens against a real server. They run from this one file, as loading the app
// for a test file takes longer than a tour. To run one feature's: `jest app.test -t trash:`
for (const path of tourFiles()) {
	// eslint-disable-next-line @typescript-eslint/no-require-imports
	require(path)
}

test("some tour has pressed or typed in every screen", () => {
	const screens = new Set([...routedScreens().values(), ...exportedScreens()])

	expect(screens.size).toBeGreaterThan(0)
	expect([...screens].filter(name => !usedComponents.has(name))).toEqual([])
})
