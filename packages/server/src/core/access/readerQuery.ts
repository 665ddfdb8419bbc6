import type { Expression } from "kysely"
import type { Viewer } from "@/platform/context"
import { lookUp, type SqlTypes } from "@/platform/database/batched"
import { forLookUps } from "@/platform/database/connect"
import type { Db } from "@/platform/database/db"
import { precompiled, type Statement } from "@/platform/database/prepared"
import type { Reader } from "./access"

type ViewerForm = Pick<Viewer, "role" | "marksLocked">
type ViewerValues = Omit<Viewer, keyof ViewerForm | "opened">

const VIEWER_TYPES: SqlTypes<ViewerValues> = { orgId: "uuid", userId: "uuid", principalIds: "uuid[]", rootFolderId: "uuid" }

function valuesOf({ orgId, userId, principalIds, rootFolderId }: Viewer): ViewerValues {
	return { orgId, userId, principalIds, rootFolderId }
}

function formOf({ role, marksLocked }: Viewer): ViewerForm {
	return { role, marksLocked }
}

/** `precompiled`, for a page of an index that is read with a member's rights. */
export function readerQuery<Values extends object, Row, Form = void>(
	build: (reader: Reader, values: Values, form: Form) => Statement<Row>
): (reader: Reader, values: Values, form: Form) => Promise<Row[]> {
	const run = precompiled((db: Db, values: ViewerValues & Values, [viewer, form]: [ViewerForm, Form]) =>
		build({ db, caller: { ...values, ...viewer } }, values, form)
	)

	return ({ db, caller }, values, form) => run(forLookUps(db), Object.assign(valuesOf(caller), values), [formOf(caller), form])
}

/** `lookUp`, with a member's rights. Whatever changes the statement's text belongs in `form`. */
export function readerLookUp<Values extends object, Row, Form = void>(
	types: SqlTypes<Values>,
	build: (reader: Reader, values: Values, form: Form) => Expression<Row>
): (reader: Reader, values: Values, form: Form) => Promise<Readonly<Row> | undefined> {
	const forms = new Map<string, ReturnType<typeof lookUp<ViewerValues & Values, Row>>>()

	return ({ db, caller }, values, form) => {
		const viewer = formOf(caller)
		const key = JSON.stringify([viewer, form])

		const find =
			forms.get(key) ??
			lookUp<ViewerValues & Values, Row>({ ...VIEWER_TYPES, ...types } as SqlTypes<ViewerValues & Values>, (on, placeholders) =>
				build({ db: on, caller: { ...placeholders, ...viewer } }, placeholders, form)
			)

		forms.set(key, find)

		return find(db, Object.assign(valuesOf(caller), values))
	}
}
