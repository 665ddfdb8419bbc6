import { meanBy, sortBy, sumBy } from "es-toolkit"
import type { Point, Quad } from "@/recognition/engines/engines"

export function widthOf([topLeft, topRight]: Quad): number {
	return Math.hypot(topRight.x - topLeft.x, topRight.y - topLeft.y)
}

export function heightOf([topLeft, , , bottomLeft]: Quad): number {
	return Math.hypot(bottomLeft.x - topLeft.x, bottomLeft.y - topLeft.y)
}

export function aspectOf(quad: Quad): number {
	return widthOf(quad) / heightOf(quad)
}

/** The same shape, read from its next corner clockwise. */
export function turned([a, b, c, d]: Quad): Quad {
	return [b, c, d, a]
}

export function centreOf(quad: Quad): Point {
	return { x: meanBy(quad, point => point.x), y: meanBy(quad, point => point.y) }
}

/** The direction in which the text runs, as a vector of length 1. The median, by length, so that a slanted logo does not count. */
export function directionOf(quads: Quad[]): Point {
	const vectors = quads.map(([from, to]) => ({ x: to.x - from.x, y: to.y - from.y }))
	const mean = Math.atan2(
		sumBy(vectors, vector => vector.y),
		sumBy(vectors, vector => vector.x)
	)

	const offsets = vectors.map(({ x, y }) => ({ offset: Math.asin(Math.sin(Math.atan2(y, x) - mean)), weight: x * x + y * y }))

	let remaining = sumBy(offsets, ({ weight }) => weight) / 2

	const angle = mean + (sortBy(offsets, ["offset"]).find(({ weight }) => (remaining -= weight) <= 0)?.offset ?? 0)

	return { x: Math.cos(angle), y: Math.sin(angle) }
}
