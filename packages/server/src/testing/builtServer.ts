import { mkdtemp, rm } from "node:fs/promises"
import { tmpdir } from "node:os"
import { join } from "node:path"
import { commandWith, type Settings } from "./command"
import { freePorts } from "./seaweed"

/** `bcs serve` as an operator runs it: default settings, and its own private cluster in a new data folder. */
export async function startBuiltServer(settings: Settings = {}) {
	const dataDir = await mkdtemp(join(tmpdir(), "bcs-built-"))
	const [port] = await freePorts(1)
	const bcs = commandWith({ DATA_DIR: dataDir, PORT: String(port), ...settings })
	const removeData = () => rm(dataDir, { recursive: true, force: true })
	const server = await bcs.serve().catch((error: unknown) => removeData().then(() => Promise.reject(error)))

	return { ...bcs, ...server, dataDir, stop: () => server.stop().then(removeData) }
}
