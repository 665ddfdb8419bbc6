/* eslint-disable @typescript-eslint/no-require-imports -- each start of the app loads its modules anew */
import type { AxiosHeaders } from "axios"
import type { Client } from "../../../server/src/testing/client"
import type { Line } from "../../../server/src/testing/line"
import { newPhone } from "./phone"

const { setTimeout: realTimeout, setInterval: realInterval } = globalThis
const everySecond = new Set<() => void>()

/** The phone's connection to the server, new for each test. */
export let line: Line

// These hold no state, and loading them is most of a start's time.
for (const name of ["axios", "date-fns", "es-toolkit", "i18n-js", "zod"]) {
	const library = require(name)

	jest.doMock(name, () => library)
}

// A phone's XMLHttpRequest names no type for an empty body, where axios in Node would call it a form.
require("axios").defaults.transformRequest.push((body: unknown, headers: AxiosHeaders) => {
	if (body === undefined) {
		headers.setContentType(false)
	}

	return body
})

function trackTimers() {
	const { process } = phone

	function tracked(start: typeof realTimeout | typeof realInterval) {
		return (callback: () => void, ms?: number, ...rest: []) => {
			const timer = start(callback, ms, ...rest)

			process.onKill.push(() => clearTimeout(timer))

			if (start === realInterval && ms === 1000) {
				everySecond.add(() => (timer as unknown as { _destroyed: boolean })._destroyed || callback())
			}

			return timer
		}
	}

	Object.assign(globalThis, { setTimeout: tracked(realTimeout), setInterval: tracked(realInterval) })
}

/** Runs the app's once-a-second timers as if this much time had passed. */
export function letSecondsPass(seconds: number) {
	for (let second = 0; second < seconds; second++) {
		everySecond.forEach(tick => tick())
	}
}

export function killApp() {
	phone.process.alive = false
	phone.process.onKill
		.splice(0)
		.reverse()
		.forEach(stop => stop())
	Object.assign(globalThis, { setTimeout: realTimeout, setInterval: realInterval })
}

export function startProcess() {
	killApp()
	phone.process = { alive: true, onKill: [], onNetwork: [] }
	jest.resetModules()
	trackTimers()
}

export function setConnected(isConnected: boolean) {
	line[isConnected ? "up" : "down"]()
	phone.process.onNetwork.forEach(listener => listener({ isConnected }))
}

export function setLocked(isLocked: boolean) {
	phone.isLocked = isLocked
	require("react-native").AppState.currentState = isLocked ? "background" : "active"
}

export async function until<Result>(check: () => Result): Promise<Awaited<Result>> {
	for (let tries = 400; ; tries--) {
		try {
			return await check()
		} catch (error) {
			if (tries === 0) {
				throw error
			}

			await new Promise(resolve => realTimeout(resolve, 50))
		}
	}
}

/** Starts everything but the screens, as after a kill if it was running. */
export function launchWithoutScreens() {
	startProcess()

	const app = {
		...(require("@/lib/session/session.store") as typeof import("@/lib/session/session.store")),
		...(require("@/lib/api/connection.store") as typeof import("@/lib/api/connection.store")),
		...(require("@/lib/api/queryClient") as typeof import("@/lib/api/queryClient")),
		...(require("@/lib/api/http") as typeof import("@/lib/api/http")),
		...(require("@/lib/api/client") as typeof import("@/lib/api/client")),
		...(require("@/lib/device/camera") as typeof import("@/lib/device/camera")),
		...(require("@/features/transfers/transfers") as typeof import("@/features/transfers/transfers")),
		...(require("@/features/transfers/saveExport") as typeof import("@/features/transfers/saveExport")),
		...(require("@/features/transfers/queue/queue") as typeof import("@/features/transfers/queue/queue")),
		...(require("@/features/transfers/queue/transfers.store") as typeof import("@/features/transfers/queue/transfers.store")),
		...(require("@/features/transfers/outbox/outbox") as typeof import("@/features/transfers/outbox/outbox")),
		...(require("@/features/transfers/outbox/outbox.store") as typeof import("@/features/transfers/outbox/outbox.store"))
	}

	require("@/lib/api/serverAddress").setServerAddress(line.url)
	require("@/lib/storage/offlineCache").startOfflineCache()
	require("@/lib/api/watchConnection").watchConnection()
	require("@/features/transfers/startTransfers").startTransfers()

	return app
}

export function launchAs({ token, id }: Client) {
	const app = launchWithoutScreens()

	app.startSession({ token, userId: id })

	return app
}

/** The first load compiles the modules, and blocks for so long that requests made before it would time out. */
export function compileFirst(module: string) {
	beforeAll(() => {
		globalThis.phone = newPhone()
		startProcess()
		require(module)
		killApp()
	})
}

compileFirst("@/features/transfers/startTransfers")

beforeEach(async () => {
	globalThis.phone = newPhone()
	line = await outside.startLine()
})

afterEach(() => {
	killApp()
	line.close()
})
