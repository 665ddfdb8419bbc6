import { clamp, orderBy, sumBy, uniqBy } from "es-toolkit"
import type { DocumentType, VoucherReading } from "@/platform/decoder/results"
import type { Row } from "@/recognition/layout/rows"
import { agreedIn, choose, type Choice } from "./choice"
import { compact } from "./labels"
import { nameLinesIn, type NameLine } from "./nameLines"
import { coreOf, LEGAL_FORM, spellingIn, unmarked } from "./names"
import { endsInBranch, isBranchAlone, TRADE_NAME } from "./nameWords"
import { isMarkedAsAddressee, isOwnCompany, isUnder } from "./parties"
import { readName, spellingOf, type Name } from "./readName"

export type Counterparty = Choice<string> & { role: VoucherReading["counterpartyRole"] }

type Scene = { lines: NameLine[]; names: Name[]; isTill: boolean; isAddressed: boolean }

/** `source` is the name before it was respelled. */
type Rated = Name & { score: number; source: Name }

const PROPOSE = 1.5
const OFFER = 1
const MAX_CLOSE_READINGS = 3

const isLogo = (line: NameLine): boolean => line.isInHeading && line.isLarge

/** Another line that has the same name in it. */
function echoOf(found: Name, names: Name[]): Name | undefined {
	return names.find(other => other !== found && other.name.length >= found.name.length - 1 && spellingIn(other.name, found.name))
}

/** What speaks for a line being the other party's name, and what against. */
const SIGNS: ((found: Name, scene: Scene) => number | false)[] = [
	({ name }, { isTill }) => LEGAL_FORM.test(name) && (isTill ? 2.5 : 6),
	({ isInHeading, index, size }, { isTill }) => isTill && isInHeading && 2.5 - 0.3 * index + 2 * clamp(Math.log2(size), -0.5, 1),
	({ name }, { isAddressed }) => isAddressed && !LEGAL_FORM.test(name) && TRADE_NAME.test(name) && 2,
	// Addressees are candidates only on the company's own documents.
	({ isAddressee }) => isAddressee && 4,
	({ contact }, { isTill }) => (isTill ? Math.min(contact, 1.5) : 1.5 * contact),
	// A letter is signed above its sender's address. What a till prints above a phone number at its foot is seldom the shop.
	({ contact, isInHeading }, { isTill, isAddressed }) => contact > 0 && (!isTill || (isAddressed && !isInHeading)) && 1,
	({ isBrand, isInHeading, contact }, { isTill }) => isTill && isBrand && (isInHeading || contact > 0) && 3,
	(found, { names }) => echoOf(found, names) !== undefined && 2,
	// A slogan stands over the logo.
	(found, { lines }) =>
		!isLogo(found) && !found.isBrand && lines.some(line => isLogo(line) && line.size > 1.5 && line.index > found.index) && -2,
	// A till goes on from its address to the building, and a letter from its sender to a department or a person.
	({ name, isUnderAddress }, { isTill, isAddressed }) => isTill && !isAddressed && isUnderAddress && !LEGAL_FORM.test(name) && -1.5,
	({ name, piece }, { names, isTill }) =>
		!isTill && !LEGAL_FORM.test(name) && names.some(other => isUnder(other.piece, piece, 2)) && -2.5,
	({ name }) => isBranchAlone(name) && -6,
	// Under a logo, a branch is often named without its chain. Only a long line has room for both.
	({ name, index, isBrand }, { lines }) =>
		!isBrand && endsInBranch(name) && !name.includes(" ") && lines.some(line => line.index < index) && (name.length < 12 ? -3 : -1),
	({ name }) => !LEGAL_FORM.test(name) && /[,、]|[.・].*[.・]/.test(name) && -2,
	({ name, isBrand }) => !isBrand && compact(coreOf(name)).length < 3 && -1.5
]

/** A logo's lettering misleads recognition. The same name in plain print is spelled better. */
function respelled(found: Name, names: Name[]): Name {
	const echo = found.looks && isLogo(found) && !found.isBrand ? echoOf(found, names) : undefined
	const name = echo && echo.size < found.size && spellingIn(echo.name, found.name)
	const spelling = name && (echo.isBrand ? "sure" : spellingOf(name, echo.looks, "plain"))

	return name && spelling === "sure" ? { ...found, name, spelling } : found
}

