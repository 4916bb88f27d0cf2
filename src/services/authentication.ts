export interface Authentication {}

export const deviceAuthentication: Authentication = {};
