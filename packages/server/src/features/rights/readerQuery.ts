import type { Viewer } from "@/platform/context"
import type { Db } from "@/platform/database/db"
import { precompiled, type Statement } from "@/platform/database/prepared"
import type { Reader } from "./access"

/** `precompiled`, for a query that runs with a member's rights. */
export function readerQuery<Values extends object, Row, Form = void>(
	build: (reader: Reader, values: Values, form: Form) => Statement<Row>
): (reader: Reader, values: Values, form: Form) => Promise<Row[]> {
	const run = precompiled((db: Db, values: Omit<Viewer, "role"> & Values, [role, form]: [Viewer["role"], Form]) =>
		build({ db, caller: { ...values, role } }, values, form)
	)

	return ({ db, caller: { orgId, userId, principalIds, rootFolderId, role } }, values, form) =>
		run(db, { orgId, userId, principalIds, rootFolderId, ...values }, [role, form])
}
