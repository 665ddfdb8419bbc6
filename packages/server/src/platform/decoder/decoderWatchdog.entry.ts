import { workerData as serverPid } from "node:worker_threads"
import { MAX_PROCESS_BYTES } from "./limits"

// A thread of its own, because a hostile file can keep the main one inside native code. V8's heap limit would not count that memory.
setInterval(() => {
	if (process.memoryUsage.rss() > MAX_PROCESS_BYTES || process.ppid !== serverPid) {
		process.kill(process.pid, "SIGKILL")
	}
}, 100)
