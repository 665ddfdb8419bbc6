import type { Writable } from "node:stream"
import { returnBlock } from "./spareBlocks"

/** False when the target has gone. An HTTP reply whose connection closes may never call back. */
function written(target: Writable, bytes: Buffer): Promise<boolean> {
	return new Promise(resolve => {
		const gone = (): void => resolve(false)

		target.once("close", gone).write(bytes, error => {
			target.off("close", gone)
			resolve(!error && !target.destroyed)
		})
	})
}

/** Ends the target after the last block, and destroys it if one cannot be read. A target that goes away is no error. */
export async function sendBlocks(first: IteratorResult<Buffer>, rest: AsyncGenerator<Buffer>, target: Writable): Promise<void> {
	try {
		for (let block = first; !block.done; block = await rest.next()) {
			if (target.destroyed || !(await written(target, block.value))) {
				return void target.destroy()
			}

			returnBlock(block.value)
		}

		target.end()
	} catch (error) {
		target.destroy()

		throw error
	} finally {
		await rest.return(undefined)
	}
}
