import { startBuiltServer } from "../../packages/server/src/testing/builtServer"

/** One real server for the run. It trusts loopback as a proxy, so a test picks its address with a header. */
export default async function startServer() {
	const { url, dataDir, stop } = await startBuiltServer({ PROCESSES: "1", TRUSTED_PROXIES: "127.0.0.1" })

	Object.assign(process.env, { E2E_URL: url, E2E_DATA_DIR: dataDir })

	return stop
}
