export interface Billing {}

export const deviceBilling: Billing = {};
