import { spawn } from "node:child_process"
import { once } from "node:events"
import { mkdtemp, rm } from "node:fs/promises"
import { createServer, type AddressInfo } from "node:net"
import { tmpdir } from "node:os"
import { join } from "node:path"
import { CreateBucketCommand, PutObjectCommand, DeleteObjectCommand, S3Client } from "@aws-sdk/client-s3"
import { retry } from "es-toolkit"
import { ensureProgram } from "../../../../scripts/programs"

export async function freePorts(count: number) {
	const servers = Array.from({ length: count }, () => createServer().listen(0, "127.0.0.1"))

	await Promise.all(servers.map(server => once(server, "listening")))

	const ports = servers.map(server => (server.address() as AddressInfo).port)

	await Promise.all(servers.map(server => once(server.close(), "close")))

	return ports
}

/** A real SeaweedFS on loopback with one empty bucket. `env` holds the server's settings for it. */
export async function startSeaweed(extraArguments: string[] = []) {
	const folder = await mkdtemp(join(tmpdir(), "bcs-weed-"))
	const portNames = ["filer", "s3", "master", "volume"].flatMap(part => [`${part}.port`, `${part}.port.grpc`])
	const ports = await freePorts(portNames.length)

	const env = {
		S3_ENDPOINT: `http://127.0.0.1:${ports[2]}`,
		S3_BUCKET: "contents",
		AWS_ACCESS_KEY_ID: "test",
		AWS_SECRET_ACCESS_KEY: "test-secret"
	}

	const child = spawn(
		ensureProgram("weed"),
		[
			...["server", `-dir=${folder}`, "-ip=127.0.0.1", "-master.telemetry=false", "-master.peers=none", "-filer", "-s3"],
			...["-s3.port.iceberg=0", "-volume.max=100", "-master.volumeSizeLimitMB=4096", "-volume.minFreeSpace=0"],
			...[`-filer.localSocket=${folder}/filer.sock`, `-s3.localSocket=${folder}/s3.sock`],
			...portNames.map((name, index) => `-${name}=${ports[index]}`),
			...extraArguments
		],
		{ cwd: folder, env: { ...process.env, ...env, TMPDIR: folder }, stdio: "ignore" }
	)

	await once(child, "spawn")

	const exited = once(child, "exit")

	async function stop() {
		child.kill("SIGKILL")

		await exited
		await rm(folder, { recursive: true, force: true })
	}

	const client = new S3Client({
		endpoint: env.S3_ENDPOINT,
		region: "us-east-1",
		forcePathStyle: true,
		credentials: { accessKeyId: env.AWS_ACCESS_KEY_ID, secretAccessKey: env.AWS_SECRET_ACCESS_KEY }
	})

	const patiently = (call: () => Promise<unknown>) => retry(call, { retries: 200, delay: 200 })
	const probe = { Bucket: env.S3_BUCKET, Key: "probe" }

	try {
		await patiently(() => client.send(new CreateBucketCommand({ Bucket: env.S3_BUCKET })))

		// The gateway answers before there is a volume to write to.
		await patiently(() => client.send(new PutObjectCommand({ ...probe, Body: "probe" })))
		await client.send(new DeleteObjectCommand(probe))
	} catch (error) {
		await stop()

		throw error
	}

	return { env, client, filerUrl: `http://127.0.0.1:${ports[0]}`, pid: child.pid as number, stop }
}
