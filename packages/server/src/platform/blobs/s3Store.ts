import { Readable } from "node:stream"
import { DeleteObjectCommand, GetObjectCommand, NoSuchKey, paginateListObjectsV2, S3Client } from "@aws-sdk/client-s3"
import { Upload } from "@aws-sdk/lib-storage"
import { ApiError } from "@bcs/shared/errors"
import { DamagedObjectError } from "./damage"
import type { ObjectStore } from "./objectStore"

export function openS3Store({ endpoint, bucket: Bucket }: { endpoint: string; bucket: string }): ObjectStore {
	const client = new S3Client({
		endpoint,
		region: process.env.AWS_REGION ?? "us-east-1",
		credentials: { accessKeyId: process.env.AWS_ACCESS_KEY_ID ?? "", secretAccessKey: process.env.AWS_SECRET_ACCESS_KEY ?? "" },
		forcePathStyle: true,
		requestChecksumCalculation: "WHEN_REQUIRED",
		responseChecksumValidation: "WHEN_REQUIRED"
	})

	return {
		async put(Key, source) {
			let sourceError: unknown

			const Body = Readable.from(source).once("error", error => (sourceError = error))

			await new Upload({ client, params: { Bucket, Key, Body } }).done().catch(error => {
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
				throw translate(error)
			}
		},

		async remove(Key) {
			await client.send(new DeleteObjectCommand({ Bucket, Key })).catch(error => Promise.reject(translate(error)))
		},

		async *list(folder) {
			try {
				for await (const page of paginateListObjectsV2({ client }, { Bucket, Prefix: folder && `${folder}/` })) {
					yield* page.Contents?.flatMap(object => object.Key ?? []) ?? []
				}
			} catch (error) {
				throw translate(error)
			}
		},

		close: async () => client.destroy()
	}
}

function translate(cause: unknown): Error {
	return cause instanceof NoSuchKey
		? new DamagedObjectError("it is missing", { cause })
		: Object.assign(new ApiError("unavailable"), { cause })
}
