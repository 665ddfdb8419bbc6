import type { ByteSource } from "./objectStore"
import { takeBlock } from "./spareBlocks"

export type Block = { bytes: Buffer; index: number; last: boolean }

type Options = {
	/** A piece that is exactly one block becomes that block without a copy. */
	adopt?: boolean
	/** Called with each piece once all of it has been copied. */
	onCopied?: (piece: Buffer) => void
}

/** Regroups a source into blocks of `size` bytes and a last one that may be shorter. An empty source gives one empty block. */
export async function* inBlocks(source: ByteSource, size: number, { adopt, onCopied }: Options = {}): AsyncGenerator<Block> {
	const used: Buffer[] = []
	let pieces: Buffer[] = []
	let length = 0
	let index = 0

	function joined(): Buffer {
		if (adopt && pieces.length === 1 && pieces[0]?.buffer.byteLength === length) {
			return pieces[0]
		}

		const block = length === size ? takeBlock().subarray(0, length) : Buffer.allocUnsafe(length)

		pieces.reduce((offset, piece) => offset + piece.copy(block, offset), 0)
		used.splice(0).forEach(piece => onCopied?.(piece))

		return block
	}

	for await (const piece of source) {
		for (let taken = 0; taken < piece.length;) {
			// Only a further byte shows that a full block is not the last.
			if (length === size) {
				yield { bytes: joined(), index: index++, last: false }

				pieces = []
				length = 0
			}

			const part = piece.subarray(taken, taken + size - length)

			pieces.push(part)
			length += part.length
			taken += part.length
		}

		if (onCopied) {
			used.push(piece)
		}
	}

	yield { bytes: joined(), index, last: true }
}
