import { PassThrough, Readable } from "node:stream"
import { setImmediate } from "node:timers/promises"
import { expect, test } from "vitest"
import { piecesOf } from "./piecesOf"

const texts = stream => Readable.from(piecesOf(stream)).map(String).toArray()

test("pieces stay apart, and a reader that stops holds the source back", async () => {
	let made = 0
	const endless = new Readable({ read: () => endless.push(Buffer.alloc(65_536, made++)) })

	await piecesOf(endless).next()
	await setImmediate()

	expect(made).toBeLessThan(30)
	expect(await texts(Readable.from(["a", "b", "c"], { objectMode: false }))).toEqual(["a", "b", "c"])
})

test("a stream that breaks off, before or during the reading, never looks whole", async () => {
	await expect(texts(new PassThrough().destroy())).rejects.toThrow("before its end")

	for (const error of [undefined, new Error("too large")]) {
		const stream = new PassThrough()
		const reading = texts(stream)

		stream.write("a")
		await setImmediate()
		stream.destroy(error)

		await expect(reading).rejects.toThrow(error ?? "before its end")
	}
})
