import { readdirSync, readFileSync, writeFileSync } from "node:fs"
import { join } from "node:path"
import { brotliCompressSync } from "node:zlib"

/** Writes a Brotli copy beside each large file, which the server sends in place of compressing at each request. */
export function precompress(build: string): void {
	for (const name of readdirSync(build, { recursive: true, encoding: "utf8" }).filter(path => /\.(js|css|ttf)$/.test(path))) {
		writeFileSync(join(build, `${name}.br`), brotliCompressSync(readFileSync(join(build, name))))
	}
}
