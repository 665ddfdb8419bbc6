import { closeTalliesJob } from "@/core/audit/writeRefusals"
import { forgetAddressesJob } from "@/core/gate/memberAddresses"
import { confirmPairingJob } from "@/platform/installation/installation"
import type { Job } from "@/platform/jobs/job"
import { sendMailJob } from "@/platform/mail/sendMail"
import { housekeepingJob } from "./accounts/housekeeping"
import { readCardJob } from "./cards/photographCard"
import { announceDevicesJob } from "./devices/announceDevices"
import { sweepObjectsJob } from "./files/sweepObjects"
import { forgetRewindPreviewsJob } from "./rewind/forgetPreviews"
import { purgeTrashJob } from "./trash/purgeTrash"
import { sweepUploadsJob } from "./tus/discardUploads"
import { countUsageJob } from "./usage/quotas"
import { recogniseVoucherJob } from "./vouchers/recogniseVoucher"

export const jobs: Job[] = [
	confirmPairingJob,
	countUsageJob,
	forgetRewindPreviewsJob,
	purgeTrashJob,
	sendMailJob,
	announceDevicesJob,
	readCardJob,
	housekeepingJob,
	sweepObjectsJob,
	sweepUploadsJob,
	closeTalliesJob,
	forgetAddressesJob,
	recogniseVoucherJob
]
