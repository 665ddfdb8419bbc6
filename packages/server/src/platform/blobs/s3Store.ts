import { hash } from "node:crypto"
import { Readable } from "node:stream"
import {
	AbortMultipartUploadCommand,
	DeleteObjectCommand,
	GetObjectCommand,
	HeadObjectCommand,
	ListMultipartUploadsCommand,
	paginateListObjectsV2,
	S3Client,
	S3ServiceException
} from "@aws-sdk/client-s3"
import { Upload } from "@aws-sdk/lib-storage"
import { ApiError } from "@bcs/shared/errors"
import { DamagedObjectError } from "./damage"
import { parseStoreKey } from "./objectKeys"
import type { ObjectStore } from "./objectStore"

function translate(cause: unknown): Error {
	const answer = cause instanceof S3ServiceException ? cause : null

	if (answer?.name === "NoSuchKey") {
		return new DamagedObjectError("it is missing", { cause })
	}

	const isFull = answer?.$metadata.httpStatusCode === 507 || answer?.name === "QuotaExceeded"

	return Object.assign(new ApiError(isFull ? "storage_full" : "unavailable"), { cause })
}

function rethrow(cause: unknown): never {
	throw translate(cause)
}

function connect(endpoint: string): S3Client {
	const { AWS_REGION, AWS_ACCESS_KEY_ID = "", AWS_SECRET_ACCESS_KEY = "", AWS_SESSION_TOKEN } = process.env

	// With the default of 50, that many slow downloads would hold up everyone else's.
	const agent = { keepAlive: true, maxSockets: Infinity }

	const client = new S3Client({
		endpoint,
		region: AWS_REGION ?? "us-east-1",
		// Passed explicitly, because the SDK's default credential chain ends by calling a cloud provider's metadata address.
		credentials: { accessKeyId: AWS_ACCESS_KEY_ID, secretAccessKey: AWS_SECRET_ACCESS_KEY, sessionToken: AWS_SESSION_TOKEN },
		forcePathStyle: true,
		// Every chunk is authenticated already, and many compatible stores refuse the newer checksum headers.
		requestChecksumCalculation: "WHEN_REQUIRED",
		responseChecksumValidation: "WHEN_REQUIRED",
		requestHandler: { connectionTimeout: 3000, socketTimeout: 30_000, httpAgent: agent, httpsAgent: agent }
	})

	// A bucket with Object Lock refuses a write that has no checksum, and this is the one that every store takes.
	client.middlewareStack.add(
		next => args => {
			const { input } = args

			return next(
				"Body" in input && input.Body instanceof Uint8Array
					? { ...args, input: { ...input, ContentMD5: hash("md5", input.Body, "base64") } }
					: args
			)
		},
		{ step: "initialize" }
	)

	return client
}

export function openS3Store({ endpoint, bucket: Bucket }: { endpoint: string; bucket: string }): ObjectStore {
	const client = connect(endpoint)

	return {
		async put(Key, source) {
			let sourceError: unknown

			const Body = Readable.from(source, { objectMode: false }).once("error", error => (sourceError = error))

			await new Upload({ client, params: { Bucket, Key, Body } }).done().catch((error: unknown) => {
				throw sourceError ?? translate(error)
			})
		},

		// While a slow reader holds a download up, our timeout or the store's closes the connection. Objects never change, so it is resumed.
		async *get(Key, range) {
			for (let start = range?.start ?? 0; start <= (range?.end ?? Infinity);) {
				const askedFrom = start

				try {
					const Range = range || start > 0 ? `bytes=${start}-${range?.end ?? ""}` : undefined

					for await (const piece of (await client.send(new GetObjectCommand({ Bucket, Key, Range }))).Body as Readable) {
						start += piece.length

						yield piece
					}

					return
				} catch (error) {
					// A range that starts past the end holds nothing.
					if (error instanceof S3ServiceException && error.$metadata.httpStatusCode === 416) {
						return
					}

					if (start === askedFrom) {
						rethrow(error)
					}
				}
			}
		},

		async remove(Key, { leaveNoVersion } = {}) {
			const remove = (VersionId?: string): Promise<unknown> => client.send(new DeleteObjectCommand({ Bucket, Key, VersionId }))

			// A retention period, or a policy, may forbid removing a version.
			const removing = leaveNoVersion
				? client
						.send(new HeadObjectCommand({ Bucket, Key }))
						.then(({ VersionId }) => remove(VersionId))
						.catch(() => remove())
				: remove()

			await removing.catch(rethrow)
		},

		async *list(folder) {
			try {
				for await (const page of paginateListObjectsV2({ client }, { Bucket, Prefix: folder && `${folder}/` })) {
					yield* page.Contents?.flatMap(object => object.Key ?? []) ?? []
				}
			} catch (error) {
				rethrow(error)
			}
		},

		// One page holds a thousand. Any more wait for the next sweep.
		async discardUnfinished(before) {
			const { Uploads = [] } = await client.send(new ListMultipartUploadsCommand({ Bucket })).catch(rethrow)

			for (const { Key = "", UploadId } of Uploads) {
				if ((parseStoreKey(Key)?.begunAt ?? before) < before) {
					await client.send(new AbortMultipartUploadCommand({ Bucket, Key, UploadId })).catch(rethrow)
				}
			}
		},

		close: async () => client.destroy()
	}
}
