import type { Job } from "@/platform/jobs/job"
import { sendMailJob } from "@/platform/mail/sendMail"
import { confirmPairingJob } from "@/platform/operation/installation"
import { housekeepingJob } from "./accounts/housekeeping"
import { closeTalliesJob } from "./audit/writeRefusals"
import { readCardJob } from "./cards/photographCard"
import { sweepObjectsJob } from "./files/sweepObjects"
import { forgetAddressesJob } from "./networks/memberAddresses"
import { forgetRewindPreviewsJob } from "./rewind/forgetPreviews"
import { purgeTrashJob } from "./trash/purgeTrash"
import { recogniseVoucherJob } from "./vouchers/recogniseVoucher"

export const jobs: Job[] = [
	confirmPairingJob,
	forgetRewindPreviewsJob,
	purgeTrashJob,
	sendMailJob,
	readCardJob,
	housekeepingJob,
	sweepObjectsJob,
	closeTalliesJob,
	forgetAddressesJob,
	recogniseVoucherJob
]
