import { compareNames, fetchLastAuthor } from "@/features/files/files.queries"
import type { LocalFile } from "@/lib/device/localFile"
import { someNames } from "@/lib/i18n/format"
import { t } from "@/lib/i18n/i18n"
import { useSession } from "@/lib/session/session.store"
import { confirm } from "@/ui/overlay/dialogs"

/** The files to upload: all of them, unless some would replace what a colleague last saved and the member then declines. */
export async function askBeforeReplacing(folderId: string, files: LocalFile[]): Promise<LocalFile[]> {
	const comparisons = await compareNames(
		folderId,
		files.map(({ name }) => name)
	)
	const authors = new Map<string, string>()

	for (const { path, id, isVoucher } of comparisons) {
		// A voucher's replacement is asked about anyway, for its reason.
		const author = id && !isVoucher && (await fetchLastAuthor(id))

		if (author && author.id !== useSession.getState().session?.userId) {
			authors.set(path, author.displayName)
		}
	}

	const replacesAll =
		authors.size === 0 ||
		(await confirm({
			title: t("files.replace.colleagues", { count: authors.size }),
			message: t("files.replace.colleaguesHint", {
				names: someNames(Array.from(authors, ([name, person]) => t("files.replace.savedBy", { name, person })))
			}),
			confirmLabel: t("files.replace.confirm"),
			cancelLabel: t("files.replace.skip")
		}))

	return replacesAll ? files : files.filter(({ name }) => !authors.has(name))
}
