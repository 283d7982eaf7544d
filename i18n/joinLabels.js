/** Joins the labels that are present into one line: "Washer · Cotton 40°". */
export const joinLabels = (...labels) => labels.filter(Boolean).join(' · ');
