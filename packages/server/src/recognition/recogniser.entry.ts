import { answerCalls } from "@/platform/decoder/answerCalls"
import type { RecognitionOperations } from "@/platform/decoder/results"
import { inspectScan } from "./inspectScan"
import { readCard } from "./readCard"
import { readVoucher } from "./readVoucher"

answerCalls({ readVoucher, readCard, inspectScan } satisfies RecognitionOperations)
