export const PROFILE_TABLES = ``;
