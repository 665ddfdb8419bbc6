import type { Page } from "@playwright/test"

/** Holds files or folders from this machine over the page, as a drag from the desktop does. Gives the way to let go. */
export async function dragOver(page: Page, files: string[]) {
	const devtools = await page.context().newCDPSession(page)
	const drag = { x: 200, y: 300, data: { items: [], files, dragOperationsMask: 1 } }

	await devtools.send("Input.dispatchDragEvent", { type: "dragEnter", ...drag })
	await devtools.send("Input.dispatchDragEvent", { type: "dragOver", ...drag })

	return () => devtools.send("Input.dispatchDragEvent", { type: "drop", ...drag })
}
