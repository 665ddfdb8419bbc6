export type KeyPress = {
	/** Such as "ArrowDown" or "Enter". Letters are in lower case. */
	key: string
	/** The key is being held down. */
	repeat: boolean
	/** When it was pressed, by `performance.now()`. A busy screen hears of it later. */
	at: number
	/** What has the keyboard's focus. */
	on: "field" | "control" | "page"
}

/** Calls `onKey` until the returned function is called. A key that it answers with true does nothing else. Only a browser reports keys. */
export function watchKeys(_onKey: (press: KeyPress) => boolean): () => void {
	return () => {}
}
