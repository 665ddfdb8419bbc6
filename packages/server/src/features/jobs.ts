import type { Job } from "@/platform/jobs/job"
import { sendMailJob } from "@/platform/mail/sendMail"
import { housekeepingJob } from "./accounts/housekeeping"
import { closeTalliesJob } from "./audit/writeRefusals"
import { forgetAddressesJob } from "./networks/memberAddresses"
import { forgetRewindPreviewsJob } from "./rewind/forgetPreviews"

export const jobs: Job[] = [forgetRewindPreviewsJob, sendMailJob, housekeepingJob, closeTalliesJob, forgetAddressesJob]
