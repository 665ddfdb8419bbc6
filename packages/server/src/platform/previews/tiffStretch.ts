const X_RESOLUTION = 282
const Y_RESOLUTION = 283
const ENTRY_BYTES = 12

/** How many times taller than wide a page's pixels are: about 2 in a fax of 204 by 98 dpi. sharp reports only one of the two resolutions. */
export function tiffStretch(bytes: Buffer, pageIndex: number): number {
	const view = new DataView(bytes.buffer, bytes.byteOffset, bytes.length)
	const isLittleEndian = bytes.toString("latin1", 0, 2) === "II"
	const short = (at: number): number => view.getUint16(at, isLittleEndian)
	const long = (at: number): number => view.getUint32(at, isLittleEndian)

	// BigTIFF is laid out differently, and no fax writes it.
	if (short(2) !== 42) {
		return 1
	}

	let directory = long(4)

	for (let page = 0; page < pageIndex; page++) {
		directory = long(directory + 2 + short(directory) * ENTRY_BYTES)
	}

	function resolution(tag: number): number {
		const entries = Array.from({ length: short(directory) }, (_, index) => directory + 2 + index * ENTRY_BYTES)
		const entry = entries.find(at => short(at) === tag)
		const fraction = entry && long(entry + 8)

		return fraction && fraction + 8 <= bytes.length ? long(fraction) / long(fraction + 4) : NaN
	}

	const stretch = resolution(X_RESOLUTION) / resolution(Y_RESOLUTION)

	// Anything further from square is a resolution that is missing or wrongly written.
	return stretch >= 1 / 4 && stretch <= 4 ? stretch : 1
}
