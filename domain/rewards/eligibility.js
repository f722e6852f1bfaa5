// Devices report invoices and the server cannot verify them, so these limits bound what false ones can earn.
export const ELIGIBILITY_LIMITS = { maxAgeDays: 90, maxPerIssueDate: 20, maxPerSavedDate: 100 };
