import { expect, test, vi } from "vitest"
import { inBatches } from "./batches"

test("those who arrive during a flush share the next one, and a failed flush fails only its own callers", async () => {
	const flushes = []
	const add = inBatches(items => new Promise((resolve, reject) => flushes.push({ items, resolve, reject })))
	const first = add("a")

	await vi.waitUntil(() => flushes.length === 1)

	let laterAreDone = false
	const later = Promise.all([add("b"), add("c")]).then(() => (laterAreDone = true))

	flushes[0].reject(new Error("the disk failed"))

	await expect(first).rejects.toThrow("the disk failed")
	await vi.waitUntil(() => flushes.length === 2)

	expect(flushes.map(flush => flush.items)).toEqual([["a"], ["b", "c"]])
	expect(laterAreDone).toBe(false)

	flushes[1].resolve()

	expect(await later).toBe(true)
})

test("those who arrive together share a flush, and each gets its own answer", async () => {
	const measure = inBatches(async words => words.map(word => `${word} of ${words.length}`))

	expect(await Promise.all([measure("a"), measure("b")])).toEqual(["a of 2", "b of 2"])
})
