import { bestListing } from "./offlineListing"

const BY_NAME = { sort: "name", direction: "asc" }
const LARGEST = { sort: "size", direction: "desc" }

const file = (name, size) => ({ kind: "file", id: name, name, size })
const folder = name => ({ kind: "folder", id: name, name })
const listing = (items, facts) => ({ items, hasMore: false, savedAt: 1, order: BY_NAME, ...facts })

test("the newest listing is taken, whatever its order, with folders first", () => {
	const items = [folder("z"), file("a", 1), file("b", 2)]
	const older = listing([file("deleted", 9)], { order: LARGEST, savedAt: 0 })

	expect(bestListing([older, listing(items)], LARGEST)).toEqual({ items: [items[0], items[2], items[1]], hasMore: false })
})

test("the first pages of another order come last, and say that there is more", () => {
	const part = listing([folder("z"), file("a", 1)], { hasMore: true, savedAt: 2 })
	const largest = listing([file("big", 9)], { hasMore: true, order: LARGEST })

	expect(bestListing([part, largest], LARGEST).items).toEqual(largest.items)
	expect(bestListing([part], LARGEST).hasMore).toBe(true)
	expect(bestListing([part], LARGEST, "folder")).toEqual({ items: [folder("z")], hasMore: false })
})
