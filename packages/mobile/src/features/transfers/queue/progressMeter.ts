import { throttle } from "es-toolkit/function/throttle"

const SHOWN_EVERY_MS = 200
const SPEED_OVER_MS = 3000

export type Progress = { bytesDone: number; bytesPerSecond: number }

/** Throttles a transport's progress reports, and measures the recent speed. */
export function progressMeter(bytesTotal: number | null, show: (progress: Progress) => void): (bytes: number) => void {
	let samples: { at: number; bytes: number }[] = []

	return throttle((bytes: number) => {
		const at = Date.now()

		samples = samples.filter(sample => at - sample.at < SPEED_OVER_MS && sample.bytes <= bytes)

		const [oldest] = samples

		samples.push({ at, bytes })
		show({
			// An upload counts its form's fields too.
			bytesDone: Math.min(bytes, bytesTotal ?? bytes),
			bytesPerSecond: oldest && at > oldest.at ? ((bytes - oldest.bytes) * 1000) / (at - oldest.at) : 0
		})
	}, SHOWN_EVERY_MS)
}
