import { randomBytes, randomUUID } from "node:crypto"
import { buffer } from "node:stream/consumers"
import {
	CreateBucketCommand,
	ListObjectVersionsCommand,
	PutBucketVersioningCommand,
	PutObjectLockConfigurationCommand
} from "@aws-sdk/client-s3"
import { afterAll, expect, onTestFinished, test, vi } from "vitest"
import { checkStore } from "@/platform/installation/checkStore"
import { readMarkers, replaceMarkers } from "@/platform/installation/storeMarker"
import { startLine } from "@/testing/line"
import { startSeaweed } from "@/testing/seaweed"
import { openS3Store } from "./s3Store"

const { env, client, stop } = await startSeaweed()

Object.entries(env).forEach(([name, value]) => vi.stubEnv(name, value))
afterAll(stop)

const storeOf = (bucket, endpoint = env.S3_ENDPOINT) => openS3Store({ endpoint, bucket })

test("a download whose connection to the store is closed half way goes on from its bytes", async () => {
	const line = await startLine(env.S3_ENDPOINT)
	const bytes = randomBytes(300_000)

	onTestFinished(line.close)

	await storeOf(env.S3_BUCKET).put("slow", [bytes])

	for (const range of [undefined, { start: 1000, end: 250_000 }]) {
		line.fail({ on: /GET/, cutAfter: 70_000 })
		line.fail({ on: /GET/, cutAfter: 70_000 })

		const read = await buffer(storeOf(env.S3_BUCKET, line.url).get("slow", range))

		expect(read.equals(range ? bytes.subarray(range.start, range.end + 1) : bytes)).toBe(true)
	}

	expect(line.calls(/GET/)).toHaveLength(6)
})

test("a bucket with Object Lock takes small and multipart writes, and a new marker", async () => {
	const Bucket = "locked"
	const store = storeOf(Bucket)
	const marker = { id: randomUUID(), generation: 1 }
	const Rule = { DefaultRetention: { Mode: "GOVERNANCE", Days: 1 } }

	await client.send(new CreateBucketCommand({ Bucket, ObjectLockEnabledForBucket: true }))
	await client.send(new PutObjectLockConfigurationCommand({ Bucket, ObjectLockConfiguration: { ObjectLockEnabled: "Enabled", Rule } }))
	await checkStore(store)

	for (const bytes of [randomBytes(10), randomBytes(6 * 2 ** 20)]) {
		await store.put(`size/${bytes.length}`, [bytes])

		expect((await buffer(store.get(`size/${bytes.length}`))).equals(bytes)).toBe(true)
	}

	await replaceMarkers(store, marker)
	await replaceMarkers(store, { ...marker, generation: 2 })

	expect(await readMarkers(store)).toEqual([{ ...marker, generation: 2 }])
})

test("on a versioned bucket, renewing the marker leaves no version and no delete marker", async () => {
	const Bucket = "versioned"
	const id = randomUUID()

	await client.send(new CreateBucketCommand({ Bucket }))
	await client.send(new PutBucketVersioningCommand({ Bucket, VersioningConfiguration: { Status: "Enabled" } }))
	await checkStore(storeOf(Bucket))

	for (const generation of [1, 2, 3]) {
		await replaceMarkers(storeOf(Bucket), { id, generation })
	}

	const { Versions, DeleteMarkers = [] } = await client.send(new ListObjectVersionsCommand({ Bucket }))

	expect([...Versions, ...DeleteMarkers].map(({ Key }) => Key)).toEqual([`installation/${id}.3`])
})

test("a store that refuses writes fails the check at start", async () => {
	vi.stubEnv("AWS_SECRET_ACCESS_KEY", "wrong")

	const store = storeOf(env.S3_BUCKET)

	vi.stubEnv("AWS_SECRET_ACCESS_KEY", env.AWS_SECRET_ACCESS_KEY)

	await expect(checkStore(store)).rejects.toMatchObject({ code: "unavailable" })
})
