/** Joins the non-empty `labels` into one accessibility label, with a pause between them. */
export const joinLabels = (...labels) => labels.filter(Boolean).join(", ");

/** Joins the non-empty `details` into one visible line. */
export const joinDetails = (...details) => details.filter(Boolean).join(" · ");
