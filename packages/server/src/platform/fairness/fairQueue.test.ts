import { setImmediate as settle } from "node:timers/promises"
import { expect, test } from "vitest"
import { createFairQueue } from "./fairQueue"

function held(queue) {
	const started = []
	const finishers = []

	return {
		started,
		add: (company, member) =>
			queue({ company, member }, () => new Promise(finish => started.push(member ?? company) && finishers.push(finish))),
		async finishOne() {
			await settle()
			finishers.shift()()
			await settle()
		}
	}
}

test("a newcomer waits for one task of each busy company, not for their backlogs", async () => {
	const { add, started, finishOne } = held(createFairQueue({ total: 1, perCompany: 1, waiting: 10 }))

	for (const company of ["a", "a", "a", "a", "b", "b", "c"]) {
		void add(company)
	}

	for (let count = 0; count < 6; count++) {
		await finishOne()
	}

	expect(started.join("")).toBe("abcabaa")
})

test("one member cannot fill their company's places, and is refused past the bound while others are not", async () => {
	const { add, started } = held(createFairQueue({ total: 9, perCompany: 3, perMember: 2, waiting: 1 }))

	void [add("a", "taro"), add("a", "taro"), add("a", "taro")]

	await expect(add("a", "taro")).rejects.toMatchObject({ status: 429, details: { retryAfter: 2 } })

	void [add("a", "hanako"), add("a", "jiro"), add("b", "other")]

	await settle()

	expect(started).toEqual(["taro", "taro", "hanako", "other"])
})

test("a task that waited too long is refused and never runs, and a failure frees its place", async () => {
	const queue = createFairQueue({ total: 1, perCompany: 1, waiting: 5, maxWaitMs: 20 })
	const { add, started, finishOne } = held(queue)

	await expect(queue({ company: "a" }, () => Promise.reject(new Error("broken")))).rejects.toThrow("broken")

	const first = add("a")

	await expect(add("late")).rejects.toMatchObject({ code: "busy" })
	await finishOne()
	await first

	expect(started).toEqual(["a"])
	expect(await queue({ company: "a" }, async () => "ran")).toBe("ran")
})
