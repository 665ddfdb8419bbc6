import cluster from "node:cluster"
import { Command, Option } from "commander"
import { issueSetupLink } from "@/features/accounts/createOrganisation"
import { watchForAlerts } from "@/features/alerts/detectAlerts"
import { jobs } from "@/features/jobs"
import { checkStore } from "@/platform/installation/checkStore"
import { reasonToKeepBytes } from "@/platform/installation/deletionGuard"
import { confirmPairing, MISMATCHES } from "@/platform/installation/installation"
import { startWorkers } from "@/platform/jobs/workers"
import { OperatorError } from "@/platform/operatorError"
import type { Services } from "@/platform/services"
import { forkListeners, listen, type Running } from "./apiProcesses"
import { withInstallation } from "./installation"
import { stopSignal } from "./stopSignal"

type Options = { only?: "api" | "workers" }

async function checkContents(services: Services): Promise<void> {
	const reason = await reasonToKeepBytes(services)

	if (reason === MISMATCHES.foreign) {
		throw new OperatorError(reason)
	}

	await checkStore(services.store)

	if (reason) {
		console.error(`${reason} Meanwhile no stored bytes are deleted.`)
	}
}

async function announce(services: Services): Promise<void> {
	const setupLink = await issueSetupLink(services)

	console.log(`Business Cloud Storage is running at ${services.config.publicUrl}/app/`)

	if (setupLink) {
		console.log(`\nOpen this link to create your company and its administrator. It works once:\n\n  ${setupLink}\n`)
	}
}

async function serve(services: Services, { only }: Options, stopping: Promise<unknown>): Promise<void> {
	const running: Running[] = []

	// The queue drops some promises during a long outage of the database. Its workers start again by themselves.
	process.on("unhandledRejection", err => services.log.error({ err }, "a background task failed"))

	await checkContents(services)

	if (only !== "workers") {
		running.push(await (services.config.processes > 1 ? forkListeners(services) : listen(services)))
	}

	if (only !== "api") {
		running.push(await startWorkers(services, jobs), watchForAlerts(services))
	}

	await (only === "workers" ? console.log("Business Cloud Storage is running its workers.") : announce(services))
	await stopping

	services.log.info("stopping")

	await Promise.all(running.map(part => part.stop()))
	await confirmPairing(services).catch((err: unknown) => services.log.warn({ err }, "the contents could not be reached"))
}

async function serveAsChild(services: Services, stopping: Promise<unknown>): Promise<void> {
	const api = await listen(services)

	await stopping
	await api.stop()
}

export const serveCommand = new Command("serve")
	.description("migrate, then run the API, the browser app and the workers")
	.addOption(new Option("--only <part>", "run one part, with the other in another process").choices(["api", "workers"]))
	.action((options: Options) => {
		const stopping = stopSignal()

		return withInstallation(services => (cluster.isPrimary ? serve(services, options, stopping) : serveAsChild(services, stopping)))
	})
