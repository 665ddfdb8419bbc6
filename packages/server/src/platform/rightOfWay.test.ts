import { afterEach, beforeEach, expect, test, vi } from "vitest"
import { beginCall, giveWay } from "./rightOfWay"

beforeEach(() => void vi.useFakeTimers())
afterEach(() => void vi.useRealTimers())

test("a transfer waits for calls, is never starved by them, and forgets one that does not end", async () => {
	const goesOn = vi.fn()

	expect(giveWay()).toBeUndefined()

	const [endFirst, endSecond] = [beginCall(), beginCall()]

	giveWay().then(goesOn)
	endFirst()
	await vi.advanceTimersByTimeAsync(1)
	expect(goesOn).toHaveBeenCalledTimes(0)

	endSecond()
	await vi.advanceTimersByTimeAsync(0)
	expect(goesOn).toHaveBeenCalledTimes(1)

	beginCall()
	giveWay().then(goesOn)
	await vi.advanceTimersByTimeAsync(10)
	expect(goesOn).toHaveBeenCalledTimes(2)
	expect(giveWay()).toBeUndefined()

	await vi.advanceTimersByTimeAsync(50)
	expect(giveWay()).toBeUndefined()
})
