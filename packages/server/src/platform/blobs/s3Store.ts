import { Readable } from "node:stream"
import {
	AbortMultipartUploadCommand,
	DeleteObjectCommand,
	GetObjectCommand,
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

	return new S3Client({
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

		async *get(Key, range) {
			try {
				const { Body } = await client.send(
					new GetObjectCommand({ Bucket, Key, Range: range && `bytes=${range.start}-${range.end}` })
				)

				yield* Body as Readable
			} catch (error) {
				// A range that starts past the end holds nothing.
				if (!(error instanceof S3ServiceException && error.$metadata.httpStatusCode === 416)) {
					rethrow(error)
				}
			}
		},

		async remove(Key) {
			await client.send(new DeleteObjectCommand({ Bucket, Key })).catch(rethrow)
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
