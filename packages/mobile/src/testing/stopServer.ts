export default function stopServer() {
	return (globalThis as unknown as { stopServer: () => Promise<void> }).stopServer()
}
