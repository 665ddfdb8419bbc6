import type { TestServer } from "./server"

/** The keys of a company's objects in the store. */
export async function storedObjects({ server, orgId }: { server: TestServer; orgId: string }) {
	const keys: string[] = []

	for await (const key of server.services.store.list(orgId)) {
		keys.push(key)
	}

	return keys
}