function ranked(scene: Scene): Rated[] {
	const rated = scene.names.map(source => ({
		...respelled(source, scene.names),
		source,
		score: sumBy(SIGNS, sign => sign(source, scene) || 0)
	}))

	return orderBy(rated, ["score"], ["desc"])
}

/** Close reading is slow. It goes down the ranks until it comes to a name that is sure. */
async function readLeaders(scene: Scene, isCandidate: (name: Name) => boolean): Promise<Scene> {
	const done = new Set<Name["piece"]>()

	let { names } = scene

	for (let round = 0; round < MAX_CLOSE_READINGS; round++) {
		const leader = ranked({ ...scene, names }).find(({ piece, spelling }) => !done.has(piece) || spelling === "sure")

		if (!leader || done.has(leader.piece) || leader.score < PROPOSE) {
			break
		}

		for (const name of [leader.source, echoOf(leader.source, names)].filter(name => name !== undefined)) {
			const closer = await readName(name, 3)

			done.add(name.piece)
			names = names.flatMap(other => (other !== name ? [other] : closer && isCandidate(closer) ? [closer] : []))
		}
	}

	return { ...scene, names }
}

/** A till prints its name in several places, and any that is sure will do. Elsewhere the runner-up is another party. */
function chooseAmong(names: Rated[], isTill: boolean): Choice<string> {
	const legible = uniqBy(
		names.filter(({ spelling }) => spelling !== "garbled"),
		({ name, spelling }) => `${spelling} ${isTill ? name : unmarked(coreOf(name))}`
	)

	const mayPropose = ({ spelling }: Rated): boolean => spelling === "sure" && (isTill || names[0]?.spelling === "sure")
	const candidates = legible.map(found => ({ value: found.name, score: mayPropose(found) ? found.score : Math.min(found.score, OFFER) }))
	const { value, alternatives } = choose(candidates, { propose: PROPOSE, lead: isTill ? 0 : 0.5, offer: OFFER })

	// Beside a name that is proposed, the rest of a heading is its branch or its slogan.
	const rivals = legible.filter(found => found.isBrand || LEGAL_FORM.test(found.name) || (isLogo(found) && found.spelling === "sure"))

	return { value, alternatives: alternatives.filter(name => value === null || rivals.some(rival => rival.name === name)) }
}

async function counterpartyIn(rows: Row[], isReceipt: boolean, ownNames?: string[]): Promise<Counterparty> {
	const lines = nameLinesIn(rows)
	const glanced = (await Promise.all(lines.map(line => readName(line, 1)))).filter(name => name !== undefined)
	const isOwn = ({ name }: Name): boolean => isOwnCompany(name, ownNames)
	const page = { lines, isAddressed: rows.some(row => row.pieces.some(({ text }) => isMarkedAsAddressee(text))) }
	const [issuer] = ranked({ ...page, isTill: isReceipt, names: glanced.filter(name => !name.isAddressee) })
	const isToAnotherCompany = glanced.some(found => found.isAddressee && LEGAL_FORM.test(found.name) && !isOwn(found))
	const isIssuedByUs = issuer !== undefined && isOwn(issuer) && (issuer.contact > 0 || isToAnotherCompany)
	const isTill = isReceipt && !isIssuedByUs

	// On the company's own document the other party is the addressee, with an honorific or without.
	const isCandidate = (name: Name): boolean =>
		!isOwn(name) && (isIssuedByUs ? name.isAddressee || LEGAL_FORM.test(name.name) : !name.isAddressee)

	const names = ranked(await readLeaders({ ...page, isTill, names: glanced.filter(isCandidate) }, isCandidate))
	const choice = chooseAmong(names, isTill)
	const isBrand = names.some(({ name, isBrand }) => name === choice.value && isBrand && !LEGAL_FORM.test(name))

	return { ...choice, role: isIssuedByUs ? "addressee" : isBrand ? "brand" : undefined }
}

/** The other party: a shop's heading on a till receipt, the issuer of any other document, or the addressee of the company's own. */
export async function findCounterparty(readings: Row[][], type: DocumentType | null, ownNames?: string[]): Promise<Counterparty> {
	const tried: Counterparty[] = []

	for (const rows of readings) {
		if (tried.every(({ value }) => value === null)) {
			tried.push(await counterpartyIn(rows, type === "receipt" || type === null, ownNames))
		}
	}

	return { ...agreedIn(tried), role: tried.findLast(({ role }) => role)?.role }
}
