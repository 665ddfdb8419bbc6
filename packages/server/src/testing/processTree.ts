import { execFileSync } from "node:child_process"
import { existsSync, readFileSync } from "node:fs"

/** A process and all that descend from it, with their resident memory. */
export function processTree(root: number) {
	const all = execFileSync("ps", ["-A", "-o", "pid=,ppid=,rss=,comm="], { encoding: "utf8" })
		.trim()
		.split("\n")
		.map(line => line.trim().split(/\s+/))
		.map(([pid, parent, kib, name]) => ({
			pid: Number(pid),
			parent: Number(parent),
			megabytes: Number(kib) / 1024,
			name: String(name)
		}))

	const tree = all.filter(({ pid }) => pid === root)

	for (const member of tree) {
		tree.push(...all.filter(({ parent }) => parent === member.pid))
	}

	return tree
}

/** The processor time that these processes and their finished children have used. It is zero where there is no /proc. */
export function cpuSeconds(pids: number[]) {
	const ticks = pids
		.map(pid => `/proc/${pid}/stat`)
		.filter(path => existsSync(path))
		.flatMap(path => readFileSync(path, "utf8").split(") ").at(-1)?.split(" ").slice(11, 15) ?? [])

	return ticks.reduce((sum, count) => sum + Number(count), 0) / 100
}

/** How far the resident memory of a server's own processes, without its database, rose above its start while `work` ran, in MB. */
export async function memoryGrowth(root: number, work: () => Promise<unknown>) {
	const now = () => processTree(root).reduce((sum, { name, megabytes }) => sum + (name.includes("postgres") ? 0 : megabytes), 0)
	const before = now()
	let peak = before

	const sampling = setInterval(() => (peak = Math.max(peak, now())), 200)

	await work().finally(() => clearInterval(sampling))

	return Math.max(peak, now()) - before
}
