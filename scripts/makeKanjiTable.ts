// Writes packages/shared/src/rules/kanjiVariants.ts from Debian's unicode-data and skkdic-extra: `tsx scripts/makeKanjiTable.ts [/usr/share]`.
// Stored text is folded with this table, so a change to it needs a migration that asks for the text to be folded again.
import { execFileSync } from "node:child_process"
import { readFileSync, writeFileSync } from "node:fs"
import { join } from "node:path"
import { chunk, groupBy, intersection, uniq } from "es-toolkit"

const share = process.argv[2] ?? "/usr/share"
const OUTPUT = join(import.meta.dirname, "../packages/shared/src/rules/kanjiVariants.ts")

function characterAt(hex: string): string {
	return String.fromCodePoint(parseInt(hex, 16))
}

function charactersIn(value: string): string[] {
	return Array.from(value.matchAll(/U\+(\w+)/g), ([, hex = ""]) => characterAt(hex))
}

function unihan(file: string, field: string): Map<string, string> {
	const text = execFileSync("bzcat", [join(share, `unicode/Unihan_${file}.txt.bz2`)], { encoding: "utf8", maxBuffer: 2 ** 26 })
	const lines = text.matchAll(new RegExp(`^U\\+(\\w+)\\t${field}\\t(.*)$`, "gm"))

	return new Map(Array.from(lines, ([, hex = "", value = ""]) => [characterAt(hex), value]))
}

const joyo = unihan("OtherMappings", "kJoyoKanji")
const jinmeiyo = unihan("OtherMappings", "kJinmeiyoKanji")
const inJisX0208 = unihan("OtherMappings", "kJis0")
const japanese = new Map([...unihan("IRGSources", "kIRG_JSource"), ...unihan("OtherMappings", "kIBMJapan")])
const radicals = unihan("IRGSources", "kRSUnicode")
const readings = { on: unihan("Readings", "kJapaneseOn"), kun: unihan("Readings", "kJapaneseKun") }

/** The sources relate each of these to a standard kanji, but it is a different word: 几帳面 is not written with 机. */
const DIFFERENT_WORDS = "几做牠抂涸縲戝蹤鬻摧畸犇抒廛儼驩哥睿醋沪炁嘿陦峒旂聚亼囗冫崗颱蹈逕乚𠄞𠄟𠄠𠄐𡆤𬂛"

const folds = new Map<string, string>()

/** In a government list in its own right. No two of these are ever folded together. */
function isStandard(kanji: string): boolean {
	return [joyo, jinmeiyo].some(list => {
		const entry = list.get(kanji)

		return entry !== undefined && charactersIn(entry).every(listed => listed.normalize("NFKC") === kanji)
	})
}

/** The dictionaries also relate kanji that only stand in for each other. Those are read differently. */
function isReadAlike(variant: string, standard: string): boolean {
	return Object.values(readings).every(table => {
		const [ours, theirs] = [table.get(variant), table.get(standard)]

		return !ours || !theirs || intersection(ours.split(" "), theirs.split(" ")).length > 0
	})
}

function radicalOf(kanji: string): string | undefined {
	return radicals.get(kanji)?.split(".")[0]
}

/** Folds a variant to the one standard kanji among its relatives. With several, the jōyō list and then the radical decide, or nothing does. */
function add(variant: string, relatives: string[]): void {
	if (isStandard(variant) || folds.has(variant) || DIFFERENT_WORDS.includes(variant) || variant.normalize("NFKC") !== variant) {
		return
	}

	const standard = uniq(relatives.map(kanji => folds.get(kanji) ?? kanji.normalize("NFKC"))).filter(isStandard)
	const common = standard.filter(kanji => joyo.has(kanji))
	const [only] = [standard, common, common.filter(kanji => radicalOf(kanji) === radicalOf(variant))].find(some => some.length === 1) ?? []

	if (only) {
		folds.set(variant, only)
	}
}

function addReadAlike(variant: string, relatives: string[]): void {
	add(
		variant,
		relatives.filter(kanji => isReadAlike(variant, kanji))
	)
}

// The forms that the two government lists give for their own kanji, and those that Unicode would have unified.
for (const [variant, value] of [...joyo, ...jinmeiyo, ...unihan("Variants", "kZVariant")]) {
	add(variant, charactersIn(value))
}

// Old and popular forms within JIS X 0208, such as 澤 and 邊, which Unihan does not relate to today's.
const skk = new TextDecoder("euc-jp").decode(readFileSync(join(share, "skk/SKK-JISYO.itaiji")))

for (const [, variant = "", relatives = ""] of skk.matchAll(/^(\p{Script=Han}) (.*)$/gmu)) {
	addReadAlike(variant, relatives.replace(/;[^/]*/g, "").split("/"))
}

// Within JIS X 0208, Unihan's variants include different Japanese words, such as 鯰 and 鮎.
for (const [variant, value] of unihan("Variants", "kSemanticVariant")) {
	if (japanese.has(variant) && !inJisX0208.has(variant)) {
		addReadAlike(variant, charactersIn(value))
	}
}

// Look-alikes, such as 𠮷. Those of the basic plane include different words, such as 杮 and 柿.
for (const [variant, value] of unihan("Variants", "kSpoofingVariant")) {
	if (variant.length > 1) {
		add(variant, charactersIn(value))
	}
}

// Radicals, which PDFs often hold in place of their kanji. NFKC already folds the Kangxi ones.
const equivalents = readFileSync(join(share, "unicode/EquivalentUnifiedIdeograph.txt"), "utf8")

for (const [, first = "", last = first, hex = ""] of equivalents.matchAll(/^(2E\w\w)(?:\.\.(\w+))? *; (\w+)/gm)) {
	for (let code = parseInt(first, 16); code <= parseInt(last, 16); code++) {
		folds.set(String.fromCodePoint(code), folds.get(characterAt(hex)) ?? characterAt(hex))
	}
}

const groups = Object.entries(groupBy([...folds.keys()].sort(), variant => folds.get(variant) ?? ""))
const lines = chunk(groups.map(([standard, variants]) => standard + variants.join("")).sort(), 20).map(line => line.join(" "))

writeFileSync(
	OUTPUT,
	`// Written by scripts/makeKanjiTable.ts. Do not edit.
// From the Unihan database and EquivalentUnifiedIdeograph.txt of Unicode 15.0, © Unicode, Inc., whose licence is in NOTICE.md,
// and from SKK-JISYO.itaiji by 斉藤 寿成, 大野 裕 and the SKK Development Team, which is in the public domain.

/** In each word, a kanji is followed by its variants. */
export const KANJI_VARIANTS = \`
${lines.join("\n")}
\`
`
)
