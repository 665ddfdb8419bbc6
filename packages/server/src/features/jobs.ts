import type { Job } from "@/platform/jobs/job"
import { sendMailJob } from "@/platform/mail/sendMail"
import { housekeepingJob } from "./accounts/housekeeping"
import { forgetRewindPreviewsJob } from "./rewind/forgetPreviews"

export const jobs: Job[] = [forgetRewindPreviewsJob, sendMailJob, housekeepingJob]
