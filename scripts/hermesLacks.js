const message = "Hermes, the phone's JavaScript engine, lacks this. Node and browsers have it, so no test would notice."

const HELPER = "/^(map|filter|flatMap|reduce|forEach|some|every|find|take|drop|toArray)$/"
const MAKES_ITERATOR = "/^(keys|values|entries|matchAll)$/"

/** ESLint rules for code that runs on a phone. */
export const hermesLacks = {
	"no-restricted-globals": ["error", { name: "Iterator", message }],
	"no-restricted-properties": [
		"error",
		{ property: "toSorted", message },
		{ property: "toArray", message },
		{ object: "Object", property: "groupBy", message },
		{ object: "Map", property: "groupBy", message }
	],
	"no-restricted-syntax": [
		"error",
		{
			selector: `MemberExpression[property.name=${HELPER}][object.callee.property.name=${MAKES_ITERATOR}][object.callee.object.name!="Object"]`,
			message
		}
	]
}
