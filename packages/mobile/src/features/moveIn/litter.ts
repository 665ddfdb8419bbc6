const LITTER = [
	/^(Thumbs\.db|ehthumbs(_vista)?\.db|desktop\.ini|\$RECYCLE\.BIN|System Volume Information)$/i,
	/^(\.DS_Store|\._.+|\.localized|Icon\r|__MACOSX|\.AppleDouble|\.Spotlight-V100|\.Trashes|\.fseventsd|\.TemporaryItems)$/,
	// What Office and LibreOffice leave beside an open document.
	/^(~\$.+|~WR[A-Z]\d+\.tmp|\.~lock\..+#)$/,
	// Thumbnails on Synology's and QNAP's file servers.
	/^(@eaDir|\.@__thumb)$/
]

/** The path of the file or folder that makes this one the system's litter, if any does. */
export function litterIn(path: string): string | undefined {
	const names = path.split("/")
	const index = names.findIndex(name => LITTER.some(pattern => pattern.test(name)))

	return index < 0 ? undefined : names.slice(0, index + 1).join("/")
}
