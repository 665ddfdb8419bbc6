import { execFile } from "node:child_process"
import { randomUUID } from "node:crypto"
import { promisify } from "node:util"
import NativeEnvironment from "@react-native/jest-preset/jest/react-native-env"
import { Client } from "../../../server/src/testing/client"
import { startLine } from "../../../server/src/testing/line"

// Other people's devices and the network. They are loaded here, outside the tests' sandbox, where fetch is still Node's.

const { url, command, env, scratch } = JSON.parse(process.env.TEST_SERVER ?? "{}")

async function inviteCompany() {
	const email = `${randomUUID()}@example.co.jp`
	const options = ["--name", "Sakura Trading", "--admin-email", email, "--language", "en", "--json"]
	const { stdout } = await promisify(execFile)(process.execPath, [command, "org", "create", ...options], { env })

	return new Client(url, email).join(JSON.parse(stdout).invitationToken, "Taro")
}

const world = { serverUrl: url as string, scratch: scratch as string, startCompany: inviteCompany, startLine: () => startLine(url) }

declare global {
	var outside: typeof world
}

export default class Environment extends NativeEnvironment {
	async setup() {
		await super.setup()

		this.global.outside = world
	}
}
