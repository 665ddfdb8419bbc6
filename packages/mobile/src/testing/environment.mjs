import http from "node:http"
import NativeEnvironment from "@react-native/jest-preset/jest/react-native-env.js"
import { tsImport } from "tsx/esm/api"

// Other people's devices and the network. Loaded here, outside the tests' sandbox, where fetch is still Node's.
const company = tsImport("../../../../e2e/support/company.ts", import.meta.url)
const lines = tsImport("../../../server/src/testing/line.ts", import.meta.url)

// Node fails a request on a kept connection that has just been closed, where a phone would open another.
http.globalAgent = new http.Agent({ keepAlive: false })

export default class Environment extends NativeEnvironment {
	async setup() {
		const [{ createAdmin, serverUrl }, { startLine }] = await Promise.all([company, lines, super.setup()])

		this.global.outside = { startCompany: createAdmin, startLine: () => startLine(serverUrl()) }
	}
}
