import { answerCalls } from "@/platform/decoder/answerCalls"
import { extractText } from "./extractText"
import { joinPages } from "./joinPages"
import { renderPage } from "./renderPage"

const operations = { renderPage, extractText, joinPages }

export type PreviewOperations = typeof operations

answerCalls(operations)
