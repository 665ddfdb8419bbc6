import { expect, test } from "vitest"
import { minutesIntoDay } from "./restoration"

test.each(["9:05", "09:05", "905", "0905", " ９：０５ ", "9時5分", "9時05分", "9.05"])("%s is five past nine", typed => {
	expect(minutesIntoDay.parse(typed)).toBe(545)
})

test.each(["24:00", "9:60", "9", "9:05 pm", "noon"])("%s is refused with an example", typed => {
	expect(minutesIntoDay.safeParse(typed).error?.issues[0]?.message).toBe("time_malformed")
})
