import { answerCalls } from "@/platform/decoder/answerCalls"
import { inspectScan } from "./inspectScan"
import { readCard } from "./readCard"
import { readVoucher } from "./readVoucher"

const operations = { readVoucher, readCard, inspectScan }

export type RecognitionOperations = typeof operations

answerCalls(operations)
