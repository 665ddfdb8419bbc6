import { createHash, type Hash } from "node:crypto"
import { openRun, sealRun, type Run } from "./format"
import { readFiles, writeFiles, type SmallFiles } from "./smallFileTasks"

/** One upload's `hash` tasks must run in order and in one thread, which holds the hash until `digest` takes it. */
export type CipherTask =
	| { kind: "seal" | "open"; run: Run; bytes: Uint8Array }
	| { kind: "hash"; objectKey: string; bytes: Uint8Array }
	| { kind: "digest"; objectKey: string }
	| ({ kind: "writeFiles" | "readFiles" } & SmallFiles)

const hashes = new Map<string, Hash>()

/** A task owns its bytes. `hash` gives them back unchanged. */
export function runTask(task: CipherTask): Uint8Array | Promise<Uint8Array> {
	switch (task.kind) {
		case "seal":
			return sealRun(task.run, task.bytes)

		case "open":
			return openRun(task.run, task.bytes)

		case "writeFiles":
			return writeFiles(task)

		case "readFiles":
			return readFiles(task)

		case "hash":
			hashes.set(task.objectKey, (hashes.get(task.objectKey) ?? createHash("sha256")).update(task.bytes))

			return task.bytes

		case "digest": {
			const hash = hashes.get(task.objectKey)

			hashes.delete(task.objectKey)

			return hash?.digest() ?? new Uint8Array()
		}
	}
}
